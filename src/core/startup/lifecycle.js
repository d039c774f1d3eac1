import { buffers, eventChannel } from 'redux-saga'
import { fork, getContext, put, putResolve, select, take } from 'redux-saga/effects'

import { draftActions, getHasUnsavedWork } from '@core/drafts'
import { storageActions } from '@core/storage'
import { libraryChanged, service } from '@core/utils'

// No one is waiting for the screen now.
function * settleDown () {
  yield putResolve(draftActions.saveAll())
  yield put(storageActions.cleanUp({ isThorough: true }))
}

export function * followLifecycle () {
  const lifecycle = yield getContext('lifecycle')
  const changes = eventChannel(emit => lifecycle.subscribe(emit), buffers.expanding())
  try {
    while (true) {
      // The day or the time zone may have changed while the app was away, so screens read again.
      yield (yield take(changes)) === 'background' ? fork(settleDown) : put(libraryChanged())
    }
  } finally {
    changes.close()
  }
}

export function * guardExit () {
  yield service('lifecycle', 'warnBeforeExit', yield select(getHasUnsavedWork))
}
