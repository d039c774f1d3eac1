import { kinds } from '@core/kinds'
import { lengthProblem, limits } from '@core/rules/limits'
import { createHighlighter } from '@core/rules/search/highlights'
import { parseQuery, toMatchExpression } from '@core/rules/search/terms'
import { refusal } from '@core/utils/errors'

import { TITLE_RANK_STEP } from './search-index'
import { parseTagNames, TAG_NAMES } from './tags'

export const DESCRIBED_AT_ONCE = 20

// `ranked` yields item numbers in order. Only the rows that are shown are joined, and they cross to JS as one value.
const resultsOf = ranked => `
  SELECT json_group_array(json_array(num, item.id, folderId, type, title, name, color)) AS rows
  FROM (${ranked}) CROSS JOIN item USING (num) CROSS JOIN folder ON folder.id = folderId`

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

const CONTENTS = `
  SELECT body, url, ${TAG_NAMES} AS tags, iif(entryCount, (
    SELECT json_group_array(json_object('id', id, 'text', text))
    FROM (SELECT id, text FROM checklistEntry WHERE itemId = item.id ORDER BY position)
  ), '[]') AS checklist
  FROM json_each(?) wanted LEFT JOIN item ON num = wanted.value LEFT JOIN itemBody ON itemNum = num`

async function readResults (tx, sql, params) {
  return JSON.parse((await tx.get(sql, params)).rows)
    .map(([num, id, folderId, type, title, folderName, color]) => ({ num, id, folderId, type, title, folderName, color }))
}

function describe (result, row, { mark, locate, snippetAt }) {
  const item = { body: row.body ?? '', url: row.url, checklist: JSON.parse(row.checklist) }
  const content = kinds[result.type].content(item)
  const tags = parseTagNames(row.tags).map(name => `#${name}`).join(' ')
  const found = locate([...item.checklist.length ? item.checklist : [{ text: content }], { text: tags }])
  return {
    ...result,
    titleParts: mark(result.title),
    snippet: found ? snippetAt(found.passage.text, found.at) : snippetAt(content, 0),
    entryId: found?.passage.id ?? null
  }
}

async function describeAll (tx, terms, results) {
  if (!results.length) return []
  const rows = await tx.all(CONTENTS, [JSON.stringify(results.map(result => result.num))])
  const highlighter = createHighlighter(terms)
  return results.map((result, index) => describe(result, rows[index], highlighter))
}

// Adds titleParts, snippet and entryId, which need the items' text and so are made only for rows in view.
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
  if (room) results.push(...await readResults(tx, BY_TEXT, [match, JSON.stringify(results.map(result => result.num)), room]))
  return [...await describeAll(tx, terms, results.slice(0, DESCRIBED_AT_ONCE)), ...results.slice(DESCRIBED_AT_ONCE)]
}
