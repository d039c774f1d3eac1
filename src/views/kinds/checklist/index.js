import { checklistActions } from '@core/checklists'
import { draftActions } from '@core/drafts'

import { newDraft } from '../new-draft'
import { ChecklistEditor } from './editor'

function menuRows ({ item: { id, checklist, tickedToBottom }, dispatch }) {
  const hasTicks = checklist.some(entry => entry.done)
  const row = (label, icon, action) => ({ label, icon, onPress: () => dispatch(action) })
  const changeView = draftActions.changed({ id, patch: { tickedToBottom: !tickedToBottom }, isUrgent: true })
  return [
    tickedToBottom ? row('Ticked in place', 'format-list-checks', changeView) : row('Ticked to bottom', 'format-vertical-align-bottom', changeView),
    hasTicks && row('Untick all', 'checkbox-multiple-blank-outline', checklistActions.edit({ id, name: 'untickAll' })),
    hasTicks && row('Delete ticked', 'playlist-remove', checklistActions.edit({ id, name: 'removeTicked' })),
    row('Duplicate', 'content-duplicate', checklistActions.duplicate(id)),
    row('Convert to note', 'text-box-outline', checklistActions.convert(id))
  ]
}

export const checklist = {
  icon: 'checkbox-marked-outline',
  Editor: ChecklistEditor,
  addOptions: [{ label: 'Checklist', start: newDraft('checklist') }],
  menuRows
}
