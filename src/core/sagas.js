import { all } from 'redux-saga/effects'

import { backupSagas } from './backup'
import { captureSagas } from './capture'
import { checklistSagas } from './checklists'
import { dashboardSagas } from './dashboard'
import { draftSagas } from './drafts'
import { exportSagas } from './export'
import { folderSagas } from './folders'
import { itemSagas } from './items'
import { mediaSagas } from './media'
import { noticeSagas } from './notices'
import { playbackSagas } from './playback'
import { preferenceSagas } from './preferences'
import { promptSagas } from './prompts'
import { recorderSagas } from './recorder'
import { searchSagas } from './search'
import { startupSagas } from './startup'
import { storageSagas } from './storage'

export function * rootSaga () {
  yield all([
    ...backupSagas,
    ...captureSagas,
    ...checklistSagas,
    ...dashboardSagas,
    ...draftSagas,
    ...exportSagas,
    ...folderSagas,
    ...itemSagas,
    ...mediaSagas,
    ...noticeSagas,
    ...playbackSagas,
    ...preferenceSagas,
    ...promptSagas,
    ...recorderSagas,
    ...searchSagas,
    ...startupSagas,
    ...storageSagas
  ])
}
