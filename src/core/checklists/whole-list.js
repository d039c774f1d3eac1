import isEqual from 'lodash/isEqual'
import pick from 'lodash/pick'
import { getContext, put, putResolve, select } from 'redux-saga/effects'

import { createItem } from '@core/db/item-writes'
import { draftActions, getDraftItem } from '@core/drafts'
import { findProblems, kinds } from '@core/kinds'
import { notify, offer } from '@core/notices'
import { formatList, parseList } from '@core/rules/checklist/text-form'
import { createEntry } from '@core/rules/checklist/writing'
import { limits } from '@core/rules/limits'
import { cleanLine, shorten } from '@core/rules/text'
import { refusal, write } from '@core/utils'

import { checklistActions } from './actions'

const COPY_SUFFIX = ' (copy)'

const contentOf = item => pick(item.toObject(), ['type', 'body', 'checklist'])

// Gives the copy's id.
export function * duplicateList (id) {
  const { folderId, type, title, tags, tickedToBottom, checklist } = yield select(getDraftItem, id)
  const ids = yield getContext('ids')
  const copy = {
    id: ids.newId(),
    folderId,
    type,
    title: cleanLine(title) && shorten(cleanLine(title), limits.title - COPY_SUFFIX.length) + COPY_SUFFIX,
    tags,
    tickedToBottom,
    checklist: checklist.map(entry => createEntry(ids.newId(), entry))
  }
  yield write(createItem, copy)
  yield notify('A copy is in this folder')
  return copy.id
}

function * replaceContent (id, patch) {
  yield put(checklistActions.sessionEnded(id))
  yield put(draftActions.changed({ id, patch, isUrgent: true }))
}

// The offer outlives the editor, so the draft may have to be opened again.
function * undoConversion (id, converted, original) {
  const wasClosed = !(yield select(getDraftItem, id))
  if (wasClosed && !(yield putResolve(draftActions.open(id))).ok) return
  const isUntouched = isEqual(contentOf(yield select(getDraftItem, id)), converted)
  yield isUntouched ? replaceContent(id, original) : notify('Not undone, since it has been edited')
  if (wasClosed) yield putResolve(draftActions.close(id))
}

export function * convertItem (id) {
  const item = yield select(getDraftItem, id)
  const ids = yield getContext('ids')
  const converted = item.type === 'note'
    ? { type: 'checklist', body: '', checklist: parseList(item.body).map(line => createEntry(ids.newId(), line)) }
    : { type: 'note', body: formatList(item.checklist), checklist: [] }
  const { body, checklist } = findProblems(item.merge(converted))
  if (body ?? checklist) throw refusal(`Not converted. ${body ?? checklist}`)
  yield * replaceContent(id, converted)
  // A note's blank lines and numbering are not in the list, so converting back would not restore them.
  const message = `Converted to a ${kinds[converted.type].label.toLowerCase()}`
  if (yield offer({ message, actionLabel: 'Undo' })) yield * undoConversion(id, converted, contentOf(item))
}
