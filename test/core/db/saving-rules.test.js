/* eslint-env jest */
import { checklistActions } from '@core/checklists'
import { readItem } from '@core/db/item-reads'
import { draftActions } from '@core/drafts'
import { itemActions, itemList } from '@core/items'
import { kinds } from '@core/kinds'
import { searchActions } from '@core/search'

import { addFile, addSample } from '../storage/sample'
import { createClock, startApp } from '../support'

const HOUR = 60 * 60 * 1000

let app, clock, ids

beforeEach(async () => {
  clock = createClock(new Date(2027, 2, 14, 10, 42))
  app = await startApp(() => ({ clock }))
  ids = await addSample(app)
  clock.time += HOUR
})

afterEach(() => jest.useRealTimers())

const read = id => app.db.read(readItem, id)
const changedNow = async () => (await app.sql(
  `SELECT title AS name FROM item WHERE updatedAt = ? UNION ALL SELECT name FROM folder WHERE updatedAt = ?
   UNION ALL SELECT kind FROM activityEvent WHERE at = ?`,
  Array(3).fill(clock.time)
)).map(row => row.name)

test('reading an item of any type changes nothing', async () => {
  const changes = () => app.sql('SELECT total_changes() AS count')
  const before = await changes()
  for (const type of Object.keys(kinds)) {
    await app.run(itemActions.browse(ids.folderId))
    for (const step of ['open', 'leave', 'close']) await app.run(draftActions[step](ids[type]))
  }
  expect(await changes()).toEqual(before)
})

test('a tick is an edit, and is saved at once', async () => {
  jest.useFakeTimers()
  await app.run(draftActions.open(ids.checklist))
  await app.run(checklistActions.edit({ id: ids.checklist, name: 'toggle', entryId: 'entry-stain' }))
  await jest.advanceTimersByTimeAsync(0)
  expect((await read(ids.checklist)).checklist.map(entry => entry.done)).toEqual([false, true])
  expect(await changedNow()).toEqual(['Kit', 'Biology', 'edited'])
})

test('an item of any type takes tags, which is an edit', async () => {
  for (const type of Object.keys(kinds)) {
    clock.time += HOUR
    await app.editItem(ids[type], { tags: ['new'] })
    const { title, tags } = await read(ids[type])
    expect([tags, await changedNow()]).toEqual([['new'], [title, 'Biology', 'edited']])
  }
})

test('an edit lifts an item to the top of the unpinned ones, and a caption is found by search', async () => {
  await app.editItem(ids.photo, { body: 'Onion skin' })
  await app.run(itemActions.browse(ids.folderId))
  expect(app.select(itemList.getPages).rows.map(row => row.title).toArray()).toEqual(['Cells', 'Leaf', 'Paper', 'Lecture', 'Kit', 'Atlas'])
  expect(await app.run(searchActions.find('onion'))).toMatchObject([{ id: ids.photo }])
})

test('adding, moving and deleting an item each date the folders concerned', async () => {
  const id = await app.addItem({ folderId: ids.folderId, title: 'New' })
  expect(await changedNow()).toEqual(['New', 'Biology', 'created'])
  clock.time += HOUR
  await app.run(itemActions.move({ id, folder: { id: ids.otherFolderId, name: 'Week 2' } }))
  expect(await changedNow()).toEqual(['New', 'Biology', 'Week 2', 'edited'])
  clock.time += HOUR
  await app.run(itemActions.remove(id))
  expect(await changedNow()).toEqual(['Week 2', 'deleted'])
})

test('unpinning, in the list or in the editor, is no edit', async () => {
  await app.editItem(ids.link, { pinned: true })
  await app.editItem(ids.link, { pinned: false })
  await app.run(itemActions.pin({ id: ids.note, pinned: false }))
  expect(await app.sql('SELECT DISTINCT pinned, pinnedAt FROM item')).toEqual([{ pinned: 0, pinnedAt: null }])
  expect(await changedNow()).toEqual([])
})

test('a blank title becomes the type and the time of creation, and stays so through an edit', async () => {
  for (const type of Object.keys(kinds)) await app.editItem(ids[type], { title: '' })
  expect((await app.sql('SELECT title FROM item ORDER BY num')).map(row => row.title)).toEqual([
    'Note 14 Mar 10:42', 'example.org', 'Checklist 14 Mar 10:42', 'Photo 14 Mar 10:42', 'Voice note 14 Mar 10:42', 'PDF 14 Mar 10:42'
  ])
})

test('a file is stored under a relative path with its size, and stays there through a move', async () => {
  const id = await addFile(app, 'jpg', '12345', { folderId: ids.folderId, type: 'photo' })
  await app.run(itemActions.move({ id, folder: { id: ids.otherFolderId, name: 'Week 2' } }))
  expect(await read(id)).toMatchObject({ folderId: ids.otherFolderId, filePath: `media/${id}.jpg`, fileSize: 5 })
  expect(await app.services.files.size(`media/${id}.jpg`)).toBe(5)
})

describe('a deleted item’s file', () => {
  let filePath
  const isThere = async () => (await app.services.files.size(filePath)) !== null

  beforeEach(async () => {
    ({ filePath } = await read(ids.photo))
    jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] })
    await app.run(itemActions.remove(ids.photo))
  })

  test('stays for the 6 s that Undo is offered, and then goes', async () => {
    const remove = jest.spyOn(app.services.files, 'remove')
    await jest.advanceTimersByTimeAsync(5999)
    expect([await isThere(), remove.mock.calls]).toEqual([true, []])
    await jest.advanceTimersByTimeAsync(1)
    await app.sql('SELECT 1')
    expect(remove.mock.calls).toEqual([[filePath]])
    await remove.mock.results[0].value
    expect(await isThere()).toBe(false)
  })

  test('goes at the next launch when the app ends during the offer', async () => {
    app = await app.restart()
    expect(await isThere()).toBe(false)
  })
})
