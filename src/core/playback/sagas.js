import { buffers, channel } from 'redux-saga'
import { call, put, race, select, take } from 'redux-saga/effects'

import { getPreferences, preferenceActions } from '@core/preferences'
import { onEvery, onLatest, service } from '@core/utils'

import { playbackActions } from './actions'
import { getPlayback } from './reducer'

function * holdOpen (uri) {
  const reports = channel(buffers.expanding())
  try {
    yield service('player', 'open', uri, reports.put)
    yield race([
      take(({ type, payload }) => type === `${playbackActions.close}` && payload === uri),
      call(function * () {
        while (true) yield put(playbackActions.reported(yield take(reports)))
      })
    ])
  } finally {
    yield service('player', 'close')
  }
}

// The route is the whole phone's, so it is taken only once there is something to hear.
function * play () {
  yield service('player', 'setRoute', (yield select(getPreferences)).audioRoute)
  yield service('player', 'play')
}

function * pause () {
  yield service('player', 'pause')
}

function * seek (positionMs) {
  yield service('player', 'seek', positionMs)
}

function * chooseRoute (audioRoute) {
  yield put(preferenceActions.change({ audioRoute }))
  if ((yield select(getPlayback)).isPlaying) yield service('player', 'setRoute', audioRoute)
}

const FAILURE = { lead: 'Not played' }

export const playbackSagas = [
  onLatest(playbackActions.open, holdOpen, FAILURE),
  onEvery(playbackActions.play, play, FAILURE),
  onEvery(playbackActions.pause, pause, FAILURE),
  onEvery(playbackActions.seek, seek, FAILURE),
  onEvery(playbackActions.chooseRoute, chooseRoute, FAILURE)
]
