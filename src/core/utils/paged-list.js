import { List, Record } from 'immutable'
import isEqual from 'lodash/isEqual'
import { put, select } from 'redux-saga/effects'

import { command, createReducer, event } from './actions'
import { read } from './effects'
import { onFirst, onLatest } from './guard'

const PAGE_SIZE = 30

const Pages = Record({ filter: null, rows: List(), hasMore: false })

// A list that SQLite orders and the store holds a page at a time, under the state key `name`.
// `query(tx, filter, { offset, limit })` reads the rows, and `createRow` makes a Record of each.
export function createPagedList (name, query, createRow) {
  const load = command(`${name}/load`)
  const loadMore = command(`${name}/loadMore`)
  const loaded = event(`${name}/loaded`)
  const getPages = state => state.get(name)

  function * readRows (filter, offset, count) {
    const rows = yield read(query, filter, { offset, limit: count + 1 })
    yield put(loaded({ filter, offset, rows: rows.slice(0, count), hasMore: rows.length > count }))
  }

  // Reloading under the same filter keeps as many rows as were showing, and so the scroll position.
  function * reload (filter) {
    const pages = yield select(getPages)
    yield * readRows(filter, 0, Math.max(PAGE_SIZE, isEqual(filter, pages.filter) ? pages.rows.size : 0))
  }

  function * extend () {
    const { filter, rows, hasMore } = yield select(getPages)
    if (hasMore) yield * readRows(filter, rows.size, PAGE_SIZE)
  }

  function receive (pages, { filter, offset, rows, hasMore }) {
    const known = new Map(pages.rows.map(row => [row.id, row]))
    const fresh = List(rows).map(createRow)
    if (offset === 0) {
      // An unchanged row keeps its identity, so that it is not drawn again.
      return Pages({ filter, hasMore, rows: fresh.map(row => row.equals(known.get(row.id)) ? known.get(row.id) : row) })
    }
    if (offset !== pages.rows.size || !isEqual(filter, pages.filter)) return pages
    return pages.merge({ hasMore, rows: pages.rows.concat(fresh.filter(row => !known.has(row.id))) })
  }

  return {
    load,
    loadMore,
    getPages,
    reducer: createReducer(Pages(), { [loaded]: receive }),
    sagas: [onLatest(load, reload), onFirst(loadMore, extend)]
  }
}
