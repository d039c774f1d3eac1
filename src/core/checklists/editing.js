import { getContext, put, select } from 'redux-saga/effects'

import { isSameEntry } from '@core/db/entries'
import { draftActions } from '@core/drafts'
import { notify } from '@core/notices'
import { applyEdit } from '@core/rules/checklist/edits'
import { sharedEnding } from '@core/rules/checklist/text-change'
import { TICKED_HEADING } from '@core/rules/checklist/view'
import { plural } from '@core/rules/wording'
import { refusal } from '@core/utils'

import { checklistActions, placeCursor } from './actions'
import { findEntry, getEntries, getRows, getSession, getView } from './selectors'

const UNDO_STEPS = 200
const MOVES = ['moveUp', 'moveDown', 'indent', 'outdent']

const firstDifference = (entries, others) => entries.find((entry, index) => !isSameEntry(entry, others[index]))

function * showEntries (id, checklist, { isUrgent, cursor, nextCursor = null, ...session }) {
  if (checklist) yield put(draftActions.changed({ id, patch: { checklist }, isUrgent }))
  const isLost = cursor && !(yield select(getRows, id)).includes(cursor.entryId)
  yield put(checklistActions.sessionChanged({ id, ...session, cursor: isLost ? nextCursor : cursor }))
}

export function * editEntries ({ id, ...edit }) {
  const { name, entryId } = edit
  const before = yield select(getEntries, id)
  const { past, typingIn, cursor } = yield select(getSession, id)
  const ids = yield getContext('ids')
  const { entries, problem, isTyping, ...result } = applyEdit(before, edit, { view: yield select(getView, id), newId: () => ids.newId() })
  if (problem) throw refusal(problem)

  const isMove = MOVES.includes(name)
  // A row that moves loses the focus on phones, so the cursor asks for it again.
  const carets = { cursor: result.cursor ?? (isMove && cursor?.entryId === entryId ? { entryId } : cursor), nextCursor: result.nextCursor }
  if (entries.length === before.length && !firstDifference(entries, before)) {
    yield * showEntries(id, null, carets)
    return
  }
  const continuesRun = isTyping && typingIn === entryId
  yield * showEntries(id, entries, {
    ...carets,
    ...(isMove && { spotlight: { entryId } }),
    isUrgent: !['write', 'join', 'add'].includes(name),
    past: continuesRun ? past : past.push({ entries: before, entryId: entryId ?? cursor?.entryId }).takeLast(UNDO_STEPS),
    future: past.clear(),
    typingIn: isTyping ? entryId : null
  })
  if (name === 'removeTicked') yield notify(`Deleted ${plural(before.length - entries.length, 'entry', 'entries')}`)
}

// The caret goes where the restored text differs from the one that it replaces.
function cursorIn (restored, replaced, entryId) {
  const text = findEntry(restored, entryId)?.text
  return text === undefined ? null : { entryId, caret: text.length - sharedEnding(text, findEntry(replaced, entryId)?.text ?? '') }
}

const travel = (from, to) => function * (id) {
  const session = yield select(getSession, id)
  const step = session[from].last()
  if (!step) return
  const current = yield select(getEntries, id)
  const changed = firstDifference(step.entries, current) ?? step.entries.at(-1)
  const cursor = session.cursor && (cursorIn(step.entries, current, step.entryId) ?? cursorIn(step.entries, [], changed?.id))
  yield * showEntries(id, step.entries, {
    isUrgent: true,
    cursor,
    spotlight: cursor ? null : { entryId: changed?.id },
    typingIn: null,
    [from]: session[from].pop(),
    [to]: session[to].push({ entries: current, entryId: step.entryId })
  })
}

export const undoStep = travel('past', 'future')
export const redoStep = travel('future', 'past')

export function * leaveEntry ({ id, entryId, direction }) {
  const rows = (yield select(getRows, id)).filter(row => row !== TICKED_HEADING)
  const next = findEntry(yield select(getEntries, id), rows[rows.indexOf(entryId) + direction])
  if (next) yield put(placeCursor(id, { entryId: next.id, caret: next.text.length }))
}
