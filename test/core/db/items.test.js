/* eslint-env jest */
import { readItem } from '@core/db/item-reads'
import { getBrowsing, itemActions, itemList, pinnedList } from '@core/items'
import { getNotice, noticeActions } from '@core/notices'

import { createClock, startApp } from '../support'

const MINUTE = 60 * 1000

let app, clock, folderId

beforeEach(async () => {
  clock = createClock(new Date(2027, 2, 14, 10, 42))
  app = await startApp(() => ({ clock }))
  folderId = await app.addFolder('Biology')
})

const titles = list => app.select(list.getPages).rows.map(row => row.title).toArray()
const events = async () => (await app.sql('SELECT kind FROM activityEvent ORDER BY rowid')).map(row => row.kind)
const tagNames = async () => (await app.sql('SELECT name FROM tag ORDER BY name')).map(row => row.name)

async function add (fields) {
  clock.time += 1
  return app.addItem({ folderId, ...fields })
}

test('an item is whole after a restart', async () => {
  const checklist = [{ id: 'a', text: 'pen', done: true, depth: 0 }, { id: 'b', text: "'); DROP TABLE item; -- 🥛", done: false, depth: 1 }]
  const id = await add({ type: 'checklist', title: ' Kit ', tags: ['exam'], pinned: true, checklist })
  app = await app.restart()
  expect(await app.db.read(readItem, id)).toMatchObject({ title: 'Kit', tags: ['exam'], pinned: true, checklist })
})

test('text that SQLite cannot hold is mended, and nothing after it is lost', async () => {
  const id = await add({ body: 'a\0b \ud83d c' })
  expect((await app.db.read(readItem, id)).body).toBe('ab \ufffd c')
})

test('a blank title falls back to the type’s default, and a link’s follows its host', async () => {
  await add({ title: ' ', body: 'x' })
  const link = await add({ type: 'link', url: 'example.org:8080/a' })
  await app.run(itemActions.browse(folderId))
  expect(titles(itemList)).toEqual(['example.org', 'Note 14 Mar 10:42'])
  await app.editItem(link, { url: 'example.net' })
  await app.run(itemActions.browse(folderId))
  expect(titles(itemList)[0]).toBe('example.net')
})

test('pinned items come first, then the newest; the strip has the newest pin first', async () => {
  const [a, b] = [await add({ title: 'a' }), await add({ title: 'b' }), await add({ title: 'c' }), await add({ title: 'd' })]
  for (const id of [b, a]) {
    clock.time += 1
    await app.run(itemActions.pin({ id, pinned: true }))
  }
  await app.run(itemActions.browse(folderId))
  await app.run(pinnedList.load({}))
  expect(titles(itemList)).toEqual(['b', 'a', 'd', 'c'])
  expect(titles(pinnedList)).toEqual(['a', 'b'])
})

test('pinning changes nothing but the pin', async () => {
  const id = await add({ title: 'a' })
  const before = await app.db.read(readItem, id)
  clock.time += 5 * MINUTE
  await app.run(itemActions.pin({ id, pinned: true }))
  expect(await app.db.read(readItem, id)).toEqual({ ...before, pinned: true, pinnedAt: clock.time })
  expect(await events()).toEqual(['created'])
})

test('a long folder is read a page at a time, with no item missed or doubled', async () => {
  for (let index = 0; index < 70; index++) await app.addItem({ folderId, title: `${index}` })
  await app.run(itemActions.browse(folderId))
  expect(titles(itemList)).toHaveLength(30)
  await app.run(itemList.loadMore())
  await app.run(itemList.loadMore())
  await app.run(itemActions.browse(folderId))
  expect(titles(itemList)).toEqual(Array.from({ length: 70 }, (_, index) => `${69 - index}`))
  expect(app.select(itemList.getPages).hasMore).toBe(false)
})

test('several chips need every tag, and a chip whose tag vanishes is deselected', async () => {
  const both = await add({ title: 'both', tags: ['exam', 'lab'] })
  await add({ title: 'exam', tags: ['exam'] })
  await add({ title: 'elsewhere', tags: ['art'], folderId: await app.addFolder('Art') })
  await app.run(itemActions.browse(folderId))
  expect(app.select(getBrowsing).tags).toEqual(['exam', 'lab'])
  await app.run(itemActions.selectTags(['exam', 'lab']))
  expect(titles(itemList)).toEqual(['both'])

  await app.editItem(both, { tags: ['exam'] })
  await app.run(itemActions.browse(folderId))
  expect(app.select(getBrowsing).selectedTags).toEqual(['exam'])
  expect(await tagNames()).toEqual(['art', 'exam'])
})

test('suggestions put tags that start with the text first, and treat it as text', async () => {
  await add({ tags: ['biology', 'lab', 'log', 'logic', '100%'] })
  expect(await app.run(itemActions.suggestTags({ typed: '#LOG', except: ['log'] }))).toEqual(['logic', 'biology'])
  expect(await app.run(itemActions.suggestTags({ typed: '%', except: [] }))).toEqual(['100%'])
})

test('every save dates the item and its folder; edits within 60 s are one event, but not across midnight', async () => {
  const id = await add({ body: '0' })
  const editAt = async time => {
    clock.time = +time
    await app.editItem(id, { body: `${time}` })
  }
  await editAt(clock.time + MINUTE)
  expect(await events()).toEqual(['created'])
  await editAt(clock.time + MINUTE + 1)
  expect(await events()).toEqual(['created', 'edited'])
  await editAt(new Date(2027, 2, 14, 23, 59, 50))
  await editAt(new Date(2027, 2, 15, 0, 0, 10))
  expect(await events()).toEqual(['created', 'edited', 'edited', 'edited'])
  expect(await app.sql('SELECT updatedAt FROM item UNION SELECT updatedAt FROM folder')).toEqual([{ updatedAt: clock.time }])
})

test('moving keeps tags, pin and the created date, and recounts both folders', async () => {
  const id = await add({ title: 'a', tags: ['exam'], pinned: true })
  const before = await app.db.read(readItem, id)
  const target = await app.addFolder('Art')
  clock.time += MINUTE
  await app.run(itemActions.move({ id, folder: { id: target, name: 'Art' } }))
  expect(await app.db.read(readItem, id)).toEqual({ ...before, folderId: target, updatedAt: clock.time })
  await app.run(itemActions.browse(target))
  expect(app.select(getBrowsing).toJS()).toMatchObject({ folder: { itemCount: 1 }, tags: ['exam'] })
  await app.run(itemActions.browse(folderId))
  expect(app.select(getBrowsing).toJS()).toMatchObject({ folder: { itemCount: 0 }, tags: [] })
})

test('Undo brings a deleted item back as it was', async () => {
  const id = await add({ body: 'text', tags: ['exam'], pinned: true })
  const before = await app.db.read(readItem, id)
  await app.run(itemActions.remove(id))
  expect([await tagNames(), await events()]).toEqual([[], ['created', 'deleted']])
  expect(app.select(getNotice).toJS()).toMatchObject({ message: 'Note deleted', actionLabel: 'Undo' })

  const revision = app.getState().get('revision')
  app.dispatch(noticeActions.closed({ wasPressed: true }))
  await app.until(state => state.get('revision') > revision)
  expect(await app.db.read(readItem, id)).toEqual(before)
  expect(await events()).toEqual(['created'])
})
