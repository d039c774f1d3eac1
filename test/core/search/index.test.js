/* eslint-env jest */
import fc from 'fast-check'

import { deleteFolder } from '@core/db/folders'
import { createItem, deleteItem, insertItems, patchItem, undoDeletion } from '@core/db/item-writes'
import { INDEX_TABLES, isIndexSound, rebuildIndex } from '@core/db/search-index'
import { purgeIndexStep } from '@core/db/search-purge'
import { searchItems } from '@core/db/search-query'
import { normalise } from '@core/kinds'

import { startApp } from '../support'

const WORDS = ['cell', 'célula', 'e-mail', '细胞', 'C++', 'exam']
const MARKER = 'ъзщq'

const answers = async app => Promise.all(WORDS.map(word => app.db.read(searchItems, word)))

test('after any run of edits, moves, tag changes and deletes, the index answers as a fresh rebuild does', async () => {
  const app = await startApp()
  const text = fc.array(fc.constantFrom(...WORDS), { maxLength: 4 }).map(words => words.join(' '))
  const step = fc.record({
    action: fc.constantFrom('create', 'create', 'title', 'body', 'tags', 'list', 'move', 'delete', 'undo', 'deleteFolder'),
    pick: fc.nat(),
    text
  })

  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async steps => {
    const folders = [await app.addFolder('a'), await app.addFolder('b')]
    for (const { action, pick, text } of steps) {
      const items = await app.sql('SELECT id FROM item ORDER BY num')
      const id = items[pick % items.length]?.id
      const folderId = folders[pick % 2]
      const patches = {
        title: { title: text },
        body: { type: 'note', body: text, checklist: [] },
        tags: { tags: [...new Set(text.toLowerCase().match(/\S+/g))].sort() },
        list: { type: 'checklist', body: '', checklist: text.split(' ').map((word, at) => ({ id: `${id}${at}`, text: word, done: false, depth: 0 })) },
        move: { folderId }
      }
      if (action === 'create' || !id) await app.db.write(tx => createItem(tx, { id: tx.newId(), folderId, type: 'note', body: text }))
      else if (patches[action]) await app.db.write(patchItem, id, patches[action])
      else if (action === 'delete') await app.db.write(deleteItem, id)
      else if (action === 'undo') await app.db.write(undoDeletion, await app.db.write(deleteItem, id))
      else folders[pick % 2] = await app.db.write(deleteFolder, folderId).then(() => app.addFolder('c'))
    }
    expect(await app.db.write(isIndexSound)).toBe(true)
    const before = await answers(app)
    await app.db.write(rebuildIndex)
    expect(await answers(app)).toEqual(before)
  }), { seed: 6, numRuns: 25 })
})

test('an index that differs from the items is noticed, and one of another version is rebuilt at launch', async () => {
  const app = await startApp()
  await app.addItem({ folderId: await app.addFolder('a'), body: 'cell' })
  await app.sql("UPDATE searchText SET content = 'other'")
  expect(await app.db.write(isIndexSound)).toBe(false)
  await app.sql('UPDATE searchVersion SET version = 0')
  expect(await (await app.restart()).db.read(searchItems, 'cell')).toHaveLength(1)
})

test('saving unchanged text leaves the index alone', async () => {
  const app = await startApp()
  const id = await app.addItem({ folderId: await app.addFolder('a'), title: 'Cell', body: 'wall' })
  const dump = () => app.sql('SELECT hex(block) FROM searchText_data UNION ALL SELECT hex(block) FROM searchTitle_data')
  const before = await dump()
  await app.editItem(id, { title: 'Cell ', body: 'wall', pinned: true, folderId: await app.addFolder('b') })
  expect(await dump()).toEqual(before)
})

describe('a purge', () => {
  let serial = 0
  const filler = () => Array.from({ length: 200 }, () => (++serial * 2654435761 % 2 ** 32).toString(36)).join(' ')

  const addNotes = (app, folderId, count, extra = '') => app.db.write(tx => insertItems(tx, Array.from({ length: count }, () =>
    normalise({ id: tx.newId(), folderId, type: 'note', title: `Note ${extra}`, body: `${filler()} ${extra}`, createdAt: 1, updatedAt: 1 }))))

  async function purge (app) {
    let steps = 1
    while (!await app.db.write(purgeIndexStep, { isFirst: steps === 1 })) steps++
    return steps
  }

  async function holdsMarker (app) {
    const pages = INDEX_TABLES.map(table => `SELECT block FROM ${table}_data UNION ALL SELECT term FROM ${table}_idx`).join(' UNION ALL ')
    return (await app.sql(`SELECT 1 FROM (${pages}) WHERE instr(CAST(block AS BLOB), CAST(? AS BLOB))`, [MARKER.slice(1)])).length > 0
  }

  test.each([[1, 1], [600, 1], [600, 600], [0, 600]])('leaves no trace in an index of %i notes after %i are deleted', async (kept, deleted) => {
    const app = await startApp()
    await addNotes(app, await app.addFolder('kept'), kept)
    for (let round = 0; round < 2; round++) {
      const folderId = await app.addFolder('deleted')
      await addNotes(app, folderId, deleted, MARKER)
      await purge(app)
      expect(await holdsMarker(app)).toBe(true)
      await app.db.write(deleteFolder, folderId)
      if (await purge(app) === 1) expect(kept).toBeLessThan(600)
      expect(await holdsMarker(app)).toBe(false)
    }
    expect(await app.db.write(isIndexSound)).toBe(true)
  })

  test('can be begun a thousand times without the index becoming unreadable', async () => {
    const app = await startApp()
    await addNotes(app, await app.addFolder('kept'), 300)
    await app.db.write(async tx => {
      for (let round = 0; round < 1100; round++) await purgeIndexStep(tx, { isFirst: true })
    })
    expect(await (await app.restart()).db.read(searchItems, 'note')).toHaveLength(100)
  })
})
