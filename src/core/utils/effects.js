import { call, getContext, put } from 'redux-saga/effects'

import { libraryChanged } from './news'

// Calls a method of a service that the entry file handed to the store.
export const service = (name, method, ...args) => call(function * () {
  return yield call([yield getContext(name), method], ...args)
})

// For a step whose failure must not fail the work around it, such as tidying that a later launch repeats.
// Gives whether it worked.
export const quietly = effect => call(function * () {
  try {
    yield effect
    return true
  } catch {
    return false
  }
})

export const newId = () => service('ids', 'newId')
export const now = () => service('clock', 'now')

// `query` is a function of core/db, called as query(tx, ...args).
export const read = (query, ...args) => service('db', 'read', query, ...args)

const announced = method => (change, ...args) => call(function * () {
  const result = yield service('db', method, change, ...args)
  yield put(libraryChanged())
  return result
})

// Like read, in one transaction. Screens hear of it once it has committed.
export const write = announced('write')

// Like write, for a deletion. It also works when storage is full.
export const free = announced('free')
