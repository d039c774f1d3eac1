export { noticeActions } from './actions'
export { getNotice, noticesReducer } from './reducer'
export { failureMessage, noticeSagas, notify, offer } from './sagas'
