import { call, put, putResolve } from 'redux-saga/effects'

import { recoverCameraPhotos } from '@core/capture'
import { listLoose } from '@core/db/loose-files'
import { migrate } from '@core/db/migrations'
import { prepareIndex } from '@core/db/search-index'
import { draftActions } from '@core/drafts'
import { removeLooseFiles } from '@core/media'
import { loadPreferences } from '@core/preferences'
import { describeError, onEvery, onFirst, onLatest, read, service, write } from '@core/utils'

import { startupActions } from './actions'
import { followLifecycle, guardExit } from './lifecycle'

function * openLibrary () {
  try {
    yield service('db', 'open')
    yield write(migrate)
    yield write(prepareIndex)
    yield call(loadPreferences)
  } catch (error) {
    yield put(startupActions.failed(describeError(error)))
    throw error
  }
}

function * launch () {
  yield call(openLibrary)
  // Read before any screen can mark a file that is on its way in.
  const loosePaths = yield read(listLoose)
  yield put(startupActions.opened())
  yield call(recoverCameraPhotos)
  yield service('files', 'clearScratch')
  yield call(removeLooseFiles, loosePaths)
}

function * shutDown () {
  yield putResolve(draftActions.saveAll())
  yield service('db', 'close')
}

export const startupSagas = [
  onFirst(startupActions.launch, launch, { isQuiet: true }),
  onLatest(startupActions.opened, followLifecycle),
  onEvery([draftActions.changed, draftActions.saved, draftActions.dropped], guardExit),
  onEvery(startupActions.shutDown, shutDown)
]
