import { Record } from 'immutable'

import { createReducer } from '@core/utils'

import { playbackActions } from './actions'

const Playback = Record({ isPlaying: false, hasFailed: false, hasEarpiece: true })

export const playbackReducer = createReducer(Playback(), {
  [playbackActions.open]: () => Playback(),
  [playbackActions.reported]: (state, report) => state.merge(report)
})

// Changes several times a second, so it lives apart.
export const positionReducer = createReducer(0, {
  [playbackActions.open]: () => 0,
  [playbackActions.seek]: (_, positionMs) => positionMs,
  [playbackActions.reported]: (state, { positionMs = state }) => positionMs
})

export const getPlayback = state => state.get('playback')
export const getPosition = state => state.get('position')
