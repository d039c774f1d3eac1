import { Record } from 'immutable'

import { createReducer } from '@core/utils'

import { recorderActions } from './actions'

// 'idle', 'starting', 'recording' or 'saving'.
export const recorderPhaseReducer = createReducer('idle', { [recorderActions.phaseChanged]: (_, phase) => phase })

// Changes ten times a second, so it lives apart. The level runs from 0 to 1.
const Meter = Record({ elapsedMs: 0, level: 0 })

const QUIETEST_DECIBELS = -60

export const meterReducer = createReducer(Meter(), {
  [recorderActions.metered]: (_, { elapsedMs, decibels }) =>
    Meter({ elapsedMs, level: Math.min(1, Math.max(0, 1 - decibels / QUIETEST_DECIBELS)) }),
  [recorderActions.phaseChanged]: (state, phase) => phase === 'saving' ? state.delete('level') : Meter()
})

export const getRecorderPhase = state => state.get('recorderPhase')
export const getMeter = state => state.get('meter')
