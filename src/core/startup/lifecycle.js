import { buffers, eventChannel } from 'redux-saga'
import { getContext, put, select, take } from 'redux-saga/effects'

import { draftActions, getHasUnsavedWork } from '@core/drafts'
import { libraryChanged, service } from '@core/utils'

export function * followLifecycle () {
  const lifecycle = yield getContext('lifecycle')
  const changes = eventChannel(emit => lifecycle.subscribe(emit), buffers.expanding())
  try {
    while (true) {
      // The day or the time zone may have changed while the app was away, so screens read again.
      yield put((yield take(changes)) === 'background' ? draftActions.saveAll() : libraryChanged())
    }
  } finally {
    changes.close()
  }
}

export function * guardExit () {
  yield service('lifecycle', 'warnBeforeExit', yield select(getHasUnsavedWork))
}
