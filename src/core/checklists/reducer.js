import { List, Map, Record } from 'immutable'

import { draftActions } from '@core/drafts'
import { createReducer } from '@core/utils'

import { checklistActions } from './actions'

// What an open checklist has besides its draft.
export const Session = Record({
  // Steps to undo and redo, as { entries, entryId }. Versions share the entries that did not change.
  past: List(),
  future: List(),
  // The entry whose run of typing is the newest step.
  typingIn: null,
  // A new object asks for the focus. Without a `caret`, the caret stays where it is.
  cursor: null,
  // A new object asks for { entryId } to be scrolled into view.
  spotlight: null,
  isFolded: false
})

const forget = (sessions, id) => sessions.delete(id)

export const checklistsReducer = createReducer(Map(), {
  [checklistActions.sessionChanged]: (sessions, { id, ...fields }) => sessions.set(id, sessions.get(id, Session()).merge(fields)),
  [checklistActions.sessionEnded]: forget,
  [draftActions.dropped]: forget
})
