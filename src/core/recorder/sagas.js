import { buffers, channel } from 'redux-saga'
import { actionChannel, call, put, race, select, take } from 'redux-saga/effects'

import { explainDenial } from '@core/capture'
import { notify } from '@core/notices'
import { announce, choose } from '@core/prompts'
import { limits } from '@core/rules/limits'
import { onFirst, service } from '@core/utils'

import { recorderActions } from './actions'
import { addRecording, collectAudio, forgetRecording, noteRecording, recoverRecording, unlessDiscarded } from './keeping'
import { getRecorderPhase } from './reducer'

const CAUSES = {
  background: 'Without permission to show a notification, recording stops when you leave the app.',
  failed: 'The recorder ran into a fault.',
  full: 'Storage is full.',
  interrupted: 'It was interrupted from outside the app, such as by a call.',
  limit: 'A recording can be 2 hours long.',
  silenced: 'The microphone went silent, as it does during a call.'
}

// A file holds a few frames less than the timer showed.
const SLACK_MS = 500

function * requestMicrophone () {
  if (yield service('permissions', 'request', 'microphone')) return true
  yield call(explainDenial, {
    title: 'Microphone access is off',
    message: 'The microphone is needed to record a voice note. It stays on this device.'
  })
  return false
}

// Gives how the recording ended: { elapsedMs } with the `cause` of a stop that nobody asked for, or with the request.
function * listen (stops) {
  const readings = channel(buffers.sliding(1))
  const { stop, ended } = yield service('recorder', 'start', { maxMs: limits.longestRecordingMs, onReading: readings.put })
  yield put(recorderActions.phaseChanged('recording'))
  const { request } = yield race({
    request: take(stops),
    ended,
    metering: call(function * () {
      while (true) yield put(recorderActions.metered(yield take(readings)))
    })
  })
  yield put(recorderActions.phaseChanged('saving'))
  stop()
  return { ...yield ended, ...request?.payload }
}

function * save (place, { elapsedMs, cause }) {
  const audio = yield call(collectAudio)
  const measuredMs = audio?.durationMs ?? elapsedMs
  const durationMs = Math.round(Math.abs(elapsedMs - measuredMs) < SLACK_MS ? Math.max(elapsedMs, measuredMs) : measuredMs)
  const reason = CAUSES[cause && durationMs > limits.longestRecordingMs - SLACK_MS ? 'limit' : cause]
  if (durationMs < limits.shortestRecordingMs) {
    const message = 'A recording shorter than 1 second is discarded'
    yield reason ? announce('Recording stopped', `${reason} ${message}.`) : notify(message)
    return null
  }
  if (!audio) {
    yield announce('Recording lost', reason ?? 'No sound was stored.')
    return null
  }
  const id = yield call(addRecording, { path: audio.path, durationMs }, place)
  if (audio.durationMs === null) yield announce('Recording not finished', 'Its file could not be completed. It was kept, but may not play.')
  else if (reason) yield announce('Recording stopped and saved', reason)
  return id
}

function * record (place) {
  const stops = yield actionChannel(recorderActions.stop)
  yield put(recorderActions.phaseChanged('starting'))
  try {
    // One that the launch failed to recover must not be recorded over.
    yield call(recoverRecording)
    yield service('recorder', 'clear')
    yield noteRecording({ place })
    let ending
    try {
      ending = yield call(listen, stops)
    } catch (error) {
      yield forgetRecording()
      throw error
    }
    const id = ending.isDiscarded ? null : yield call(unlessDiscarded, save, place, ending)
    yield forgetRecording()
    return { id, isLeaving: Boolean(ending.isLeaving) }
  } finally {
    stops.close()
    yield put(recorderActions.phaseChanged('idle'))
  }
}

function * askToLeave () {
  if ((yield select(getRecorderPhase)) !== 'recording') return
  const choice = yield choose({
    title: 'Save recording?',
    choices: [{ key: 'keep', label: 'Keep recording' }, { key: 'discard', label: 'Discard' }, { key: 'save', label: 'Save' }]
  })
  if (choice && choice !== 'keep') yield put(recorderActions.stop({ isLeaving: true, isDiscarded: choice === 'discard' }))
}

export const recorderSagas = [
  onFirst(recorderActions.requestMicrophone, requestMicrophone),
  onFirst(recorderActions.record, record, { lead: 'Not recorded' }),
  onFirst(recorderActions.askToLeave, askToLeave),
  onFirst(recorderActions.recover, recoverRecording, { lead: 'Recording not recovered' })
]
