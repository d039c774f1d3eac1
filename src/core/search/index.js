export { searchActions } from './actions'
export { getSearch, searchReducer } from './reducer'
export { searchSagas } from './sagas'
