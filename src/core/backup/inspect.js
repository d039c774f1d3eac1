import pick from 'lodash/pick'
import sumBy from 'lodash/sumBy'

import { createMeter } from './meter'
import { refusals } from './refusals'

const DETAIL = 'Checking the text'

// Reads every part, and checks what one record cannot show alone. Gives the counts, and the items that have a file.
export async function inspectBackup (backup, report) {
  const [folderIds, itemIds, fileNames] = [new Set(), new Set(), new Set()]
  const fileItems = []

  function addOnce (known, key, part) {
    if (known.has(key)) throw refusals.damaged(part, 'An id or a file is used twice.')
    known.add(key)
  }

  function addFile (item, part) {
    const size = backup.sizeOf(item.file)
    if (size === undefined) throw refusals.incomplete(item.file)
    if (size !== item.fileSize) throw refusals.damaged(item.file, 'Its size has changed.')
    addOnce(fileNames, item.file, part)
    fileItems.push(pick(item, ['id', 'type', 'file', 'fileSize', 'updatedAt']))
  }

  await backup.forEachPart('folders', ({ folders }, part) => {
    report(0, DETAIL)
    for (const folder of folders) addOnce(folderIds, folder.id, part)
  })
  await backup.forEachPart('items', ({ items }, part, share) => {
    report(share, DETAIL)
    for (const item of items) {
      addOnce(itemIds, item.id, part)
      if (!folderIds.has(item.folderId)) throw refusals.damaged(part, 'An item is in a folder that the backup lacks.')
      if (item.file !== null) addFile(item, part)
    }
  })
  await backup.forEachPart('activity', () => report(1, DETAIL))
  return { folderCount: folderIds.size, itemCount: itemIds.size, fileItems }
}

export async function verifyMedia (backup, fileItems, report) {
  const count = createMeter(report, 'Checked', sumBy(fileItems, 'fileSize'))
  await backup.forEachMedia(fileItems.map(item => item.file), (_, copyTo) => copyTo(count))
}
