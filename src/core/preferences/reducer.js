import { Record } from 'immutable'

import { createReducer } from '@core/utils'

import { preferenceActions } from './actions'

// Every value is a string, as in the preference table.
const Preferences = Record({ sort: 'updated', audioRoute: 'speaker', cameraFolderId: '', lastBackupAt: '' })

export const preferencesReducer = createReducer(Preferences(), {
  [preferenceActions.loaded]: (_, values) => Preferences(values),
  [preferenceActions.change]: (state, values) => state.merge(values)
})

export const getPreferences = state => state.get('preferences')
