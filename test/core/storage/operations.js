// Every write that the owner can ask for. A row gets the app and the sample's ids, prepares, and gives the function
// that does the work. That function is also Retry, and throws when the app reports a failure.
import { backupActions } from '@core/backup'
import { captureActions, getPdfOnTrial } from '@core/capture'
import { draftActions } from '@core/drafts'
import { folderActions } from '@core/folders'
import { itemActions } from '@core/items'
import { getNotice, noticeActions } from '@core/notices'
import { preferenceActions } from '@core/preferences'
import { recorderActions } from '@core/recorder'
import { searchActions } from '@core/search'
import { startupActions } from '@core/startup'
import { storageActions } from '@core/storage'
import { getRevision } from '@core/utils'

import { writeFile } from '../support'
import { entries, longText } from './sample'

const running = makeAction => (app, ids) => () => app.run(makeAction(ids))

function typing (app, id, patch) {
  app.dispatch(draftActions.changed({ id, patch }))
  return () => app.run(draftActions.save(id))
}

const creating = (type, patch) => async (app, { folderId }) => typing(app, await app.run(draftActions.begin({ folderId, type })), patch)

const editing = (name, patch) => async (app, ids) => {
  await app.run(draftActions.open(ids[name]))
  return typing(app, ids[name], patch)
}

export const OPERATIONS = {
  'creating a folder': running(() => folderActions.save({ name: 'Physics', color: '#43A047' })),
  'renaming a folder': running(({ folderId }) => folderActions.save({ id: folderId, name: 'Botany', color: '#43A047' })),
  'deleting a folder': running(({ folderId }) => folderActions.remove(folderId)),
  'creating a note': creating('note', { title: 'Genes', body: longText('gene', 900), tags: ['exam', 'new'] }),
  'editing a note': editing('note', { body: longText('cell', 900), tags: ['other'] }),
  'editing a checklist': editing('checklist', { checklist: entries('stain', 'lens', 'gloves') }),
  'pinning an item': running(({ link }) => itemActions.pin({ id: link, pinned: true })),
  'moving an item': running(({ checklist, otherFolderId }) => itemActions.move({ id: checklist, folder: { id: otherFolderId } })),
  'changing a setting': running(() => preferenceActions.change({ sort: 'name' })),
  'remembering a search': running(() => searchActions.remember('mito')),

  'adding a photo': (app, { folderId }) => () => {
    app.services.photos.chosen = [Buffer.from('another photo')]
    return app.run(captureActions.addPhotos({ source: 'library', folderId }))
  },

  'saving a recording': (app, { folderId }) => async () => {
    const recording = app.run(recorderActions.record({ folderId, tags: ['exam'] }))
    app.dispatch(recorderActions.stop())
    if (!(await recording).id) throw new Error('Discarded')
  },

  async 'importing a PDF' (app, { folderId }) {
    const { files, documents } = app.services
    const source = files.absolutePath(await writeFile(files, 'Notes.pdf', 'another PDF'))
    app.subscribe(() => app.select(getPdfOnTrial) && setImmediate(() => app.select(getPdfOnTrial) && app.dispatch(captureActions.pdfJudged(2))))
    return () => {
      documents.chosen = [source]
      return app.run(captureActions.addPdf({ folderId }))
    }
  },

  'deleting an item': (app, { photo }) => async () => {
    await app.run(itemActions.remove(photo))
    app.dispatch(noticeActions.closed())
  },

  async 'undoing a deletion' (app, { photo }) {
    await app.run(itemActions.remove(photo))
    return async () => {
      const revision = app.select(getRevision)
      app.dispatch(noticeActions.closed({ wasPressed: true }))
      await app.until(state => getRevision(state) > revision || getNotice(state))
      if (app.select(getNotice)) throw new Error(app.select(getNotice).message)
    }
  },

  async 'cleaning up' (app, { note }) {
    await app.editItem(note, { body: 'ribosome' })
    return () => app.run(storageActions.cleanUp())
  },

  async 'restoring a backup' (app, { folderId }) {
    await app.run(backupActions.backUp())
    await app.run(folderActions.remove(folderId))
    return () => {
      app.services.documents.chosen = [...app.services.documents.saved]
      return app.run(backupActions.restore())
    }
  },

  'erasing everything': running(() => startupActions.eraseEverything())
}
