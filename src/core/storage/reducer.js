import { Record } from 'immutable'

import { draftActions } from '@core/drafts'
import { exportActions } from '@core/export'
import { folderActions } from '@core/folders'
import { itemActions } from '@core/items'
import { createReducer } from '@core/utils'

import { storageActions } from './actions'

const Space = Record({ databaseBytes: 0, mediaBytes: 0, reserveBytes: 0, setAsideBytes: 0, setAsideCount: 0, freeBytes: 0 })

// Another app may still be reading a fresh export. It holds nothing deleted until the owner changes something.
const Storage = Record({ space: null, isExportFresh: false })

const outdateExport = state => state.set('isExportFresh', false)

export const storageReducer = createReducer(Storage(), {
  [storageActions.measured]: (state, space) => state.set('space', Space(space)),
  [exportActions.exportFolder]: state => state.set('isExportFresh', true),
  [draftActions.changed]: outdateExport,
  [itemActions.removed]: outdateExport,
  [folderActions.save]: outdateExport,
  [folderActions.remove]: outdateExport
})

export const getSpace = state => state.get('storage').space
export const getIsExportFresh = state => state.get('storage').isExportFresh
