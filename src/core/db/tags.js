import difference from 'lodash/difference'

import { IN_LIST, insertRows } from './sql'

const SUGGESTION_COUNT = 12

// An expression for the tag names of the `item` row in scope; parseTagNames reads it.
export const TAG_NAMES = '(SELECT json_group_array(name) FROM itemTag JOIN tag ON tag.id = tagId WHERE itemId = item.id)'
export const parseTagNames = json => JSON.parse(json).sort()

export async function linkTags (tx, items) {
  const names = [...new Set(items.flatMap(item => item.tags))]
  if (!names.length) return
  await insertRows(tx, 'tag', names.map(name => ({ id: tx.newId(), name, createdAt: tx.now })), 'ON CONFLICT DO NOTHING')
  const rows = await tx.all(`SELECT id, name FROM tag WHERE name ${IN_LIST}`, [JSON.stringify(names)])
  const tagIds = new Map(rows.map(({ id, name }) => [name, id]))
  await insertRows(tx, 'itemTag', items.flatMap(({ id, folderId, tags }) =>
    tags.map(name => ({ itemId: id, tagId: tagIds.get(name), folderId }))))
}

export async function changeTags (tx, item, previousTags) {
  await linkTags(tx, [{ ...item, tags: difference(item.tags, previousTags) }])
  const dropped = difference(previousTags, item.tags)
  if (!dropped.length) return
  await tx.run(
    `DELETE FROM itemTag WHERE itemId = ? AND tagId IN (SELECT id FROM tag WHERE name ${IN_LIST})`,
    [item.id, JSON.stringify(dropped)]
  )
}

// Hops from one tag to the next in the index, so the cost follows the folder's tags and not its items.
export async function listFolderTags (tx, folderId) {
  const rows = await tx.all(
    `WITH RECURSIVE used (id) AS (
       SELECT ''
       UNION ALL
       SELECT (SELECT min(tagId) FROM itemTag WHERE folderId = ? AND tagId > used.id) FROM used WHERE used.id IS NOT NULL
     )
     SELECT name FROM used CROSS JOIN tag USING (id) ORDER BY name`,
    [folderId]
  )
  return rows.map(row => row.name)
}

export async function suggestTags (tx, { text, except }) {
  const rows = await tx.all(
    `SELECT name FROM (SELECT name, instr(name, ?) AS place FROM tag WHERE name NOT ${IN_LIST})
     WHERE place > 0 ORDER BY place > 1, name LIMIT ?`,
    [text, JSON.stringify(except), SUGGESTION_COUNT]
  )
  return rows.map(row => row.name)
}
