export { mediaActions } from './actions'
export { mediaSagas, removeLooseFiles } from './sagas'
