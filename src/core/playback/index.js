export { playbackActions } from './actions'
export { getPlayback, getPosition, playbackReducer, positionReducer } from './reducer'
export { playbackSagas } from './sagas'
