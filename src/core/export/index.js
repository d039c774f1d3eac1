export { exportActions } from './actions'
export { exportSagas } from './sagas'
