import { combineReducers } from 'redux-immutable'

import { checklistsReducer } from './checklists'
import { pdfOnTrialReducer } from './capture'
import { dashboardReducer } from './dashboard'
import { draftsReducer } from './drafts'
import { folderList } from './folders'
import { browsingReducer, itemList, pinnedList } from './items'
import { noticesReducer } from './notices'
import { playbackReducer, positionReducer } from './playback'
import { preferencesReducer } from './preferences'
import { promptsReducer } from './prompts'
import { meterReducer, recorderPhaseReducer } from './recorder'
import { searchReducer } from './search'
import { startupReducer } from './startup'
import { storageActions, storageReducer } from './storage'
import { revisionReducer } from './utils'

const featuresReducer = combineReducers({
  browsing: browsingReducer,
  checklists: checklistsReducer,
  dashboard: dashboardReducer,
  drafts: draftsReducer,
  folderList: folderList.reducer,
  itemList: itemList.reducer,
  meter: meterReducer,
  notice: noticesReducer,
  pdfOnTrial: pdfOnTrialReducer,
  pinnedList: pinnedList.reducer,
  playback: playbackReducer,
  position: positionReducer,
  preferences: preferencesReducer,
  prompts: promptsReducer,
  recorderPhase: recorderPhaseReducer,
  revision: revisionReducer,
  search: searchReducer,
  startup: startupReducer,
  storage: storageReducer
})

// Nothing of a library stays in memory once it is erased or set aside.
const OUTLIVES_LIBRARY = ['prompts', 'startup']

export const rootReducer = (state, action) => featuresReducer(
  action.type === `${storageActions.libraryLeft}` ? state.filter((_, key) => OUTLIVES_LIBRARY.includes(key)) : state,
  action
)
