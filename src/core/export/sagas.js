import compact from 'lodash/compact'
import { call, putResolve } from 'redux-saga/effects'

import { readFolder } from '@core/db/folders'
import { readItems } from '@core/db/item-reads'
import { measureFolderItems } from '@core/db/item-sizes'
import { draftActions } from '@core/drafts'
import { withProgress } from '@core/prompts'
import { linkHref } from '@core/rules/links'
import { formatCount } from '@core/rules/wording'
import { AppError, now, onEvery, onFirst, read, service } from '@core/utils'

import { exportActions } from './actions'
import { buildDocument } from './document'
import { exportName } from './file-name'
import { loadPicture } from './pictures'
import { checkItemCount, planExport } from './plan'

// Filling the batches takes this much of the bar, and finishing the rest.
const FILLING = 0.9

function * printBatches (printout, { batches, photoCount, ...about }, { report, cancelled }) {
  const { itemCount } = about.folder
  const unlessCancelled = work => Promise.race([work, cancelled])
  let done = 0
  for (const [index, ids] of batches.entries()) {
    const items = yield read(readItems, ids)
    for (const item of items) {
      report(FILLING * done / itemCount, `${formatCount(++done)} of ${formatCount(itemCount)}`)
      if (item.type === 'photo') item.picture = yield call(loadPicture, item.filePath, photoCount)
    }
    const html = buildDocument({ ...about, pageStyle: printout.pageStyle, hasCover: index === 0, items })
    yield unlessCancelled(printout.add({ html, addresses: compact(items.map(item => item.url)).map(linkHref) }))
  }
  report(FILLING, 'Finishing')
  yield unlessCancelled(printout.finish())
}

function * printFolder (folderId) {
  yield putResolve(draftActions.saveAll())
  const folder = yield read(readFolder, folderId)
  checkItemCount(folder.itemCount)
  return yield withProgress({ title: 'Exporting PDF' }, function * (progress) {
    const plan = planExport(yield read(measureFolderItems, folderId))
    const time = yield now()
    const name = exportName(folder.name, time)
    const printout = yield service('printer', 'open', name)
    try {
      yield call(printBatches, printout, { ...plan, folder, name, now: time }, progress)
      return printout
    } catch (error) {
      yield call(printout.discard)
      throw error
    }
  })
}

// Only the printing is held to one at a time, so a share sheet that never answers does not block the next export.
function * exportFolder (folderId) {
  const { value: printout, error } = yield putResolve(exportActions.print(folderId))
  if (error) throw new AppError(error.code, error.message)
  yield call(printout.handOver)
}

export const exportSagas = [
  onEvery(exportActions.exportFolder, exportFolder, { lead: 'Not exported' }),
  onFirst(exportActions.print, printFolder, { isQuiet: true })
]
