import { delay, put, race, select, take } from 'redux-saga/effects'

import { forgetSearches, listRecentSearches, rememberSearch } from '@core/db/recent-searches'
import { DESCRIBED_AT_ONCE, describeResults, searchItems } from '@core/db/search-query'
import { notify } from '@core/notices'
import { oneLine, storable } from '@core/rules/text'
import { free, onEvery, onLatest, read, write } from '@core/utils'

import { searchActions } from './actions'
import { getSearch } from './reducer'

const PAUSE_MS = 250

const countDescribed = results => results.filter(result => result.snippet).length

function * findAfterPause (query) {
  const { paused } = yield race({ paused: delay(PAUSE_MS), overtaken: take(searchActions.find) })
  if (paused) yield put(searchActions.find(query))
}

function * describeUpTo (count) {
  const { foundQuery: query, results } = yield select(getSearch)
  const done = countDescribed(results)
  if (done >= Math.min(count, results.length)) return
  const fresh = yield read(describeResults, query, results.slice(done, count))
  if (results !== (yield select(getSearch)).results) return
  yield put(searchActions.found({ query, results: [...results.slice(0, done), ...fresh, ...results.slice(count)] }))
}

function * findItems (query) {
  const before = yield select(getSearch)
  const results = yield read(searchItems, query)
  yield put(searchActions.found({ query, results }))
  // Coming back to the same search finds the list where it was left.
  if (query === before.foundQuery) yield * describeUpTo(countDescribed(before.results))
  return results
}

function * revealRows (lastInView) {
  yield * describeUpTo(lastInView + DESCRIBED_AT_ONCE)
}

function * loadRecents () {
  yield put(searchActions.recentsLoaded(yield read(listRecentSearches)))
}

function * remember (typed) {
  const query = oneLine(storable(typed))
  if (query) yield write(rememberSearch, query)
}

function * forgetRecents () {
  yield free(forgetSearches)
  yield notify('Recent searches cleared')
}

export const searchSagas = [
  onLatest(searchActions.typed, findAfterPause),
  onLatest(searchActions.find, findItems, { lead: 'Search failed' }),
  onLatest(searchActions.reveal, revealRows),
  onLatest(searchActions.loadRecents, loadRecents),
  // On a full disk, searching works without its history.
  onEvery(searchActions.remember, remember, { isQuiet: true }),
  onEvery(searchActions.forgetRecents, forgetRecents, { lead: 'Not cleared' })
]
