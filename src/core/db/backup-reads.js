import uniq from 'lodash/uniq'

import { readItems } from './item-reads'
import { IN_LIST } from './sql'

// What a checklist entry adds to a part, besides its text.
const ENTRY_CHARACTERS = 150

export const readLibraryTotals = tx => tx.get(
  'SELECT (SELECT count(*) FROM folder) AS folderCount, count(*) AS itemCount, total(fileSize) AS fileBytes FROM item'
)

// Calls visit(rows) for each page of a table, in the order in which the rows were added.
const pagesOf = (table, columns) => async (tx, limit, visit) => {
  let after = 0
  while (true) {
    const rows = await tx.all(`SELECT rowid AS place, ${columns} FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ?`, [after, limit])
    if (!rows.length) return
    after = rows[rows.length - 1].place
    await visit(rows.map(({ place, ...row }) => row))
  }
}

export const forEachFolderPage = pagesOf('folder', 'id, name, color, sortOrder, createdAt, updatedAt')
export const forEachEventPage = pagesOf('activityEvent', 'id, itemId, folderId, kind, at')

const forEachSizePage = pagesOf('item', `id,
  (SELECT length(body) FROM itemBody WHERE itemNum = num) + coalesce(length(url), 0) +
  (SELECT total(length(text) + ${ENTRY_CHARACTERS}) FROM checklistEntry WHERE itemId = item.id) AS characters`)

// Pages of whole items. One holds at most `most.items`, and ends once it has `most.characters`.
export const forEachItemPage = (tx, most, visit) => forEachSizePage(tx, most.items, async sizes => {
  let ids = []
  let characters = 0
  for (const [index, size] of sizes.entries()) {
    ids.push(size.id)
    characters += size.characters
    if (characters < most.characters && index < sizes.length - 1) continue
    await visit(await readItems(tx, ids))
    ids = []
    characters = 0
  }
})

export const readTagRows = (tx, names) =>
  tx.all(`SELECT id, name, createdAt FROM tag WHERE name ${IN_LIST} ORDER BY name`, [JSON.stringify(uniq(names))])

export const readSearchRows = tx => tx.all('SELECT query, at FROM recentSearch ORDER BY rowid')
