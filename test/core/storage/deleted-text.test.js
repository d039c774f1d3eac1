/* eslint-env jest */
import fc from 'fast-check'
import fs from 'fs'
import { join } from 'path'

import { insertItems } from '@core/db/item-writes'
import { draftActions, getDrafts } from '@core/drafts'
import { exportActions } from '@core/export'
import { folderActions } from '@core/folders'
import { itemActions } from '@core/items'
import { normalise } from '@core/kinds'
import { getNotice, noticeActions } from '@core/notices'
import { preferenceActions } from '@core/preferences'
import { searchActions } from '@core/search'
import { startupActions } from '@core/startup'
import { storageActions } from '@core/storage'

import { startApp, tempDirectory, writeFile } from '../support'
import { answerAlways, assertSound, copyLibrary, filesUnder } from './inspect'
import { createSaboteur, FAULTS } from './saboteur'
import { addFile, addSample, entries, longText, SAMPLE_TITLES, titlesIn } from './sample'

const MARKER = 'zyxqwombat'
// The index stores only what a word does not share with the one before it.
const TAIL = MARKER.slice(3)

let app, ids, saboteur

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  saboteur = createSaboteur()
  app = await startApp(saboteur.extend)
  ids = await addSample(app)
  answerAlways(app, 'confirm')
})

afterEach(() => jest.useRealTimers())

const contentOf = (directory, path) => fs.readFileSync(join(directory, path), 'latin1')
const holders = (directory = app.directory) => filesUnder(directory).filter(path => (path + contentOf(directory, path)).includes(TAIL))

async function pass (ms) {
  await jest.advanceTimersByTimeAsync(ms)
  await saboteur.disarm()
}

const add = fields => app.addItem({ folderId: ids.folderId, ...fields })
const deleting = make => async () => {
  const id = await make()
  return () => app.run(itemActions.remove(id))
}
const editing = (type, before, after) => async () => {
  const id = await add({ type, title: 'Kept', ...before })
  return () => app.editItem(id, after)
}

// Each puts the marker somewhere, and gives the function that takes it away.
const WAYS = {
  'a deleted note': deleting(() => add({ title: MARKER, body: `${longText('word')} ${MARKER}`, tags: [MARKER] })),
  'a deleted photo': deleting(() => addFile(app, 'jpg', MARKER, { folderId: ids.folderId, type: 'photo', body: MARKER })),
  'an edited title': editing('note', { title: MARKER }, { title: 'Other' }),
  'an edited body': editing('note', { body: `first ${MARKER}` }, { body: 'first' }),
  'an edited address': editing('link', { url: `https://example.org/${MARKER}` }, { url: 'https://example.org/' }),
  'a removed tag': editing('note', { tags: [MARKER] }, { tags: [] }),
  'a removed entry': editing('checklist', { checklist: [...entries('milk'), { id: 'e', text: MARKER, done: false, depth: 0 }] }, { checklist: entries('milk') }),
  'an edited entry': editing('checklist', { checklist: [{ ...entries('milk')[0], text: MARKER }] }, { checklist: entries('milk') }),
  async 'a renamed folder' () {
    const id = await app.addFolder(MARKER)
    return () => app.run(folderActions.save({ id, name: 'Other', color: '#43A047' }))
  },
  async 'a deleted folder' () {
    const folderId = await app.addFolder(MARKER)
    await add({ folderId, body: MARKER })
    await addFile(app, 'pdf', MARKER, { folderId, type: 'pdf', pageCount: 1 })
    return () => app.run(folderActions.remove(folderId))
  },
  async 'cleared recent searches' () {
    await app.run(searchActions.remember(MARKER))
    return () => app.run(searchActions.forgetRecents())
  }
}

test.each(Object.keys(WAYS))('a word in %s is in no byte of storage after ten quiet seconds', async way => {
  const takeAway = await WAYS[way]()
  await pass(10000)
  await takeAway()
  expect(holders()).not.toEqual([])
  await pass(6000)
  await pass(4000)
  expect(holders()).toEqual([])
  await assertSound(app)
})

test('going to the background cleans up at once, and Undo still brings the item back', async () => {
  await app.run(itemActions.remove(await add({ title: 'Back', body: MARKER })))
  app.services.lifecycle.announce('background')
  await pass(0)
  expect(holders()).toEqual([])
  app.dispatch(noticeActions.closed({ wasPressed: true }))
  await pass(0)
  expect(await app.run(searchActions.find(MARKER))).toHaveLength(1)
})

test('a recent search and a cached export go with the word, and other searches stay', async () => {
  const id = await add({ body: MARKER })
  for (const query of [MARKER, 'mito']) await app.run(searchActions.remember(query))
  await writeFile(app.services.files, 'scratch/exports/1/Biology.pdf', MARKER)
  await app.run(itemActions.remove(id))
  await app.run(storageActions.cleanUp())
  expect(holders()).toEqual([])
  expect(await app.sql('SELECT query FROM recentSearch')).toEqual([{ query: 'mito' }])
})

test('an export made after the last change stays for the app that is reading it', async () => {
  await app.editItem(ids.note, { body: 'ribosome' })
  await app.dispatch(exportActions.exportFolder(ids.folderId))
  const path = await writeFile(app.services.files, 'scratch/exports/1/Biology.pdf', 'ribosome')
  await app.run(storageActions.cleanUp())
  expect(await app.services.files.size(path)).toBe(8)
  await app.editItem(ids.note, { body: 'nucleus' })
  await app.run(storageActions.cleanUp())
  expect(await app.services.files.size(path)).toBeNull()
})

test('a clean-up that stops at any call is finished after the next launch', async () => {
  for (let call = 0, victim = true; victim; call += 2) {
    await app.run(itemActions.remove(await addFile(app, 'jpg', MARKER, { folderId: ids.folderId, type: 'photo', body: MARKER })))
    saboteur.arm(FAULTS['an I/O error'], call)
    await app.dispatch(storageActions.cleanUp())
    victim = await saboteur.disarm()
    const copy = tempDirectory()
    copyLibrary(app.directory, copy)
    const relaunched = await startApp(undefined, copy)
    await relaunched.run(storageActions.cleanUp())
    expect(holders(copy)).toEqual([])
    await relaunched.db.close()
    fs.rmSync(copy, { recursive: true })
  }
})

test('no old version of any note survives thousands of edits that rearrange pages', async () => {
  const edits = fc.sample(fc.tuple(fc.nat(399), fc.nat(900)), { seed: 1, numRuns: 6000 })
  await app.db.write(async tx => {
    await insertItems(tx, Array.from({ length: 400 }, () =>
      normalise({ id: tx.newId(), folderId: ids.folderId, type: 'note', createdAt: 1, updatedAt: 1 })))
    for (const [version, [note, padding]] of edits.entries()) {
      await tx.run('UPDATE itemBody SET body = ? WHERE itemNum = ?', [`<<${version}>>${' '.repeat(padding)}`, 7 + note])
    }
  })
  await app.run(storageActions.cleanUp())
  const live = (await app.sql('SELECT body FROM itemBody WHERE itemNum >= 7')).map(row => row.body.trim()).filter(Boolean)
  const stored = filesUnder(app.directory).flatMap(path => contentOf(app.directory, path).match(/<<\d+>>/g) ?? [])
  expect(stored.sort()).toEqual(live.sort())
})

test('a save does not wait for the clean-up of a large index, which still takes the word out', async () => {
  for (let note = 0; note < 40; note++) await add({ body: longText(`n${note}w`, 5000) })
  await app.run(itemActions.remove(await add({ body: MARKER })))
  const finished = []
  await Promise.all([
    app.run(storageActions.cleanUp()).then(() => finished.push('clean-up')),
    add({ body: 'meanwhile' }).then(() => finished.push('save'))
  ])
  expect(finished).toEqual(['save', 'clean-up'])
  expect(holders()).toEqual([])
})

describe('Erase everything', () => {
  test('leaves nothing in storage or in memory, and Undo brings nothing back', async () => {
    await app.run(preferenceActions.change({ sort: 'name' }))
    await app.run(searchActions.remember(MARKER))
    for (const path of ['set-aside/1/library.sqlite', 'recordings/a.m4a', 'scratch/exports/1/a.pdf']) await writeFile(app.services.files, path, MARKER)
    await addFile(app, 'jpg', MARKER, { folderId: ids.folderId, type: 'photo', title: MARKER })
    await app.run(searchActions.find(MARKER))
    await app.run(draftActions.open(ids.note))
    app.dispatch(draftActions.changed({ id: ids.note, patch: { body: MARKER } }))
    await app.run(itemActions.remove(await add({ body: MARKER })))

    await app.run(startupActions.eraseEverything())
    expect(app.select(getNotice).message).toBe('Everything was erased')
    app.dispatch(noticeActions.closed({ wasPressed: true }))
    await pass(1000)
    expect(holders()).toEqual([])
    expect(JSON.stringify(app.getState())).not.toContain(MARKER)
    expect([app.select(getDrafts).size, app.services.lifecycle.isWarningBeforeExit]).toEqual([0, false])
    expect(await app.sql('SELECT id FROM folder UNION SELECT id FROM activityEvent UNION SELECT key FROM preference')).toEqual([])
    await addSample(app)
    await assertSound(app)
  })

  test('does nothing unless it is confirmed', async () => {
    app = await app.restart()
    await Promise.all([app.run(startupActions.eraseEverything()), app.answer('cancel')])
    expect(await titlesIn(app)).toEqual(SAMPLE_TITLES)
  })
})
