import { createContext, useContext } from 'react'

import { checklistActions, getCursor, getEntries, getView, placeCursor } from '@core/checklists'
import { applyEdit } from '@core/rules/checklist/edits'

// What the parts of one editor share. It never changes, so it redraws nothing.
export function createControls ({ dispatch, getState }, id) {
  const select = selector => selector(getState(), id)
  const edit = (name, entryId, details) => dispatch(checklistActions.edit({ id, name, entryId, ...details }))
  const others = {
    finish: () => dispatch(placeCursor(id, null)),
    previous: entryId => dispatch(checklistActions.leaveEntry({ id, entryId, direction: -1 })),
    next: entryId => dispatch(checklistActions.leaveEntry({ id, entryId, direction: 1 })),
    undo: () => dispatch(checklistActions.undo(id)),
    redo: () => dispatch(checklistActions.redo(id))
  }
  return {
    id,
    dispatch,
    select,
    edit,
    // Runs a command by the name that keys, buttons, menus and screen readers all use.
    run: (name, entryId = select(getCursor)?.entryId) => others[name] ? others[name](entryId) : edit(name, entryId),
    wouldChange (name, entryId) {
      const entries = select(getEntries)
      return applyEdit(entries, { name, entryId }, { view: select(getView) }).entries !== entries
    },
    // The input that holds the keyboard while no row can, and the cursor that an input last took.
    focus: { standIn: null, takenCursor: null }
  }
}

export const ControlsContext = createContext(null)

export const useControls = () => useContext(ControlsContext)

export const ENTRY_COMMANDS = {
  moveUp: { label: 'Move up', icon: 'arrow-up' },
  moveDown: { label: 'Move down', icon: 'arrow-down' },
  indent: { label: 'Indent', icon: 'format-indent-increase' },
  outdent: { label: 'Outdent', icon: 'format-indent-decrease' },
  join: { label: 'Join with entry above', icon: 'arrow-collapse-up' },
  remove: { label: 'Delete entry', icon: 'close' }
}
