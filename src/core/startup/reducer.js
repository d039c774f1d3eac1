import { Record } from 'immutable'

import { createReducer } from '@core/utils'

import { startupActions } from './actions'

const Startup = Record({ isOpen: false, failure: null })

export const startupReducer = createReducer(Startup(), {
  [startupActions.launch]: () => Startup(),
  [startupActions.opened]: () => Startup({ isOpen: true }),
  [startupActions.failed]: (_, failure) => Startup({ failure })
})

export const getStartup = state => state.get('startup')
