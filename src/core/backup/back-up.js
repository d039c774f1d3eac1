import { format } from 'date-fns/format'
import { call, getContext, putResolve } from 'redux-saga/effects'

import { draftActions } from '@core/drafts'
import { notify } from '@core/notices'
import { preferenceActions } from '@core/preferences'
import { plural } from '@core/rules/wording'
import { AppError, errorCodes, newId, service } from '@core/utils'

import { inspectBackup, verifyMedia } from './inspect'
import { longWork } from './long-work'
import { stretch } from './meter'
import { openBackup } from './reader'
import { dropScratch, readingFile, writingFile } from './streams'
import { writeBackup } from './writer'

const unverified = cause => new AppError(errorCodes.FAILED, `the new file failed its check. ${cause}`)

// Reads the file back as Restore would.
async function verify (source, written, report) {
  try {
    const backup = await openBackup(source)
    const { folderCount, itemCount, fileItems } = await inspectBackup(backup, stretch(report, 0, 0.2))
    if (folderCount !== written.folderCount || itemCount !== written.itemCount) throw unverified('It lacks some items.')
    await verifyMedia(backup, fileItems, stretch(report, 0.2, 1))
  } catch (error) {
    throw error.code === errorCodes.REFUSED ? unverified(error.message) : error
  }
}

async function makeFile ({ db, files, path }, { report }) {
  const written = await writingFile(files, path, append => db.read(writeBackup, { files, append, report: stretch(report, 0, 0.6) }))
  await readingFile(files, path, source => verify(source, written, stretch(report, 0.6, 1)))
  report(1)
  return written
}

export function * backUp () {
  const [db, files] = [yield getContext('db'), yield getContext('files')]
  const path = `scratch/${yield newId()}.zip`
  yield putResolve(draftActions.saveAll())
  let written
  try {
    written = yield longWork({ title: 'Backing up' }, progress => makeFile({ db, files, path }, progress))
    const name = `Organizer backup ${format(written.createdAt, 'yyyy-MM-dd HH.mm')}.zip`
    const isSaved = yield longWork({ title: 'Saving the backup', canCancel: false }, function * ({ report }) {
      report(1)
      return yield service('documents', 'save', path, name)
    })
    if (!isSaved) {
      yield notify('The backup was not saved')
      return false
    }
  } catch (error) {
    yield call(dropScratch, files, path)
    throw error
  }
  const { itemCount, missingCount, createdAt } = written
  yield putResolve(preferenceActions.change({ lastBackupAt: String(createdAt) }))
  yield notify(`Backed up ${plural(itemCount, 'item')}${missingCount ? `, without ${plural(missingCount, 'missing file')}` : ''}`)
  return true
}
