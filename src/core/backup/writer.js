/* global TextEncoder */
import { forEachEventPage, forEachFolderPage, forEachItemPage, readLibraryTotals, readSearchRows, readTagRows } from '@core/db/backup-reads'
import { readPreferences } from '@core/db/preferences'
import { formatCount } from '@core/rules/wording'

import { APP, FORMAT, MANIFEST, mediaPath, PART, partName, README } from './layout'
import { itemRecord, portablePreferences } from './records'
import { requireSpace } from './refusals'
import { readingFile } from './streams'
import { createZip } from './zip'

// Runs as one job of the database's queue, so no save or deletion lands in the middle. Gives the library's totals.
export async function writeBackup (tx, { files, append, report }) {
  const totals = await readLibraryTotals(tx)
  await requireSpace(files, totals.fileBytes)
  const zip = createZip(append)
  const parts = { folders: 0, items: 0, activity: 0 }
  const done = { items: 0, bytes: 0 }
  let missingCount = 0

  // An item's text takes about as long as this many bytes of media.
  const weigh = (items, bytes) => 1 + items * 5000 + bytes
  const advance = () => report(
    Math.min(1, weigh(done.items, done.bytes) / weigh(totals.itemCount, totals.fileBytes)),
    `${formatCount(done.items)} of ${formatCount(totals.itemCount)}`
  )

  function addText (name, text) {
    advance()
    const bytes = new TextEncoder().encode(text)
    return zip.add(name, { size: bytes.length, read: (offset, length) => bytes.subarray(offset, offset + length) })
  }
  const addJson = (name, value) => addText(name, JSON.stringify(value, null, 2))
  const addPart = (section, content) => addJson(partName(section, ++parts[section]), content)

  // Gives the fields that tell where the item's file went.
  async function addMedia ({ id, type, filePath }) {
    if (await files.size(filePath) === null) {
      missingCount++
      return {}
    }
    const file = mediaPath(id, type, filePath)
    return readingFile(files, filePath, async ({ size, read }) => {
      await zip.add(file, {
        size,
        read (offset, length) {
          done.bytes += length
          advance()
          return read(offset, length)
        }
      })
      return { file, fileSize: size }
    })
  }

  await addText('README.txt', README)
  await forEachFolderPage(tx, PART.rows, folders => addPart('folders', { folders }))
  await forEachItemPage(tx, PART, async stored => {
    const items = []
    for (const item of stored) {
      items.push(itemRecord({ ...item, ...item.filePath && await addMedia(item) }))
      done.items++
    }
    await addPart('items', { items, tags: await readTagRows(tx, items.flatMap(item => item.tags)) })
  })
  await forEachEventPage(tx, PART.rows, events => addPart('activity', { events }))
  await addJson(MANIFEST, {
    app: APP,
    format: FORMAT,
    createdAt: tx.now,
    parts,
    preferences: portablePreferences(await readPreferences(tx)),
    recentSearches: await readSearchRows(tx)
  })
  await zip.finish()
  return { ...totals, missingCount, createdAt: tx.now }
}
