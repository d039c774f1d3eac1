/* eslint-env jest */
import { draftActions, getDraft, getDraftItem, getDraftProblems, getSaveStatus } from '@core/drafts'
import { itemActions } from '@core/items'

import { startApp } from './support'

let app, folderId

beforeEach(async () => {
  app = await startApp()
  folderId = await app.addFolder('Biology')
})

afterEach(() => jest.useRealTimers())

const begin = (type = 'note', tags = []) => app.run(draftActions.begin({ folderId, type, tags }))
const type = (id, patch, isUrgent) => app.dispatch(draftActions.changed({ id, patch, isUrgent }))
const stored = () => app.sql('SELECT title, body FROM item JOIN itemBody ON itemNum = num')
const bodies = async () => (await stored()).map(row => row.body)

test('a draft is saved after 500 ms of quiet, and at least every 3 s while typing', async () => {
  jest.useFakeTimers()
  const id = await begin()
  type(id, { body: 'a' })
  await jest.advanceTimersByTimeAsync(499)
  expect(await bodies()).toEqual([])
  await jest.advanceTimersByTimeAsync(1)
  expect(await bodies()).toEqual(['a'])

  for (let key = 1; key <= 8; key++) {
    expect(await bodies()).toEqual(['a'])
    type(id, { body: `${key}` })
    await jest.advanceTimersByTimeAsync(400)
  }
  expect(await bodies()).toEqual(['8'])
})

test('an urgent change, Back and backgrounding each save at once', async () => {
  jest.useFakeTimers()
  const id = await begin()
  const ways = [() => type(id, { pinned: true }, true), () => app.run(draftActions.leave(id)), () => app.services.lifecycle.announce('background')]
  for (const [index, saveNow] of ways.entries()) {
    type(id, { body: `${index}` })
    expect(app.services.lifecycle.isWarningBeforeExit).toBe(true)
    saveNow()
    await jest.advanceTimersByTimeAsync(0)
    expect(await bodies()).toEqual([`${index}`])
    expect(app.services.lifecycle.isWarningBeforeExit).toBe(false)
  }
})

test('text typed while a save is under way is saved before the editor closes', async () => {
  const id = await begin()
  type(id, { body: 'a' })
  const leaving = app.run(draftActions.leave(id))
  type(id, { body: 'ab' })
  expect(await leaving).toBe(true)
  expect(await bodies()).toEqual(['ab'])
})

test('a change that is undone while it is being saved does not count as saved until the undoing is', async () => {
  const id = await app.addItem({ folderId, body: 'old' })
  await app.run(draftActions.open(id))
  type(id, { body: 'new' }, true)
  type(id, { body: 'old' }, true)
  expect(app.select(getSaveStatus, id)).toBe('saving')
  await app.until(state => getSaveStatus(state, id) === 'saved')
  expect(await bodies()).toEqual(['old'])
})

test('an untouched or emptied new item is discarded, with no event', async () => {
  const id = await begin('note', ['exam'])
  type(id, { title: ' ', body: '\n' })
  expect(await app.run(draftActions.leave(id))).toBe(true)
  await app.run(draftActions.close(id))
  expect(await app.sql('SELECT id FROM item UNION SELECT id FROM activityEvent UNION SELECT id FROM tag')).toEqual([])
  expect(app.select(getDraft, id)).toBeUndefined()
})

test('a field past its limit stays on screen and keeps its stored value, while the rest is saved', async () => {
  const id = await app.addItem({ folderId, title: 'Cells', body: 'old' })
  await app.run(draftActions.open(id))
  type(id, { title: 'x'.repeat(121), body: 'new' })
  const staying = app.run(draftActions.leave(id))
  expect((await app.answer('stay')).message).toBe('A title can have 120 characters. This has 121.')
  expect(await staying).toBe(false)
  expect(await stored()).toEqual([{ title: 'Cells', body: 'new' }])
  expect(app.select(getDraftItem, id).title).toHaveLength(121)
  expect(app.select(getSaveStatus, id)).toBe('unsaved')

  expect((await Promise.all([app.run(draftActions.leave(id)), app.answer('discard')]))[0]).toBe(true)
  expect(await stored()).toEqual([{ title: 'Cells', body: 'new' }])
})

test('a link is not saved while it is typed, and a bad address blocks Save', async () => {
  jest.useFakeTimers()
  const id = await begin('link')
  type(id, { url: 'example.or', body: 'note' })
  await jest.advanceTimersByTimeAsync(5000)
  type(id, { url: 'example' })
  await expect(app.run(draftActions.save(id))).rejects.toThrow('not a web address')
  expect(await stored()).toEqual([])
  type(id, { url: 'example.org' })
  await app.run(draftActions.save(id))
  expect(await stored()).toEqual([{ title: 'example.org', body: 'note' }])
})

test.each([
  'https://www,example.org/a', 'https://example.org/cut…', 'https://example.org/a,', 'https://example.org/a)'
])('the stored address %s, which typing would refuse or trim, survives a pin, a move and an edit', async url => {
  const id = await app.addItem({ folderId, type: 'link', url: 'example.org' })
  await app.db.write(tx => tx.run('UPDATE item SET url = ?', [url]))
  const otherId = await app.addFolder('Physics')
  await app.run(itemActions.pin({ id, pinned: true }))
  await app.run(itemActions.move({ id, folder: { id: otherId, name: 'Physics' } }))
  await app.run(draftActions.open(id))
  type(id, { body: 'note' })
  expect(app.select(getDraftProblems, id)).toEqual({})
  await app.run(draftActions.save(id))
  expect(await app.sql('SELECT url, pinned, folderId, body FROM item JOIN itemBody ON itemNum = num'))
    .toEqual([{ url, pinned: 1, folderId: otherId, body: 'note' }])

  type(id, { url: 'https://www,example.net' })
  await expect(app.run(draftActions.save(id))).rejects.toThrow('not a web address')
})

test('an unsaved draft outlives its editor, and is what opens next', async () => {
  const id = await app.addItem({ folderId, body: 'old' })
  await app.run(draftActions.open(id))
  type(id, { body: 'x'.repeat(100001) })
  await app.run(draftActions.close(id))
  await app.run(draftActions.open(id))
  expect(app.select(getDraftItem, id).body).toHaveLength(100001)
})
