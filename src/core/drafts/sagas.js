import compact from 'lodash/compact'
import { all, call, put, putResolve, select } from 'redux-saga/effects'

import { readItem } from '@core/db/item-reads'
import { removeItem } from '@core/items'
import { kinds } from '@core/kinds'
import { failureMessage, notify } from '@core/notices'
import { choose } from '@core/prompts'
import { inTurn, newId, onEvery, onFirst, quietly, read, service } from '@core/utils'

import { draftActions } from './actions'
import { autosave, saveDraft } from './saving'
import { getDraft, getDraftItem, getDrafts, getIsUnsaved } from './selectors'

function * beginDraft (fields) {
  const id = yield newId()
  yield put(draftActions.opened({ item: { ...fields, id }, isStored: false }))
  return id
}

// A draft that is still in the store is newer than the stored item.
function * openDraft (id) {
  if (yield select(getDraft, id)) return
  yield put(draftActions.opened({ item: yield read(readItem, id), isStored: true }))
}

function * saveAllDrafts () {
  const drafts = yield select(getDrafts)
  yield all([...drafts.keys()].map(id => putResolve(draftActions.save(id))))
}

function * leaveDraft (id) {
  // The owner may type on while a save is under way.
  while (yield select(getIsUnsaved, id)) {
    const { error } = yield putResolve(draftActions.save(id))
    if (!error) continue
    const choice = yield choose({
      title: 'Leave without saving?',
      message: failureMessage('Not saved', error),
      choices: [{ key: 'discard', label: 'Discard changes' }, { key: 'stay', label: 'Keep editing' }]
    })
    if (choice !== 'discard') return false
    yield put(draftActions.dropped(id))
  }
  return true
}

// The failure is already on the draft, which stays.
const saveIfPossible = id => quietly(call(saveDraft, id))

function * closeDraft (id) {
  yield saveIfPossible(id)
  if (!(yield select(getIsUnsaved, id))) yield put(draftActions.dropped(id))
}

// Saving first lets Undo bring back the last words too.
function * removeDraft (id) {
  yield saveIfPossible(id)
  if ((yield select(getDraft, id))?.isStored) yield call(removeItem, id)
  yield put(draftActions.dropped(id))
}

function * moveDraft ({ id, folder }) {
  yield put(draftActions.changed({ id, patch: { folderId: folder.id } }))
  yield call(saveDraft, id)
  yield notify(`Moved to ${folder.name}`)
}

function * copyDraftText (id) {
  const item = yield select(getDraftItem, id)
  const { copiesTitle, plainText } = kinds[item.type]
  yield service('clipboard', 'copy', compact([copiesTitle && item.title, plainText(item)]).join('\n\n'))
  yield notify('Copied')
}

export const draftSagas = [
  onEvery(draftActions.begin, beginDraft),
  onFirst(draftActions.changed, autosave),
  // Each of these builds on the baseline that the one before it left.
  inTurn([
    [draftActions.open, openDraft],
    [draftActions.save, saveDraft, { isQuiet: true }],
    [draftActions.close, closeDraft],
    [draftActions.move, moveDraft, { lead: 'Not moved' }],
    [draftActions.remove, removeDraft, { lead: 'Not deleted' }]
  ]),
  onEvery(draftActions.saveAll, saveAllDrafts),
  onFirst(draftActions.leave, leaveDraft),
  onEvery(draftActions.copyText, copyDraftText, { lead: 'Not copied' })
]
