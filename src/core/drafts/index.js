export { draftActions } from './actions'
export { draftsReducer } from './reducer'
export { draftSagas } from './sagas'
export {
  getDraft, getDraftItem, getDraftProblems, getDrafts, getHasUnsavedWork, getIsUnsaved, getRestingStatus, getSaveStatus, getStoredUrl
} from './selectors'
