import { call } from 'redux-saga/effects'

import { failureMessage } from '@core/notices'
import { choose, inform } from '@core/prompts'
import { AppError, describeError, errorCodes, service } from '@core/utils'

export function * explainDenial ({ title, message }) {
  const choices = [{ key: 'close', label: 'Not now' }, { key: 'settings', label: 'Open Settings' }]
  if ((yield choose({ title, message, choices })) !== 'settings') return
  if (yield service('permissions', 'openSettings')) return
  yield inform({ title, message: 'A page cannot open your browser’s settings. Allow access from the icon beside the address.' })
}

// For something that exists nowhere else, such as a photo just taken: only Discard gives it up.
export function * keepTrying (saga, ...args) {
  while (true) {
    try {
      return yield call(saga, ...args)
    } catch (thrown) {
      const error = describeError(thrown)
      if (error.code === errorCodes.REFUSED) throw thrown
      const choice = yield choose({
        title: failureMessage('Not saved', error),
        message: 'Free some space if need be, then try again.',
        choices: [{ key: 'discard', label: 'Discard' }, { key: 'retry', label: 'Retry' }]
      })
      if (choice === 'discard') throw new AppError(errorCodes.CANCELLED, 'Discarded')
    }
  }
}
