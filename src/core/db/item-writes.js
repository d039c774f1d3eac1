import compact from 'lodash/compact'
import pick from 'lodash/pick'

import { blankItem, findProblems, normalise, previewOf, shownTitle } from '@core/kinds'
import { continuesLastEdit } from '@core/rules/dates'
import { countProgress } from '@core/rules/entries'
import { refusal } from '@core/utils/errors'

import { forgetEvent, recordEvent } from './activity'
import { changeEntries, insertEntries } from './entries'
import { readFolder, touchFolders } from './folders'
import { changesSearchedText, isEdit } from './item-changes'
import { itemIsGone, readItem, readItemNumbers } from './item-reads'
import { markLoose, unmarkLoose } from './loose-files'
import { addToIndex, removeFromIndex } from './search-index'
import { insertRows, updateRow } from './sql'
import { changeTags, linkTags } from './tags'

const OWN_COLUMNS = [
  'folderId', 'type', 'url', 'filePath', 'fileSize', 'durationMs', 'pageCount',
  'tickedToBottom', 'pinned', 'pinnedAt', 'createdAt', 'updatedAt'
]

const toRow = item => ({
  ...pick(item, OWN_COLUMNS),
  ...countProgress(item.checklist),
  title: shownTitle(item),
  hasDefaultTitle: !item.title,
  preview: previewOf(item)
})

const filePathsOf = items => compact(items.map(item => item.filePath))

function checked (item, stored) {
  const [problem] = Object.values(findProblems({ ...blankItem, ...item }, stored))
  if (problem) throw refusal(problem)
  return normalise(item, stored)
}

// Stores whole items with the dates that they carry, and records no activity.
export async function insertItems (tx, items) {
  await insertRows(tx, 'item', items.map(item => ({ id: item.id, ...toRow(item) })))
  const numbers = await readItemNumbers(tx, items.map(item => item.id))
  await insertRows(tx, 'itemBody', items.map(({ id, body }) => ({ itemNum: numbers.get(id), body })))
  await insertEntries(tx, items)
  await linkTags(tx, items)
  await unmarkLoose(tx, filePathsOf(items))
  await addToIndex(tx, items)
}

export async function createItem (tx, fields) {
  const { now } = tx
  const item = { ...checked(fields), createdAt: now, updatedAt: now, pinnedAt: fields.pinned ? now : null }
  await readFolder(tx, item.folderId)
  await insertItems(tx, [item])
  await touchFolders(tx, [item.folderId])
  await recordEvent(tx, 'created', { itemId: item.id, folderId: item.folderId })
}

// `before` is the item as last saved. Only what differs from it is written.
export async function updateItem (tx, fields, before) {
  const stored = await tx.get('SELECT num, title, url, pinnedAt, createdAt, updatedAt FROM item WHERE id = ?', [fields.id])
  if (!stored) throw itemIsGone()
  const previous = normalise(before, stored)
  const pinnedAt = fields.pinned ? stored.pinnedAt ?? tx.now : null
  const item = { ...checked(fields, stored), pinnedAt, createdAt: stored.createdAt, updatedAt: tx.now }
  if (!isEdit(item, previous)) {
    await updateRow(tx, 'item', item.id, pick(item, ['pinned', 'pinnedAt', 'tickedToBottom']))
    return
  }

  // A default title holds a local time, so it can change with the time zone.
  const isReindexed = changesSearchedText(item, previous) || shownTitle(item) !== stored.title
  if (isReindexed) await removeFromIndex(tx, [item.id])
  await updateRow(tx, 'item', item.id, toRow(item))
  if (item.body !== previous.body) await tx.run('UPDATE itemBody SET body = ? WHERE itemNum = ?', [item.body, stored.num])
  await changeEntries(tx, item, previous.checklist)
  await changeTags(tx, item, previous.tags)
  if (isReindexed) await addToIndex(tx, [item])

  await touchFolders(tx, [item.folderId, previous.folderId])
  if (!continuesLastEdit(stored.updatedAt, tx.now)) await recordEvent(tx, 'edited', { itemId: item.id, folderId: item.folderId })
}

export async function patchItem (tx, id, patch) {
  const stored = await readItem(tx, id)
  await updateItem(tx, { ...stored, ...patch }, stored)
}

// Returns what undoDeletion needs. The item's file is only marked loose, and stays until the offer of Undo ends.
export async function deleteItem (tx, id) {
  const item = await readItem(tx, id)
  await removeFromIndex(tx, [id])
  await tx.run('DELETE FROM item WHERE id = ?', [id])
  await markLoose(tx, filePathsOf([item]))
  await touchFolders(tx, [item.folderId])
  return { item, eventId: await recordEvent(tx, 'deleted', { itemId: id, folderId: item.folderId }) }
}

export async function undoDeletion (tx, { item, eventId }) {
  await readFolder(tx, item.folderId)
  await insertItems(tx, [item])
  await forgetEvent(tx, eventId)
}
