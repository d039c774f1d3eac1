/* eslint-env jest */
import fs from 'fs'

import { deleteFolder } from '@core/db/folders'
import { readItem } from '@core/db/item-reads'
import { isIndexSound } from '@core/db/search-index'
import { folderActions } from '@core/folders'
import { getNotice } from '@core/notices'
import { getPreferences, preferenceActions } from '@core/preferences'

import { addItem, backUp, describeLibrary, editItem, noise, restore } from '../../services/backup-library'
import { twoDevices } from './support'

let here, there, ids, zip
beforeEach(async () => { ({ here, there, ids, zip } = await twoDevices()) })

const itemHere = id => here.db.read(readItem, id)
const pathHere = async id => here.services.files.absolutePath((await itemHere(id)).filePath)

// Restores twice, since the second time must change nothing. Gives the first notice.
async function bringOver (file) {
  file ??= await backUp(there)
  expect((await restore(here, file)).error).toBeUndefined()
  expect(await here.db.write(isIndexSound)).toBe(true)
  expect(await here.sql('SELECT * FROM tag WHERE id NOT IN (SELECT tagId FROM itemTag)')).toEqual([])
  const { message } = here.select(getNotice)
  const state = async () => [await describeLibrary(here), await here.sql('SELECT * FROM item'), await here.services.files.list('media')]
  const before = await state()
  expect((await restore(here, file)).ok).toBe(true)
  expect(await state()).toEqual(before)
  expect(here.select(getNotice).message).toBe('Everything in this backup is already here')
  return message
}

test('newer versions replace older ones whole, and the replaced file goes', async () => {
  const { checklist } = await itemHere(ids.checklist)
  await editItem(there, ids.checklist, { checklist: [checklist[1], { ...checklist[0], done: false }] })
  await editItem(there, ids.note, { body: 'rewritten', tags: ['été', 'new'] })
  await editItem(there, ids.photo, { folderId: await there.addFolder('Moved'), tags: [] })
  await there.run(folderActions.save({ id: ids.folder, name: 'Renamed', color: '#2F5FD8' }))
  expect(await bringOver()).toBe('3 items updated')
  expect(await describeLibrary(here)).toEqual(await describeLibrary(there))
})

test('what is newer here, or only here, stays', async () => {
  await editItem(there, ids.note, { body: 'older edit' })
  await editItem(here, ids.note, { body: 'newer edit' })
  await here.run(folderActions.save({ id: ids.folder, name: 'Mine', color: '#2F5FD8' }))
  await addItem(here, { folderId: ids.folder, title: 'Only here', tags: ['exam'] })
  await here.run(preferenceActions.change({ sort: 'created' }))
  const before = await describeLibrary(here)
  await bringOver()
  expect(await describeLibrary(here)).toEqual(before)
  expect(here.select(getPreferences).sort).toBe('created')
})

test('an item that the backup lacks is not deleted, and one deleted here comes back', async () => {
  const before = await describeLibrary(here)
  await there.db.write(deleteFolder, ids.folder)
  await bringOver()
  expect((await describeLibrary(here)).item).toEqual(before.item)

  const removing = here.run(folderActions.remove(ids.folder))
  await here.answer('confirm')
  await removing
  expect(await bringOver(zip)).toBe('6 items added')
  expect(await describeLibrary(here)).toEqual({ ...before, activityEvent: expect.anything() })
})

test('a pin made here survives a newer version', async () => {
  await editItem(there, ids.link, { body: 'newer' })
  await editItem(here, ids.link, { pinned: true })
  await bringOver()
  expect(await itemHere(ids.link)).toMatchObject({ body: 'newer', pinned: true })
})

test('a tag of the same name made on both devices stays one tag', async () => {
  await editItem(here, ids.link, { tags: ['both'] })
  await editItem(there, ids.pdf, { tags: ['both'] })
  await bringOver()
  expect(await here.sql("SELECT count(*) AS uses FROM itemTag JOIN tag ON id = tagId WHERE name = 'both'")).toEqual([{ uses: 2 }])
})

test('an entry id that another list holds here harms neither list', async () => {
  const { checklist } = await itemHere(ids.checklist)
  await editItem(there, ids.checklist, { checklist: checklist.slice(1) })
  const other = await addItem(there, { folderId: ids.folder, type: 'checklist', checklist: [{ ...checklist[0], text: 'Moved' }] })
  await editItem(here, ids.checklist, { title: 'Newer here' })
  expect(await bringOver()).toBe('1 item added')
  expect((await itemHere(ids.checklist)).checklist).toEqual(checklist)
  expect((await itemHere(other)).checklist).toMatchObject([{ text: 'Moved', done: true }])
})

test('a file that is lost or cut short here is put back, under the newer text', async () => {
  await editItem(here, ids.voice, { title: 'Newer here' })
  const before = await describeLibrary(here)
  fs.rmSync(await pathHere(ids.voice))
  fs.truncateSync(await pathHere(ids.pdf), 10)
  expect(await bringOver(zip)).toBe('2 lost files put back')
  expect(await describeLibrary(here)).toEqual(before)
})

test('a newer version whose file was missing keeps the file that is here', async () => {
  await editItem(there, ids.voice, { title: 'Newer there' })
  await there.services.files.remove((await there.db.read(readItem, ids.voice)).filePath)
  expect(await bringOver()).toBe('1 item updated')
  expect((await itemHere(ids.voice)).title).toBe('Newer there')
  expect(fs.readFileSync(await pathHere(ids.voice))).toEqual(noise('voice', 900))
})
