export { startupActions } from './actions'
export { getStartup, startupReducer } from './reducer'
export { startupSagas } from './sagas'
