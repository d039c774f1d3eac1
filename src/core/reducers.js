import { combineReducers } from 'redux-immutable'

import { checklistsReducer } from './checklists'
import { dashboardReducer } from './dashboard'
import { draftsReducer } from './drafts'
import { folderList } from './folders'
import { browsingReducer, itemList, pinnedList } from './items'
import { noticesReducer } from './notices'
import { preferencesReducer } from './preferences'
import { promptsReducer } from './prompts'
import { searchReducer } from './search'
import { startupReducer } from './startup'
import { revisionReducer } from './utils'

export const rootReducer = combineReducers({
  browsing: browsingReducer,
  checklists: checklistsReducer,
  dashboard: dashboardReducer,
  drafts: draftsReducer,
  folderList: folderList.reducer,
  itemList: itemList.reducer,
  notice: noticesReducer,
  pinnedList: pinnedList.reducer,
  preferences: preferencesReducer,
  prompts: promptsReducer,
  revision: revisionReducer,
  search: searchReducer,
  startup: startupReducer
})
