import { delay, put, race, take } from 'redux-saga/effects'

import { forgetSearches, listRecentSearches, rememberSearch } from '@core/db/recent-searches'
import { searchItems } from '@core/db/search-query'
import { notify } from '@core/notices'
import { oneLine, storable } from '@core/rules/text'
import { onEvery, onLatest, read, write } from '@core/utils'

import { searchActions } from './actions'

const PAUSE_MS = 250

function * findAfterPause (query) {
  const { paused } = yield race({ paused: delay(PAUSE_MS), overtaken: take(searchActions.find) })
  if (paused) yield put(searchActions.find(query))
}

function * findItems (query) {
  const results = yield read(searchItems, query)
  yield put(searchActions.found({ query, results }))
  return results
}

function * loadRecents () {
  yield put(searchActions.recentsLoaded(yield read(listRecentSearches)))
}

function * remember (typed) {
  const query = oneLine(storable(typed))
  if (query) yield write(rememberSearch, query)
}

function * forgetRecents () {
  yield write(forgetSearches)
  yield notify('Recent searches cleared')
}

export const searchSagas = [
  onLatest(searchActions.typed, findAfterPause),
  onLatest(searchActions.find, findItems, { lead: 'Search failed' }),
  onLatest(searchActions.loadRecents, loadRecents),
  // On a full disk, searching works without its history.
  onEvery(searchActions.remember, remember, { isQuiet: true }),
  onEvery(searchActions.forgetRecents, forgetRecents, { lead: 'Not cleared' })
]
