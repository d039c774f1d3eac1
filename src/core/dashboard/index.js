export { dashboardActions } from './actions'
export { dashboardReducer, getDashboard } from './reducer'
export { dashboardSagas } from './sagas'
