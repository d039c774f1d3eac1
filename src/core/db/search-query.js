import { kinds } from '@core/kinds'
import { lengthProblem, limits } from '@core/rules/limits'
import { createHighlighter } from '@core/rules/search/highlights'
import { parseQuery, toMatchExpression } from '@core/rules/search/terms'
import { refusal } from '@core/utils/errors'

import { TITLE_RANK_STEP } from './search-index'
import { parseTagNames, TAG_NAMES } from './tags'

export const DESCRIBED_AT_ONCE = 20

// `ranked` yields item numbers in order. The rows cross to JS as one value, which is much quicker than one by one.
const resultsOf = ranked => `SELECT json_group_array(json_object('num', num, 'title', title)) AS rows FROM (${ranked}) CROSS JOIN item USING (num)`

// No title that is longer than the hundredth can be among the first hundred, so the scan stops there.
const BY_TITLE = resultsOf(`
  SELECT num FROM searchTitle CROSS JOIN item INDEXED BY itemRecency ON num = searchTitle.rowid % ${TITLE_RANK_STEP}
  WHERE searchTitle MATCH ? AND searchTitle.rowid <= coalesce(
    (SELECT rowid | ${TITLE_RANK_STEP - 1} FROM searchTitle WHERE searchTitle MATCH ? ORDER BY rowid LIMIT 1 OFFSET ${limits.searchResults - 1}),
    ${Number.MAX_SAFE_INTEGER})
  ORDER BY searchTitle.rowid / ${TITLE_RANK_STEP}, updatedAt DESC, num DESC LIMIT ${limits.searchResults}`)

const BY_TEXT = resultsOf(`
  SELECT num FROM searchText CROSS JOIN item INDEXED BY itemRecency ON num = searchText.rowid
  WHERE searchText MATCH ? AND +searchText.rowid NOT IN (SELECT value FROM json_each(?))
  ORDER BY bm25(searchText, 5, 1), updatedAt DESC, num DESC LIMIT CAST(? AS INTEGER)`)

const DETAILS = `
  SELECT item.id, folderId, item.type, name AS folderName, color, body, url, nullif(${TAG_NAMES}, '[]') AS tags, iif(entryCount, (
    SELECT json_group_array(json_object('id', id, 'text', text))
    FROM (SELECT id, text FROM checklistEntry WHERE itemId = item.id ORDER BY position)
  ), NULL) AS entries
  FROM json_each(?) wanted LEFT JOIN item ON num = wanted.value LEFT JOIN itemBody ON itemNum = num LEFT JOIN folder ON folder.id = folderId`

const numbersOf = results => JSON.stringify(results.map(result => result.num))
const readResults = async (tx, sql, params) => JSON.parse((await tx.get(sql, params)).rows)

function describe (result, { id, folderId, type, folderName, color, body, url, tags, entries }, { mark, locate, snippetAt }) {
  if (!id) return result
  const checklist = entries ? JSON.parse(entries) : []
  const content = kinds[type].content({ body, url, checklist })
  const passages = entries ? checklist : [{ text: content }]
  if (tags) passages.push({ text: parseTagNames(tags).map(name => `#${name}`).join(' ') })
  const found = locate(passages)
  return {
    num: result.num,
    title: result.title,
    id,
    folderId,
    type,
    folderName,
    color,
    titleParts: mark(result.title),
    snippet: found ? snippetAt(found.passage.text, found.range) : snippetAt(content),
    entryId: found?.passage.id ?? null
  }
}

async function describeAll (tx, terms, results) {
  if (!results.length) return []
  const rows = await tx.all(DETAILS, [numbersOf(results)])
  const highlighter = createHighlighter(terms)
  return results.map((result, index) => describe(result, rows[index], highlighter))
}

// A result starts as { num, title }. The rest needs the item's text, and so is added only for rows in view.
export const describeResults = (tx, query, results) => describeAll(tx, parseQuery(query), results)

// Items whose title has every word come first, the shortest title leading; then the rest, by BM25.
// Ties go to the item that was updated last.
export async function searchItems (tx, query) {
  const problem = lengthProblem('A search', query, limits.query)
  if (problem) throw refusal(problem)
  const terms = parseQuery(query)
  if (!terms.length) return []
  const match = toMatchExpression(terms)
  const results = await readResults(tx, BY_TITLE, [match, match])
  const room = limits.searchResults - results.length
  if (room) results.push(...await readResults(tx, BY_TEXT, [match, numbersOf(results), room]))
  return [...await describeAll(tx, terms, results.slice(0, DESCRIBED_AT_ONCE)), ...results.slice(DESCRIBED_AT_ONCE)]
}
