import { call, select } from 'redux-saga/effects'

import { restoreBackup } from '@core/backup'
import { notify } from '@core/notices'
import { confirm, withProgress } from '@core/prompts'
import { beginErasing, beginSettingAside } from '@core/storage'
import { AppError, errorCodes } from '@core/utils'

import { launch, openOrExplain, tidyUp } from './launch'
import { getStartup } from './reducer'

export function * eraseEverything () {
  const isConfirmed = yield confirm({
    title: 'Erase everything?',
    message: 'Every folder, item, file and setting on this device will be erased. This cannot be undone. Backups that you saved elsewhere stay.',
    verb: 'Erase'
  })
  if (!isConfirmed) return
  yield call(beginErasing)
  yield withProgress({ title: 'Erasing', canCancel: false }, launch)
  yield notify('Everything was erased')
}

function * replaceLibrary () {
  const isConfirmed = yield confirm({
    title: 'Set the old library aside?',
    message: 'Its database and files stay on this device, but the app will no longer show them.',
    verb: 'Set aside'
  })
  if (!isConfirmed) throw new AppError(errorCodes.CANCELLED, 'Cancelled')
  yield call(beginSettingAside)
  yield call(openOrExplain)
}

export function * startEmpty () {
  yield call(replaceLibrary)
  yield call(tidyUp, [])
}

// The old library is set aside only once the backup has passed its check.
export function * restoreInstead () {
  try {
    return yield call(restoreBackup, { openLibrary: replaceLibrary })
  } finally {
    if ((yield select(getStartup)).isOpen) yield call(tidyUp, [])
  }
}
