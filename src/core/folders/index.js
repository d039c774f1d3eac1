export { folderActions } from './actions'
export { createFolder } from './folder'
export { folderList } from './list'
export { folderSagas } from './sagas'
