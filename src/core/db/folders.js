import { folderNameProblem, nameSortKey } from '@core/rules/folders'
import { cleanLine } from '@core/rules/text'
import { refusal } from '@core/utils/errors'

import { recordEvent } from './activity'
import { listFolderItemIds } from './item-reads'
import { markLoose } from './loose-files'
import { removeFromIndex } from './search-index'
import { IN_LIST, insertRows, updateRow } from './sql'

const COLUMNS = 'id, name, color, createdAt, updatedAt, sortOrder, itemCount'

const ORDERS = {
  updated: 'updatedAt DESC, sortOrder DESC',
  name: 'nameKey, sortOrder',
  created: 'createdAt DESC, sortOrder DESC'
}

export const listFolders = (tx, { sort }, { offset, limit }) =>
  tx.all(`SELECT ${COLUMNS} FROM folder ORDER BY ${ORDERS[sort]} LIMIT ? OFFSET ?`, [limit, offset])

export const findFolder = (tx, id) => tx.get(`SELECT ${COLUMNS} FROM folder WHERE id = ?`, [id])

export async function readFolder (tx, id) {
  const folder = await findFolder(tx, id)
  if (!folder) throw refusal('The folder no longer exists')
  return folder
}

export function nameColumns (typed) {
  const problem = folderNameProblem(typed)
  if (problem) throw refusal(problem)
  const name = cleanLine(typed)
  return { name, nameKey: nameSortKey(name) }
}

// Creates the folder when it has no id yet. Returns its id.
export async function saveFolder (tx, { id, name, color }) {
  const fields = { ...nameColumns(name), color, updatedAt: tx.now }
  if (id) {
    await updateRow(tx, 'folder', id, fields)
    return id
  }
  const { sortOrder } = await tx.get('SELECT coalesce(max(sortOrder), 0) + 1 AS sortOrder FROM folder')
  const folder = { ...fields, id: tx.newId(), createdAt: tx.now, sortOrder }
  await insertRows(tx, 'folder', [folder])
  return folder.id
}

export const touchFolders = (tx, ids) => tx.run(`UPDATE folder SET updatedAt = ? WHERE id ${IN_LIST}`, [tx.now, JSON.stringify(ids)])

// Returns the paths of the files that are now loose.
export async function deleteFolder (tx, id) {
  await readFolder(tx, id)
  const files = await tx.all('SELECT filePath FROM item WHERE folderId = ? AND filePath IS NOT NULL', [id])
  const paths = files.map(row => row.filePath)
  await removeFromIndex(tx, await listFolderItemIds(tx, id))
  await tx.run('DELETE FROM folder WHERE id = ?', [id])
  await markLoose(tx, paths)
  await recordEvent(tx, 'deleted', { folderId: id })
  return paths
}
