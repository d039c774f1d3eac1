import { limits } from '@core/rules/limits'

export async function searchItems (tx, query) {
  const words = query.match(/[\p{L}\p{N}]+/gu)
  if (!words) return []
  const rows = await tx.all(
    `SELECT item.id, folderId, type, item.title, preview, folder.name AS folderName, color
     FROM searchText JOIN item ON num = searchText.rowid JOIN folder ON folder.id = folderId
     WHERE searchText MATCH ? ORDER BY bm25(searchText, 10, 1), item.updatedAt DESC LIMIT ?`,
    [words.map(word => `"${word}"*`).join(' '), limits.searchResults]
  )
  return rows.map(({ preview, ...row }) => ({
    ...row,
    titleParts: [{ text: row.title, isMatch: false }],
    snippet: [{ text: preview, isMatch: false }],
    entryId: null
  }))
}
