import { actionChannel, call, fork, put, take, takeEvery, takeLatest } from 'redux-saga/effects'

import { settle } from './actions'
import { describeError, errorCodes } from './errors'
import { workFailed } from './news'

const CANCELLED = { ok: false, error: { code: errorCodes.CANCELLED, message: 'Cancelled' } }

// One uncaught error stops every saga, so each worker runs in here. It gets the action's payload.
// A failure is shown after `lead`, unless the caller shows it itself (`isQuiet`).
const guard = (worker, { lead = 'Something went wrong', isQuiet = false } = {}) => function * (action) {
  let outcome = CANCELLED
  try {
    outcome = { ok: true, value: yield call(worker, action.payload) }
  } catch (thrown) {
    outcome = { ok: false, error: describeError(thrown) }
    if (!isQuiet && outcome.error.code !== errorCodes.CANCELLED) yield put(workFailed({ lead, ...outcome.error }))
  } finally {
    settle(action, outcome)
  }
}

// Every action is tried against every watcher, and a plain string is the quickest pattern.
const typesOf = pattern => Array.isArray(pattern) ? pattern.map(String) : String(pattern)

export const onEvery = (pattern, worker, options) => takeEvery(typesOf(pattern), guard(worker, options))

// For reads: a newer request cancels the one under way.
export const onLatest = (pattern, worker, options) => takeLatest(typesOf(pattern), guard(worker, options))

// For work that a double tap must not start twice.
export const onFirst = (pattern, worker, options) => fork(function * () {
  let task
  while (true) {
    const action = yield take(typesOf(pattern))
    if (task?.isRunning()) settle(action, CANCELLED)
    else task = yield fork(guard(worker, options), action)
  }
})

// Runs the workers of several actions one at a time, in order of arrival. A row is [pattern, worker, options].
export const inTurn = rows => fork(function * () {
  const workers = Object.fromEntries(rows.map(([pattern, worker, options]) => [pattern, guard(worker, options)]))
  const queue = yield actionChannel(Object.keys(workers))
  while (true) {
    const action = yield take(queue)
    yield call(workers[action.type], action)
  }
})
