import { limits } from '@core/rules/limits'

import { insertRows } from './sql'

export const listRecentSearches = async tx =>
  (await tx.all('SELECT query FROM recentSearch ORDER BY rowid DESC')).map(row => row.query)

export async function rememberSearch (tx, query) {
  const others = (await listRecentSearches(tx)).filter(known => known.toLowerCase() !== query.toLowerCase())
  await tx.run(
    'DELETE FROM recentSearch WHERE query NOT IN (SELECT value FROM json_each(?))',
    [JSON.stringify(others.slice(0, limits.recentSearches - 1))]
  )
  await insertRows(tx, 'recentSearch', [{ query, at: tx.now }])
}

export const forgetSearches = tx => tx.run('DELETE FROM recentSearch')

export const forgetSearch = (tx, query) => tx.run('DELETE FROM recentSearch WHERE query = ?', [query])
