export { preferenceActions } from './actions'
export { getPreferences, preferencesReducer } from './reducer'
export { loadPreferences, preferenceSagas } from './sagas'
