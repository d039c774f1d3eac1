export { promptActions } from './actions'
export { withProgress } from './progress'
export { getProgress, getQuestion, promptsReducer } from './reducer'
export { announce, choose, confirm, inform, promptSagas } from './sagas'
