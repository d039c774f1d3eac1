import { Record } from 'immutable'

import { storageActions } from '@core/storage'
import { createReducer, errorCodes } from '@core/utils'

import { startupActions } from './actions'

const Startup = Record({ isOpen: false, failure: null })

const FOUND_DAMAGE = { code: errorCodes.DAMAGED, message: 'The library’s database is damaged.' }

export const startupReducer = createReducer(Startup(), {
  [startupActions.launch]: () => Startup(),
  [startupActions.opened]: () => Startup({ isOpen: true }),
  [startupActions.failed]: (_, failure) => Startup({ failure }),
  [storageActions.recoveryChosen]: () => Startup({ failure: FOUND_DAMAGE }),
  [storageActions.libraryLeft]: () => Startup()
})

export const getStartup = state => state.get('startup')
