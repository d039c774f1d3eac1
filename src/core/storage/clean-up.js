import { call, delay, put, race, select, take } from 'redux-saga/effects'

import { emptyLog, measureDatabase, returnFreePages, rewriteDatabase } from '@core/db/database-file'
import { forgetSearch, listRecentSearches } from '@core/db/recent-searches'
import { readRemovals, recordCleanUp } from '@core/db/removals'
import { purgeIndexStep } from '@core/db/search-purge'
import { searchItems } from '@core/db/search-query'
import { searchActions } from '@core/search'
import { isFull, read, service } from '@core/utils'

import { storageActions } from './actions'
import { getIsExportFresh } from './reducer'

// Longer than the offer of Undo.
const QUIET_MS = 10000

// A rewrite is one step, which holds up every read and needs as much memory as the database is large.
const QUICK_REWRITE_BYTES = 16_000_000
const LARGEST_REWRITE_BYTES = 100_000_000

const step = (change, ...args) => service('db', 'free', change, ...args)

// A search that still finds something holds only words that the library holds too.
function * forgetDeadSearches () {
  for (const query of yield read(listRecentSearches)) {
    if (!(yield read(searchItems, query)).length) yield step(forgetSearch, query)
  }
  yield put(searchActions.loadRecents())
}

function * removeLeftovers () {
  if (!(yield select(getIsExportFresh))) yield service('files', 'remove', 'scratch/exports')
  yield call(forgetDeadSearches)
  for (let isFirst = true; !(yield step(purgeIndexStep, { isFirst }));) isFirst = false
  while (yield step(returnFreePages));
}

function * rewriteIfAble (limitBytes) {
  const bytes = yield read(measureDatabase)
  if (bytes > limitBytes || (yield service('files', 'freeSpace')) < 2 * bytes) return false
  try {
    yield read(rewriteDatabase)
    return true
  } catch (error) {
    if (isFull(error)) return false
    throw error
  }
}

// Each step is a short job of its own, so reads and saves run in between.
function * removeTraces (isThorough) {
  const { count, cleaned, rewritten } = yield read(readRemovals)
  if (cleaned < count) yield call(removeLeftovers)
  const isRewritten = rewritten < count && (yield call(rewriteIfAble, isThorough ? LARGEST_REWRITE_BYTES : QUICK_REWRITE_BYTES))
  if (cleaned === count && !isRewritten) return
  yield service('db', 'maintain', emptyLog)
  yield step(recordCleanUp, { cleaned: count, rewritten: isRewritten ? count : rewritten })
}

export function * cleanUp ({ isThorough = false } = {}) {
  yield race([call(removeTraces, isThorough), take(storageActions.libraryLeft)])
}

export function * cleanUpWhenQuiet () {
  yield delay(QUIET_MS)
  yield put(storageActions.cleanUp())
}
