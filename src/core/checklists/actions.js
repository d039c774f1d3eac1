import { command, event } from '@core/utils'

export const checklistActions = {
  // { id, name, entryId, ...details }, as in rules/checklist/edits. The draft has changed by the time dispatch returns.
  edit: command('checklists/edit'),
  undo: command('checklists/undo'),
  redo: command('checklists/redo'),
  // { id, entryId, direction }: moves the caret to the row above (-1) or below (1).
  leaveEntry: command('checklists/leaveEntry'),
  // { id, ...fields of the session }
  sessionChanged: event('checklists/sessionChanged'),
  sessionEnded: event('checklists/sessionEnded'),
  duplicate: command('checklists/duplicate'),
  // Turns a note into a checklist, or a checklist into a note.
  convert: command('checklists/convert')
}

// `cursor` is { entryId, caret }, or null to stop editing.
export const placeCursor = (id, cursor) => checklistActions.sessionChanged({ id, cursor, typingIn: null })
