import compact from 'lodash/compact'
import sumBy from 'lodash/sumBy'

import { addEvents, addMissingSettings, isNewer, mergeFolders, readVersions, relinkFile, replaceItems } from '@core/db/backup-writes'
import { AppError, errorCodes } from '@core/utils'

import { hasFile, mediaPath } from './layout'
import { createMeter } from './meter'
import { writingFile } from './streams'

// The files to take from the backup, each with a new path: those of new and newer items, and those that the library has lost.
export async function planFiles (tx, fileItems, files) {
  const versions = await readVersions(tx, 'item', fileItems)
  const isLost = async (item, stored) =>
    stored.type === item.type && stored.fileSize === item.fileSize && await files.size(stored.filePath) !== stored.fileSize
  const plan = []
  for (const item of fileItems) {
    const stored = versions.get(item.id)
    if (isNewer(item, stored) || await isLost(item, stored)) plan.push({ ...item, path: mediaPath(tx.newId(), item.type, item.file) })
  }
  return plan
}

export async function placeFiles (backup, plan, { files, report }) {
  const paths = new Map(plan.map(({ file, path }) => [file, path]))
  const count = createMeter(report, 'Copied', sumBy(plan, 'fileSize'))
  await backup.forEachMedia([...paths.keys()], (name, copyTo) => writingFile(files, paths.get(name), append => copyTo(bytes => {
    count(bytes)
    return append(bytes)
  })))
}

// One transaction. Gives what changed, and the files that are now loose.
export async function mergeBackup (tx, backup, plan, report) {
  const placed = new Map(plan.map(({ id, path }) => [id, path]))
  const outcome = { folders: 0, added: 0, updated: 0, repaired: 0, loosePaths: [] }

  function filePathOf (item, stored) {
    if (!hasFile(item.type)) return null
    if (placed.has(item.id)) return placed.get(item.id)
    if (item.file !== null) throw new AppError(errorCodes.FAILED, 'the library changed meanwhile')
    // The file was already missing at the backup. A path that leads nowhere shows the placeholder.
    return stored?.type === item.type ? stored.filePath : mediaPath(tx.newId(), item.type)
  }

  await backup.forEachPart('folders', async ({ folders }) => { outcome.folders += await mergeFolders(tx, folders) })
  await backup.forEachPart('items', async ({ items, tags }, _, share) => {
    report(share, 'Adding the items')
    const versions = await readVersions(tx, 'item', items)
    const winners = []
    const freed = []
    for (const item of items) {
      const stored = versions.get(item.id)
      if (isNewer(item, stored)) {
        // Pinning does not change an item's date, so the older version may have the later pin.
        const pinnedAt = stored?.pinnedAt ?? item.pinnedAt
        const filePath = filePathOf(item, stored)
        winners.push({ ...item, filePath, pinnedAt, pinned: pinnedAt !== null })
        if (stored?.filePath !== filePath) freed.push(stored?.filePath)
        outcome[stored ? 'updated' : 'added']++
      } else if (placed.has(item.id)) {
        await relinkFile(tx, stored, placed.get(item.id))
        outcome.loosePaths.push(stored.filePath)
        outcome.repaired++
      }
    }
    await replaceItems(tx, { items: winners, tags, freedPaths: compact(freed) })
    outcome.loosePaths.push(...compact(freed))
  })
  await backup.forEachPart('activity', async ({ events }) => {
    report(1, 'Finishing')
    await addEvents(tx, events)
  })
  await addMissingSettings(tx, backup.manifest)
  report(1, 'Finishing')
  return outcome
}
