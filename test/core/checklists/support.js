import { checklistActions, getCursor, getEntries } from '@core/checklists'
import { readItem } from '@core/db/item-reads'
import { draftActions } from '@core/drafts'

import { startApp } from '../support'

// An entry as "pen", "x ticked" or "  nested".
export const toLine = ({ text, done, depth }) => `${depth ? '  ' : ''}${done ? 'x ' : ''}${text}`

export function toEntry (line, index) {
  const [, margin, tick, text] = /^( {2})?(x )?(.*)$/.exec(line)
  return { id: `start-${index}`, text, done: Boolean(tick), depth: margin ? 1 : 0 }
}

// A stored checklist, open in its editor.
export async function openList (lines, fields, extend) {
  const app = await startApp(extend)
  const folderId = await app.addFolder('Biology')
  const id = await app.addItem({ folderId, type: 'checklist', title: 'Kit', checklist: lines.map(toEntry), ...fields })
  await app.run(draftActions.open(id))
  const entries = () => app.select(getEntries, id)
  return {
    app,
    id,
    entries,
    lines: () => entries().map(toLine),
    cursor: () => app.select(getCursor, id),
    edit: (name, index, details) => app.run(checklistActions.edit({ id, name, entryId: entries()[index]?.id, ...details })),
    undo: () => app.run(checklistActions.undo(id)),
    redo: () => app.run(checklistActions.redo(id)),
    async stored () {
      await app.run(draftActions.save(id))
      return app.db.read(readItem, id)
    }
  }
}
