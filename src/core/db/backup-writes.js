import chunk from 'lodash/chunk'

import { nameColumns } from './folders'
import { insertItems } from './item-writes'
import { markLoose, unmarkLoose } from './loose-files'
import { listRecentSearches } from './recent-searches'
import { removeFromIndex } from './search-index'
import { IN_LIST, insertRows, updateRow } from './sql'

const IDS_PER_QUERY = 2000
const KEEP_STORED = 'ON CONFLICT DO NOTHING'

const VERSION_COLUMNS = {
  folder: 'id, updatedAt',
  item: 'id, updatedAt, type, filePath, fileSize, pinnedAt',
  checklistEntry: 'id'
}

// The stored rows that share an id with one of `records`, by id.
export async function readVersions (tx, table, records) {
  const versions = new Map()
  for (const batch of chunk(records, IDS_PER_QUERY)) {
    const ids = JSON.stringify(batch.map(record => record.id))
    for (const row of await tx.all(`SELECT ${VERSION_COLUMNS[table]} FROM ${table} WHERE id ${IN_LIST}`, [ids])) versions.set(row.id, row)
  }
  return versions
}

export const isNewer = (record, stored) => !stored || record.updatedAt > stored.updatedAt

// Gives the number of folders added or updated.
export async function mergeFolders (tx, folders) {
  const versions = await readVersions(tx, 'folder', folders)
  const rows = folders.filter(folder => isNewer(folder, versions.get(folder.id))).map(folder => ({ ...folder, ...nameColumns(folder.name) }))
  await insertRows(tx, 'folder', rows, `ON CONFLICT DO UPDATE SET
    name = excluded.name, nameKey = excluded.nameKey, color = excluded.color, updatedAt = excluded.updatedAt`)
  return rows.length
}

// An entry's id is unique across lists, and another list may hold it here.
async function withFreeEntryIds (tx, items) {
  const taken = new Set((await readVersions(tx, 'checklistEntry', items.flatMap(item => item.checklist))).keys())
  const free = entry => {
    const id = taken.has(entry.id) ? tx.newId() : entry.id
    taken.add(id)
    return { ...entry, id }
  }
  return items.map(item => ({ ...item, checklist: item.checklist.map(free) }))
}

// Stores whole items in place of any with the same ids. `tags` give the id and date of those that the library lacks.
export async function replaceItems (tx, { items, tags, freedPaths }) {
  if (!items.length) return
  const replacedIds = [...(await readVersions(tx, 'item', items)).keys()]
  if (replacedIds.length) {
    await removeFromIndex(tx, replacedIds)
    await tx.run(`DELETE FROM item WHERE id ${IN_LIST}`, [JSON.stringify(replacedIds)])
    await markLoose(tx, freedPaths)
  }
  const usedNames = new Set(items.flatMap(item => item.tags))
  await insertRows(tx, 'tag', tags.filter(tag => usedNames.has(tag.name)), KEEP_STORED)
  await insertItems(tx, await withFreeEntryIds(tx, items))
}

export async function relinkFile (tx, stored, filePath) {
  await updateRow(tx, 'item', stored.id, { filePath })
  await unmarkLoose(tx, [filePath])
  await markLoose(tx, [stored.filePath])
}

export const addEvents = (tx, events) => insertRows(tx, 'activityEvent', events, KEEP_STORED)

// What the owner has chosen or searched for on this device stays.
export async function addMissingSettings (tx, { preferences, recentSearches }) {
  await insertRows(tx, 'preference', Object.entries(preferences).map(([key, value]) => ({ key, value })), KEEP_STORED)
  if (!(await listRecentSearches(tx)).length) await insertRows(tx, 'recentSearch', recentSearches, KEEP_STORED)
}
