import { refusal } from '@core/utils/errors'

import { readEntries } from './entries'
import { IN_LIST } from './sql'
import { parseTagNames, TAG_NAMES } from './tags'

const LIST_ORDER = 'pinned DESC, updatedAt DESC, num DESC'

export const itemIsGone = () => refusal('This item no longer exists')

// Whole items, in the order of `ids`. Those that do not exist are left out.
export async function readItems (tx, ids) {
  const rows = await tx.all(
    `SELECT item.id, folderId, item.type, iif(hasDefaultTitle, '', title) AS title, body, url, filePath, fileSize, durationMs,
       pageCount, pinned, pinnedAt, tickedToBottom, createdAt, updatedAt, ${TAG_NAMES} AS tags
     FROM json_each(?) wanted CROSS JOIN item ON item.id = wanted.value CROSS JOIN itemBody ON itemNum = num`,
    [JSON.stringify(ids)]
  )
  const entriesOf = await readEntries(tx, rows.filter(row => row.type === 'checklist').map(row => row.id))
  return rows.map(row => ({
    ...row,
    pinned: Boolean(row.pinned),
    tickedToBottom: Boolean(row.tickedToBottom),
    tags: parseTagNames(row.tags),
    checklist: entriesOf(row.id)
  }))
}

export async function readItem (tx, id) {
  const [item] = await readItems(tx, [id])
  if (!item) throw itemIsGone()
  return item
}

// `page` is a query for item numbers. Skipping rows there touches an index alone.
async function readSummaries (tx, page, params, order) {
  const rows = await tx.all(
    `SELECT id, folderId, type, title, preview, filePath, pinned, updatedAt, entryCount, doneCount, ${TAG_NAMES} AS tags,
       (SELECT color FROM folder WHERE folder.id = folderId) AS color
     FROM item WHERE num IN (${page}) ORDER BY ${order}`,
    params
  )
  return rows.map(row => ({ ...row, pinned: Boolean(row.pinned), tags: parseTagNames(row.tags) }))
}

export function listFolderItems (tx, { folderId, tags }, { offset, limit }) {
  // The plus keeps SQLite on the index that is already in list order.
  const hasTag = 'AND +id IN (SELECT itemId FROM itemTag WHERE folderId = ? AND tagId = (SELECT id FROM tag WHERE name = ?))'
  return readSummaries(
    tx,
    `SELECT num FROM item WHERE folderId = ? ${tags.map(() => hasTag).join(' ')} ORDER BY ${LIST_ORDER} LIMIT ? OFFSET ?`,
    [folderId, ...tags.flatMap(name => [folderId, name]), limit, offset],
    LIST_ORDER
  )
}

export function listPinnedItems (tx, _, { offset, limit }) {
  const order = 'pinnedAt DESC, num DESC'
  return readSummaries(tx, `SELECT num FROM item WHERE pinned = 1 ORDER BY ${order} LIMIT ? OFFSET ?`, [limit, offset], order)
}

export async function listFolderItemIds (tx, folderId) {
  const rows = await tx.all(`SELECT id FROM item WHERE folderId = ? ORDER BY ${LIST_ORDER}`, [folderId])
  return rows.map(row => row.id)
}

export async function readItemNumbers (tx, ids) {
  const rows = await tx.all(`SELECT id, num FROM item WHERE id ${IN_LIST}`, [JSON.stringify(ids)])
  return new Map(rows.map(({ id, num }) => [id, num]))
}
