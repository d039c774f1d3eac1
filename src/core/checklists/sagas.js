import { onEvery, onFirst } from '@core/utils'

import { checklistActions } from './actions'
import { editEntries, leaveEntry, redoStep, undoStep } from './editing'
import { convertItem, duplicateList } from './whole-list'

export const checklistSagas = [
  onEvery(checklistActions.edit, editEntries),
  onEvery(checklistActions.undo, undoStep),
  onEvery(checklistActions.redo, redoStep),
  onEvery(checklistActions.leaveEntry, leaveEntry),
  onFirst(checklistActions.duplicate, duplicateList, { lead: 'Not duplicated' }),
  onEvery(checklistActions.convert, convertItem)
]
