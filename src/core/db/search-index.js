import chunk from 'lodash/chunk'
import isEqual from 'lodash/isEqual'
import sortBy from 'lodash/sortBy'

import { kinds } from '@core/kinds'
import { FOLDING_VERSION } from '@core/rules/search/characters'
import { indexedText, tokenise } from '@core/rules/search/tokens'
import { storable } from '@core/rules/text'

import { readItems } from './item-reads'
import { IN_LIST, insertRows } from './sql'

// A title's rowid is its word count times this, plus the item's number. So the index itself yields the shortest
// titles first, and those are the ones that a query says most about.
export const TITLE_RANK_STEP = 2 ** 32
export const INDEX_TABLES = ['searchTitle', 'searchText']

const ITEMS_PER_BATCH = 200
const OPTIONS = "tokenize = \"ascii tokenchars '+#'\", prefix = '1 2 3'"

// The tables keep the folded text, so that removing a row never depends on folding it the same way again.
const SCHEMA = [
  `CREATE VIRTUAL TABLE searchTitle USING fts5(title, ${OPTIONS}, columnsize = 0)`,
  `CREATE VIRTUAL TABLE searchText USING fts5(title, content, titleKey UNINDEXED, ${OPTIONS})`,
  // With a higher usermerge, a purge can stall behind a few new segments.
  ...INDEX_TABLES.map(table => `INSERT INTO ${table} (${table}, rank) VALUES ('usermerge', 2)`),
  'CREATE TABLE searchVersion (version INTEGER NOT NULL)',
  `INSERT INTO searchVersion VALUES (${FOLDING_VERSION})`
]

async function toRows (tx, items) {
  // The stored title, since a default one depends on the time zone in which it was made.
  const stored = await tx.all(`SELECT id, num, title FROM item WHERE id ${IN_LIST} ORDER BY num`, [JSON.stringify(items.map(item => item.id))])
  const byId = new Map(items.map(item => [item.id, item]))
  return stored.map(({ id, num, title }) => {
    const item = byId.get(id)
    const titleTokens = tokenise(title)
    const content = storable([kinds[item.type].content(item), ...item.tags].join('\n'))
    return {
      rowid: num,
      title: indexedText(titleTokens),
      content: indexedText(tokenise(content)),
      titleKey: titleTokens.length * TITLE_RANK_STEP + num
    }
  })
}

// Called after the items' rows are written.
export async function addToIndex (tx, items) {
  const rows = await toRows(tx, items)
  await insertRows(tx, 'searchText', rows)
  // FTS5 starts a new segment whenever a rowid is lower than the last.
  await insertRows(tx, 'searchTitle', sortBy(rows, 'titleKey').map(({ titleKey, title }) => ({ rowid: titleKey, title })))
}

// Called while the items' rows still exist.
export async function removeFromIndex (tx, ids) {
  const ofItems = `rowid IN (SELECT num FROM item WHERE id ${IN_LIST})`
  await tx.run(`DELETE FROM searchTitle WHERE rowid IN (SELECT CAST(titleKey AS INTEGER) FROM searchText WHERE ${ofItems})`, [JSON.stringify(ids)])
  await tx.run(`DELETE FROM searchText WHERE ${ofItems}`, [JSON.stringify(ids)])
}

// The rows' ids, in groups small enough to read and index as whole items.
export const batchIds = rows => chunk(rows.map(row => row.id), ITEMS_PER_BATCH)

const listBatches = async tx => batchIds(await tx.all('SELECT id FROM item ORDER BY num'))

export async function rebuildIndex (tx) {
  for (const table of [...INDEX_TABLES, 'searchVersion']) await tx.run(`DROP TABLE IF EXISTS ${table}`)
  for (const statement of SCHEMA) await tx.run(statement)
  for (const ids of await listBatches(tx)) await addToIndex(tx, await readItems(tx, ids))
}

async function isIndexCurrent (tx) {
  if (!await tx.get("SELECT 1 FROM sqlite_master WHERE name = 'searchVersion'")) return false
  return (await tx.get('SELECT version FROM searchVersion'))?.version === FOLDING_VERSION
}

export async function prepareIndex (tx) {
  if (!await isIndexCurrent(tx)) await rebuildIndex(tx)
}

async function holdsItems (tx, ids) {
  const expected = await toRows(tx, await readItems(tx, ids))
  const stored = await tx.all(
    `SELECT rowid, title, content, titleKey FROM searchText
     WHERE rowid ${IN_LIST} AND title = (SELECT title FROM searchTitle WHERE rowid = CAST(titleKey AS INTEGER)) ORDER BY rowid`,
    [JSON.stringify(expected.map(row => row.rowid))]
  )
  return isEqual(stored.map(row => ({ ...row })), expected)
}

// Whether the index is what a rebuild would make.
export async function isIndexSound (tx) {
  for (const table of INDEX_TABLES) {
    try {
      await tx.run(`INSERT INTO ${table} (${table}) VALUES ('integrity-check')`)
    } catch (error) {
      if (/malformed|corrupt/i.test(error.message)) return false
      throw error
    }
    if (!(await tx.get(`SELECT (SELECT count(*) FROM ${table}_content) = (SELECT count(*) FROM item) AS isSame`)).isSame) return false
  }
  for (const ids of await listBatches(tx)) if (!await holdsItems(tx, ids)) return false
  return true
}
