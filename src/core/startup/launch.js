import { call, put, putResolve } from 'redux-saga/effects'

import { recoverCameraPhotos } from '@core/capture'
import { listLoose } from '@core/db/loose-files'
import { listMisspeltTags, respellTags } from '@core/db/tag-spelling'
import { removeLooseFiles } from '@core/media'
import { recorderActions } from '@core/recorder'
import { openLibrary } from '@core/storage'
import { describeError, quietly, read, service, write } from '@core/utils'

import { startupActions } from './actions'

// Gives the loose files, read before any screen can mark one that is on its way in.
export function * openOrExplain () {
  try {
    yield call(openLibrary)
    const loosePaths = yield read(listLoose)
    yield put(startupActions.opened())
    return loosePaths
  } catch (error) {
    yield put(startupActions.failed(describeError(error)))
    throw error
  }
}

function * tidyTags () {
  const ids = yield read(listMisspeltTags)
  if (ids.length) yield write(respellTags, ids)
}

// Finishes what a kill or an update left. A chore that fails is left for the next launch, and does not stop the others.
export function * tidyUp (loosePaths) {
  const chores = [
    call(removeLooseFiles, loosePaths),
    putResolve(recorderActions.recover()),
    call(recoverCameraPhotos),
    service('files', 'clearScratch'),
    service('db', 'fillReserve'),
    call(tidyTags),
    service('sqlite', 'requestPersistence')
  ]
  for (const chore of chores) yield quietly(chore)
}

export function * launch () {
  yield call(tidyUp, yield call(openOrExplain))
}
