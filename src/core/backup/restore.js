import compact from 'lodash/compact'
import sumBy from 'lodash/sumBy'
import { call, getContext, putResolve } from 'redux-saga/effects'

import { emptyLog } from '@core/db/database-file'
import { markLoose } from '@core/db/loose-files'
import { draftActions } from '@core/drafts'
import { removeLooseFiles } from '@core/media'
import { notify } from '@core/notices'
import { loadPreferences } from '@core/preferences'
import { confirm } from '@core/prompts'
import { formatFullMoment } from '@core/rules/dates'
import { formatSize, plural } from '@core/rules/wording'
import { newId, quietly, read, service, write } from '@core/utils'

import { inspectBackup, verifyMedia } from './inspect'
import { longWork } from './long-work'
import { mergeBackup, placeFiles, planFiles } from './merge'
import { stretch } from './meter'
import { openBackup } from './reader'
import { refusals, requireSpace } from './refusals'
import { dropScratch } from './streams'

const describeContents = ({ createdAt }, { folderCount, itemCount, fileItems }) =>
  `Made on ${formatFullMoment(createdAt)}, with ${plural(folderCount, 'folder')}, ${plural(itemCount, 'item')} and ` +
  `${plural(fileItems.length, 'file')}${fileItems.length ? ` (${formatSize(sumBy(fileItems, 'fileSize'))})` : ''}.\n\n` +
  'Restore adds what is missing, keeps the newer of two versions, and deletes nothing.'

const describeOutcome = ({ folders, added, updated, repaired }) => compact([
  added && `${plural(added, 'item')} added`,
  updated && `${plural(updated, 'item')} updated`,
  repaired && `${plural(repaired, 'lost file')} put back`,
  !added && !updated && folders && `${plural(folders, 'folder')} restored`
]).join(', ') || 'Everything in this backup is already here'

// The system's copy cannot be stopped, so after Cancel it runs on unseen and is then removed.
async function copyIn ({ files, documents, picked, path }, { report, cancelled }) {
  if (picked.size === 0) throw refusals.foreign()
  report(0, 'Fetching the file')
  await requireSpace(files, picked.size ?? 0)
  const copying = documents.copyIn(picked, path)
  await Promise.race([copying, cancelled]).catch(error => {
    copying.then(() => dropScratch(files, path), () => {})
    throw error
  })
}

// The restore has committed, so nothing here may report it as failed. The next launch makes up for a failure.
function * finishUp (loosePaths) {
  yield call(removeLooseFiles, loosePaths)
  yield quietly(call(loadPreferences))
  // The log has grown to the size of all that was restored.
  yield quietly(read(emptyLog))
}

function * applyBackup (backup, { fileItems }, { report }) {
  const files = yield getContext('files')
  yield putResolve(draftActions.saveAll())
  const plan = yield read(planFiles, fileItems, files)
  const paths = plan.map(file => file.path)
  yield call(requireSpace, files, sumBy(plan, 'fileSize'))
  const copyShare = plan.length ? 0.7 : 0
  let outcome
  try {
    yield service('db', 'write', markLoose, paths)
    yield call(placeFiles, backup, plan, { files, report: stretch(report, 0, copyShare) })
    outcome = yield write(mergeBackup, backup, plan, stretch(report, copyShare, 1))
  } catch (error) {
    yield call(removeLooseFiles, paths)
    throw error
  }
  yield call(finishUp, outcome.loosePaths)
  return outcome
}

// Picks a backup, checks it, asks and restores it. Gives whether it did. The saga `openLibrary`, if given, runs after the
// owner has confirmed and before the database is first used.
export function * restoreBackup ({ openLibrary } = {}) {
  const [files, documents] = [yield getContext('files'), yield getContext('documents')]
  const picked = yield service('documents', 'pick', 'zip')
  if (!picked) return false
  const path = `scratch/${yield newId()}.zip`
  let source = null
  try {
    const { backup, contents } = yield longWork({ title: 'Checking the backup' }, async progress => {
      await copyIn({ files, documents, picked, path }, progress)
      source = await files.openReader(path)
      const backup = await openBackup(source)
      const textShare = openLibrary ? 0.3 : 1
      const contents = await inspectBackup(backup, stretch(progress.report, 0, textShare))
      // Restoring checks both anyway, but by then `openLibrary` would have run for nothing.
      if (openLibrary) {
        await requireSpace(files, sumBy(contents.fileItems, 'fileSize'))
        await verifyMedia(backup, contents.fileItems, stretch(progress.report, textShare, 1))
      }
      return { backup, contents }
    })
    const message = describeContents(backup.manifest, contents)
    if (!(yield confirm({ title: 'Restore this backup?', message, verb: 'Restore' }))) return false
    if (openLibrary) yield call(openLibrary)
    const outcome = yield longWork({ title: 'Restoring' }, progress => applyBackup(backup, contents, progress))
    yield notify(describeOutcome(outcome))
    return true
  } finally {
    yield Promise.allSettled([source?.close(), documents.discard(picked)])
    yield call(dropScratch, files, path)
  }
}
