export { checklistActions, placeCursor } from './actions'
export { checklistsReducer } from './reducer'
export { checklistSagas } from './sagas'
export { getCursor, getEntries, getListProgress, getRowLookup, getRows, getSession, getView } from './selectors'
