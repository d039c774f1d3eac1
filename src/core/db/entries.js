import groupBy from 'lodash/groupBy'

import { storable } from '@core/rules/text'

import { IN_LIST, insertRows } from './sql'

const REPLACE = 'ON CONFLICT DO UPDATE SET text = excluded.text, done = excluded.done, depth = excluded.depth, position = excluded.position'

const toRow = (itemId, { id, text, done, depth }, position) => ({ id, itemId, text: storable(text), done, depth, position })

export async function readEntries (tx, itemIds) {
  if (!itemIds.length) return () => []
  const rows = await tx.all(
    `SELECT itemId, id, text, done, depth FROM checklistEntry WHERE itemId ${IN_LIST} ORDER BY itemId, position`,
    [JSON.stringify(itemIds)]
  )
  const byItem = groupBy(rows, 'itemId')
  return itemId => (byItem[itemId] ?? []).map(({ id, text, done, depth }) => ({ id, text, done: Boolean(done), depth }))
}

export const insertEntries = (tx, items) =>
  insertRows(tx, 'checklistEntry', items.flatMap(item => item.checklist.map((entry, position) => toRow(item.id, entry, position))))

export const isSameEntry = (a, b) =>
  a === b || (a.id === b?.id && a.text === b.text && a.done === b.done && a.depth === b.depth)

// Writes only the entries that differ from the stored ones.
export async function changeEntries (tx, { id, checklist: entries }, stored) {
  const changed = []
  entries.forEach((entry, position) => {
    if (!isSameEntry(entry, stored[position])) changed.push(toRow(id, entry, position))
  })
  const changedIds = new Set(changed.map(row => row.id))
  const gone = stored.filter((entry, position) => entry.id !== entries[position]?.id && !changedIds.has(entry.id))
  if (gone.length) await tx.run(`DELETE FROM checklistEntry WHERE id ${IN_LIST}`, [JSON.stringify(gone.map(entry => entry.id))])
  await insertRows(tx, 'checklistEntry', changed, REPLACE)
}
