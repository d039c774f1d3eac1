import { call } from 'redux-saga/effects'

import { withProgress } from '@core/prompts'
import { service } from '@core/utils'

// Like withProgress, with the screen kept on, since a phone that locks itself suspends the work.
export const longWork = (dialog, work) => call(function * () {
  yield service('lifecycle', 'keepAwake', true)
  try {
    return yield withProgress(dialog, work)
  } finally {
    yield service('lifecycle', 'keepAwake', false)
  }
})
