import { listFolderItemIds } from './item-reads'

const LINE_BREAKS = column => `length(${column}) - length(replace(${column}, char(10), ''))`

// How much each item of a folder holds, in list order, without its text leaving the database.
export async function measureFolderItems (tx, folderId) {
  const ofEntries = amount => `(SELECT total(${amount}) FROM checklistEntry WHERE itemId = item.id)`
  return tx.all(
    `SELECT item.id, item.type, title,
       length(body) + coalesce(length(url), 0) + ${ofEntries('length(text)')} AS characters,
       ${LINE_BREAKS('body')} + ${ofEntries(`1 + ${LINE_BREAKS('text')}`)} AS lineBreaks
     FROM json_each(?) wanted CROSS JOIN item ON item.id = wanted.value CROSS JOIN itemBody ON itemNum = num`,
    [JSON.stringify(await listFolderItemIds(tx, folderId))]
  )
}
