import { putResolve } from 'redux-saga/effects'

import { draftActions } from '@core/drafts'
import { storageActions } from '@core/storage'
import { onEvery, onFirst, onLatest, service } from '@core/utils'

import { startupActions } from './actions'
import { launch } from './launch'
import { followLifecycle, guardExit } from './lifecycle'
import { eraseEverything, restoreInstead, startEmpty } from './starting-over'

function * shutDown () {
  yield putResolve(draftActions.saveAll())
  yield service('db', 'close')
}

export const startupSagas = [
  onFirst(startupActions.launch, launch, { isQuiet: true }),
  onLatest(startupActions.opened, followLifecycle),
  onEvery([draftActions.changed, draftActions.saved, draftActions.dropped, storageActions.libraryLeft], guardExit),
  onFirst(startupActions.eraseEverything, eraseEverything, { lead: 'Not erased' }),
  onFirst(startupActions.startEmpty, startEmpty, { lead: 'No new library' }),
  onFirst(startupActions.restoreInstead, restoreInstead, { lead: 'Not restored' }),
  onEvery(startupActions.shutDown, shutDown)
]
