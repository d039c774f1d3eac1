import { insertRows } from './sql'

export async function recordEvent (tx, kind, { itemId = null, folderId }) {
  const id = tx.newId()
  await insertRows(tx, 'activityEvent', [{ id, itemId, folderId, kind, at: tx.now }])
  return id
}

export const forgetEvent = (tx, id) => tx.run('DELETE FROM activityEvent WHERE id = ?', [id])

export async function countActivity (tx, days) {
  const rows = await tx.all(
    `SELECT (
       SELECT count(*) FROM activityEvent WHERE at >= day.value ->> 'start' AND at < day.value ->> 'end' AND kind <> 'deleted'
     ) AS count FROM json_each(?) day ORDER BY day.key`,
    [JSON.stringify(days)]
  )
  return days.map(({ start }, index) => ({ start, count: rows[index].count }))
}
