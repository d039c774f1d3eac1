import { countActivity } from './activity'

const TOP_TAG_COUNT = 5

export async function readStatistics (tx, days) {
  const totals = await tx.get(
    'SELECT (SELECT count(*) FROM folder) AS folderCount, (SELECT count(*) FROM item WHERE pinned = 1) AS pinnedCount'
  )
  const types = await tx.all('SELECT type, count(*) AS count, total(fileSize) AS bytes FROM item GROUP BY type')
  const topTags = await tx.all(
    'SELECT name, (SELECT count(*) FROM itemTag WHERE tagId = tag.id) AS count FROM tag ORDER BY count DESC, name LIMIT ?',
    [TOP_TAG_COUNT]
  )
  return { ...totals, types, topTags, activity: await countActivity(tx, days) }
}
