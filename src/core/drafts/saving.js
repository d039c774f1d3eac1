import pick from 'lodash/pick'
import { call, delay, put, race, select, take } from 'redux-saga/effects'

import { createItem, updateItem } from '@core/db/item-writes'
import { findProblems, kinds } from '@core/kinds'
import { describeError, refusal, write } from '@core/utils'

import { draftActions } from './actions'
import { isUnsaved } from './draft'
import { getDraft, getDraftItem } from './selectors'

const QUIET_MS = 500
const LONGEST_WAIT_MS = 3000

function * store (draft) {
  const { item, baseline, isStored } = draft
  if (!isUnsaved(draft)) {
    if (draft.failure) yield put(draftActions.saved({ id: item.id, baseline, isStored }))
    return
  }
  yield put(draftActions.saveBegan({ id: item.id }))
  try {
    yield write(isStored ? updateItem : createItem, item.toObject(), baseline.toObject())
  } catch (error) {
    yield put(draftActions.saveFailed({ id: item.id, failure: describeError(error) }))
    throw error
  }
  yield put(draftActions.saved({ id: item.id, baseline: item, isStored: true }))
}

// The one path by which every editor saves. A field that is past its limit keeps its stored value
// while the others are saved, so that a long title cannot hold back the body.
export function * saveDraft (id) {
  const draft = yield select(getDraft, id)
  if (!draft) return
  const problems = findProblems(draft.item, draft.baseline)
  const [problem] = Object.values(problems)
  if (!problem || !kinds[draft.item.type].savesOnRequest) {
    yield call(store, draft.set('item', draft.item.merge(pick(draft.baseline.toObject(), Object.keys(problems)))))
  }
  if (problem) throw refusal(problem)
}

function * waitForPause (changedIds) {
  while (true) {
    const { change } = yield race({ change: take(draftActions.changed), quiet: delay(QUIET_MS) })
    if (change) changedIds.add(change.payload.id)
    if (!change || change.payload.isUrgent) return
  }
}

export function * autosave ({ id, isUrgent }) {
  const changedIds = new Set([id])
  if (!isUrgent) yield race([call(waitForPause, changedIds), delay(LONGEST_WAIT_MS)])
  for (const changedId of changedIds) {
    const item = yield select(getDraftItem, changedId)
    if (item && !kinds[item.type].savesOnRequest) yield put(draftActions.save(changedId))
  }
}
