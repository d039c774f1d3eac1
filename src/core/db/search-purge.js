// FTS5 only marks a word as deleted. The word leaves once every segment is merged into one on the top level.
import { INDEX_TABLES } from './search-index'

const PAGES_PER_STEP = 200
// Each merge of everything adds empty levels, of two bytes each, and SQLite 3.39 calls 2,000 levels corrupt.
const LONGEST_STRUCTURE = 2400
const STRUCTURE_ID = 10

const merge = (tx, table, pages) => tx.run(`INSERT INTO ${table} (${table}, rank) VALUES ('merge', ${pages})`)

async function addEmptySegment (tx, table) {
  await tx.run(`INSERT INTO ${table} (rowid, title) VALUES (0, 'x')`)
  await tx.run(`DELETE FROM ${table} WHERE rowid = 0`)
  // A savepoint makes FTS5 write out what it holds in memory.
  await tx.run('SAVEPOINT segment')
  await tx.run('RELEASE segment')
}

async function beginPurge (tx, table) {
  const { isSmall, isDeep } = await tx.get(
    `SELECT NOT EXISTS (SELECT 1 FROM ${table}_data LIMIT 1 OFFSET ${PAGES_PER_STEP}) AS isSmall,
       (SELECT length(block) > ${LONGEST_STRUCTURE} FROM ${table}_data WHERE id = ${STRUCTURE_ID}) AS isDeep`
  )
  if (isSmall || isDeep) return tx.run(`INSERT INTO ${table} (${table}) VALUES ('rebuild')`)
  // Segments that all lie on one level are merged where they are, marks and all. The first round spreads them
  // over two levels, so that the second lifts them to the top.
  for (let round = 0; round < 2; round++) {
    await addEmptySegment(tx, table)
    await merge(tx, table, -1)
  }
}

const countChanges = async tx => (await tx.get('SELECT total_changes() AS count')).count

// Does a short stretch of the work, and says whether it is finished.
export async function purgeIndexStep (tx, { isFirst }) {
  if (isFirst) for (const table of INDEX_TABLES) await beginPurge(tx, table)
  for (const table of INDEX_TABLES) {
    const before = await countChanges(tx)
    await merge(tx, table, PAGES_PER_STEP)
    // The command itself counts as one change.
    if (await countChanges(tx) - before > 1) return false
  }
  return true
}
