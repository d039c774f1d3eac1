import { Record } from 'immutable'

import { createReducer } from '@core/utils'

import { searchActions } from './actions'

// `query` is what the field holds, and `results` belong to `foundQuery`.
const Search = Record({ query: '', foundQuery: '', results: [], recents: [] })

export const searchReducer = createReducer(Search(), {
  [searchActions.typed]: (state, query) => query.trim() ? state.merge({ query }) : Search({ query, recents: state.recents }),
  [searchActions.find]: (state, query) => state.merge({ query }),
  [searchActions.found]: (state, { query, results }) => state.merge({ foundQuery: query, results }),
  [searchActions.recentsLoaded]: (state, recents) => state.merge({ recents })
})

export const getSearch = state => state.get('search')
