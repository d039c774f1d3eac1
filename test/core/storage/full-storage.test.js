/* eslint-env jest */
import { spawnSync } from 'child_process'

import { draftActions, getDraft } from '@core/drafts'
import { folderActions } from '@core/folders'
import { itemActions } from '@core/items'
import { getNotice, noticeActions } from '@core/notices'
import { searchActions } from '@core/search'
import { storageActions } from '@core/storage'

import { startApp, tempDirectory } from '../support'
import { answerAlways, assertSound } from './inspect'
import { addSample, longText, titlesIn } from './sample'

// Stops the database from growing, and saves into it until no more fits.
async function fillDatabase (app) {
  await app.sql('PRAGMA max_page_count = 1')
  while (await app.db.write(tx => tx.run('INSERT INTO filler VALUES (zeroblob(3000))')).catch(() => null));
}

async function startWithSample () {
  const app = await startApp()
  const ids = await addSample(app)
  await app.sql('CREATE TABLE filler (bytes)')
  return { app, ids }
}

test('a save that does not fit keeps its draft and the stored version, asks on leaving, and works at Retry', async () => {
  const { app, ids: { note: id } } = await startWithSample()
  await fillDatabase(app)
  const body = longText('cell')
  await app.run(draftActions.open(id))
  app.dispatch(draftActions.changed({ id, patch: { body } }))
  const [canLeave, question] = await Promise.all([app.run(draftActions.leave(id)), app.answer('stay')])
  expect([canLeave, question.message]).toEqual([false, 'Not saved: storage is full'])
  expect(app.select(getDraft, id).toJS()).toMatchObject({ item: { body }, failure: { code: 'STORAGE_FULL' } })
  expect(await app.run(searchActions.find('mitochondria'))).toHaveLength(1)

  await app.sql('PRAGMA max_page_count = 1000000')
  await app.run(draftActions.save(id))
  expect(await app.run(searchActions.find('cell2999'))).toHaveLength(1)
})

test('deleting works again and again in a database that cannot grow', async () => {
  const { app, ids } = await startWithSample()
  answerAlways(app, 'confirm')
  const notes = []
  for (let note = 0; note < 60; note++) notes.push(await app.addItem({ folderId: ids.folderId, body: longText(`n${note}w`, 150) }))
  for (const id of [...notes, ids.photo]) {
    await fillDatabase(app)
    await app.run(itemActions.remove(id))
  }
  app.dispatch(noticeActions.closed())
  await fillDatabase(app)
  await app.run(folderActions.remove(ids.folderId))
  await app.run(storageActions.cleanUp())
  expect(await titlesIn(app)).toEqual([])
  await assertSound(app)
})

test('a folder too large for the reserve is not deleted, and the notice says what to do', async () => {
  const { app, ids } = await startWithSample()
  for (const stem of 'abcdefgh') await app.addItem({ folderId: ids.folderId, body: longText(stem, 15000) })
  await fillDatabase(app)
  const titles = await titlesIn(app)
  await Promise.all([app.dispatch(folderActions.remove(ids.folderId)), app.answer('confirm')])
  expect(app.select(getNotice).message).toBe('Storage is too full to delete this folder at once. Delete some of its items first.')
  expect(await titlesIn(app)).toEqual(titles)
  await app.run(itemActions.remove(ids.note))
  await app.sql('PRAGMA max_page_count = 1000000')
  await assertSound(app)
})

test('launching a library that is up to date changes no row and no page', async () => {
  const first = await startApp()
  await addSample(first)
  const app = await first.restart()
  expect(await app.sql('SELECT total_changes() AS count')).toEqual([{ count: 0 }])
  expect(await app.services.files.size('library.sqlite-wal')).toBe(0)
})

// Linux lets a process mount a disk in memory that only it can see.
const onSmallDisk = (folder, ...command) => spawnSync(
  'unshare', ['-rm', 'sh', '-c', 'mount -t tmpfs -o size=16m small "$0" && exec "$@"', folder, ...command], { encoding: 'utf8' }
)
const testIfMountable = onSmallDisk(__dirname, 'true').status === 0 ? test : test.skip

testIfMountable('on a disk with no free byte, launching, searching, deleting and cleaning up work', () => {
  const folder = tempDirectory()
  const { stdout, stderr } = onSmallDisk(folder, process.execPath, require.resolve('./full-disk'), folder)
  expect(stderr + stdout).toBe('passed\n')
})
