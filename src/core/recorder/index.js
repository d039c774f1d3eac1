export { recorderActions } from './actions'
export { getMeter, getRecorderPhase, meterReducer, recorderPhaseReducer } from './reducer'
export { recorderSagas } from './sagas'
