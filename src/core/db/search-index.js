import { kinds, shownTitle } from '@core/kinds'

import { readItemNumbers } from './item-reads'
import { IN_LIST, insertRows } from './sql'

export const prepareIndex = tx =>
  tx.run("CREATE VIRTUAL TABLE IF NOT EXISTS searchText USING fts5(title, content, tokenize = 'unicode61 remove_diacritics 2')")

// Called after the items' rows are written.
export async function addToIndex (tx, items) {
  const numbers = await readItemNumbers(tx, items.map(item => item.id))
  await insertRows(tx, 'searchText', items.map(item => ({
    rowid: numbers.get(item.id),
    title: shownTitle(item),
    content: [kinds[item.type].content(item), ...item.tags].join('\n')
  })))
}

// Called while the items' rows still hold what was indexed.
export const removeFromIndex = (tx, ids) =>
  tx.run(`DELETE FROM searchText WHERE rowid IN (SELECT num FROM item WHERE id ${IN_LIST})`, [JSON.stringify(ids)])
