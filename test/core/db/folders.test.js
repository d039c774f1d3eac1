/* eslint-env jest */
import { folderActions, folderList } from '@core/folders'
import { getPreferences, preferenceActions } from '@core/preferences'
import { swatches } from '@core/rules/folders'
import { getSearch, searchActions } from '@core/search'

import { addFile } from '../storage/sample'
import { createClock, startApp } from '../support'

let app, clock

beforeEach(async () => {
  clock = createClock(1000)
  app = await startApp(() => ({ clock }))
})

async function names (sort) {
  await app.run(folderList.load({ sort }))
  return app.select(folderList.getPages).rows.map(folder => folder.name).toArray()
}

test('folders sort naturally by name, and newest first by date', async () => {
  const ids = []
  for (const name of ['week 10', '\u200e Week 2 ', 'E\u0301co', 'zoo', 'zoo']) {
    clock.time++
    ids.push(await app.addFolder(name))
  }
  clock.time++
  await app.addItem({ folderId: ids[1], title: 'a' })
  expect(await names('name')).toEqual(['Éco', 'Week 2', 'week 10', 'zoo', 'zoo'])
  expect(await names('created')).toEqual(['zoo', 'zoo', 'Éco', 'Week 2', 'week 10'])
  expect(await names('updated')).toEqual(['Week 2', 'zoo', 'zoo', 'Éco', 'week 10'])
})

test('there is no limit on folders, and each is listed once with its own colour', async () => {
  const colourOf = index => swatches[index % swatches.length].color
  for (let index = 0; index < 100; index++) await app.addFolder(`${index}`, colourOf(index))
  await names('name')
  while (app.select(folderList.getPages).hasMore) await app.run(folderList.loadMore())
  expect(app.select(folderList.getPages).rows.toJS())
    .toMatchObject(Array.from({ length: 100 }, (_, index) => ({ name: `${index}`, color: colourOf(index) })))
})

test('a blank or overlong name is not stored, and renaming keeps the date of creation', async () => {
  const id = await app.addFolder('Art')
  const rename = name => app.run(folderActions.save({ id, name, color: '#2F5FD8' }))
  clock.time = 2000
  await expect(rename(' ')).rejects.toThrow('Give the folder a name.')
  await expect(rename('x'.repeat(61))).rejects.toThrow('60 characters')
  await rename('Music')
  expect(await app.sql('SELECT name, color, createdAt, updatedAt FROM folder')).toEqual([{ name: 'Music', color: '#2F5FD8', createdAt: 1000, updatedAt: 2000 }])
})

test('the sort is remembered', async () => {
  await app.run(preferenceActions.change({ sort: 'name' }))
  expect((await app.restart()).select(getPreferences).sort).toBe('name')
})

test('a double tap on Save makes one folder', async () => {
  const save = () => app.dispatch(folderActions.save({ name: 'Art', color: '#D93A32' }))
  await Promise.all([save(), save()])
  expect(await names('name')).toEqual(['Art'])
})

test('deleting a folder asks with its count, removes all that it holds, and writes one event', async () => {
  const folderId = await app.addFolder('Biology')
  await app.addItem({ folderId: await app.addFolder('Art'), title: 'stays', tags: ['shared'] })
  await app.addItem({ folderId, type: 'checklist', tags: ['shared', 'own'], checklist: [{ id: 'a', text: 'pen', done: false, depth: 0 }] })
  await addFile(app, 'jpg', 'bytes', { folderId, type: 'photo' })

  const declined = app.run(folderActions.remove(folderId))
  expect((await app.answer('cancel')).message).toBe('It holds 2 items. This cannot be undone.')
  expect(await declined).toBe(false)
  expect(await app.services.files.list('media')).toHaveLength(1)

  await Promise.all([app.run(folderActions.remove(folderId)), app.answer('confirm')])
  expect(await app.services.files.list('media')).toEqual([])
  expect(await app.sql('SELECT title FROM item')).toEqual([{ title: 'stays' }])
  expect(await app.sql('SELECT name FROM tag')).toEqual([{ name: 'shared' }])
  expect(await app.sql('SELECT * FROM checklistEntry')).toEqual([])
  expect(await app.sql("SELECT itemId, folderId FROM activityEvent WHERE kind = 'deleted'")).toEqual([{ itemId: null, folderId }])
})

test('recent searches are the last ten, each once, and can be cleared', async () => {
  const recents = async () => {
    await app.run(searchActions.loadRecents())
    return app.select(getSearch).recents
  }
  for (const query of [...'abcdefghijk', ' D ', ' ']) await app.run(searchActions.remember(query))
  expect(await recents()).toEqual([...'Dkjihgfecb'])
  await app.run(searchActions.forgetRecents())
  expect(await recents()).toEqual([])
})
