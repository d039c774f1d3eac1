import { Record } from 'immutable'
import intersection from 'lodash/intersection'

import { createFolder } from '@core/folders'
import { createReducer } from '@core/utils'

import { itemActions } from './actions'

const Browsing = Record({ folder: null, tags: [], selectedTags: [] })

export const browsingReducer = createReducer(Browsing(), {
  [itemActions.browsed]: (state, { folder, tags }) => Browsing({
    folder: createFolder(folder),
    tags,
    selectedTags: folder.id === state.folder?.id ? intersection(state.selectedTags, tags) : []
  }),
  [itemActions.selectTags]: (state, selectedTags) => state.merge({ selectedTags }),
  [itemActions.browsingEnded]: (state, folderId) => folderId === state.folder?.id ? Browsing() : state
})

export const getBrowsing = state => state.get('browsing')
