export { mediaActions } from './actions'
export { MEDIA_FOLDER, mediaSagas, removeLooseFiles } from './sagas'
