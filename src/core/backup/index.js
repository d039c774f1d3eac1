export { backupActions } from './actions'
export { restoreBackup } from './restore'
export { backupSagas } from './sagas'
