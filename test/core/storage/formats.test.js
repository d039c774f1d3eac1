/* eslint-env jest */
import fs from 'fs'
import { join } from 'path'

import { patchItem } from '@core/db/item-writes'
import { migrations } from '@core/db/migrations'
import { searchActions } from '@core/search'

import { createClock, startApp, tempDirectory } from '../support'
import { assertSound, digest, readAllItems } from './inspect'
import { addSample, entries } from './sample'

const WRITTEN_AT = Date.UTC(2026, 2, 14, 10, 42)

const fixtureOf = format => join(__dirname, 'formats', `${format}`)
const readSchema = app => app.sql('SELECT name, sql FROM sqlite_master ORDER BY name')

// WRITE_FIXTURE=1 has the app write the newest format's library.
beforeAll(async () => {
  if (!process.env.WRITE_FIXTURE) return
  const app = await startApp(() => ({ clock: createClock(WRITTEN_AT) }))
  await addSample(app)
  for (const statement of ['DELETE FROM sparePages', 'VACUUM']) await app.sql(statement)
  await app.db.close()
  await app.services.files.remove('reserve')
  fs.rmSync(fixtureOf(migrations.length), { recursive: true, force: true })
  fs.cpSync(join(app.directory, 'documents'), fixtureOf(migrations.length), { recursive: true })
})

test.each(migrations.map((_, index) => index + 1))('a library of format %i opens with all six types, and equals a new one in form', async format => {
  const directory = tempDirectory()
  fs.cpSync(fixtureOf(format), join(directory, 'documents'), { recursive: true })
  const app = await startApp(undefined, directory)
  expect(await readAllItems(app)).toMatchObject([
    { type: 'link', title: 'Atlas', url: 'https://example.org/atlas', body: 'chapter 3', folder: 'Biology' },
    { type: 'note', title: 'Cells', body: 'mitochondria', tags: ['exam'], pinned: true, createdAt: WRITTEN_AT },
    { type: 'checklist', title: 'Kit', checklist: entries('slides', 'stain'), tags: ['exam', 'lab'] },
    { type: 'photo', title: 'Leaf', file: digest('photo bytes') },
    { type: 'voice', title: 'Lecture', file: digest('voice bytes'), durationMs: 10000 },
    { type: 'pdf', title: 'Paper', file: digest('pdf bytes'), pageCount: 3 }
  ])
  expect(await app.run(searchActions.find('stai'))).toMatchObject([{ title: 'Kit' }])
  await assertSound(app)
  expect(await readSchema(app)).toEqual(await readSchema(await startApp()))
})

test('stored tags take the spelling that typing gives, and twins join, without an edit', async () => {
  const before = await startApp()
  const folderId = await before.addFolder('Home')
  for (const tags of [['mum’s', 'zoo'], ["mum's", 'mum’s'], ['"ｅｘａｍ"', '\ufffc']]) {
    await before.db.write(patchItem, await before.addItem({ folderId, body: 'text' }), { tags: tags.sort() })
  }
  const readHistory = app => Promise.all([app.sql('SELECT id, updatedAt FROM item'), app.sql('SELECT * FROM activityEvent')])
  const history = await readHistory(before)
  await before.db.close()

  const app = await startApp(undefined, before.directory)
  expect(await app.sql('SELECT num, name FROM item JOIN itemTag ON itemId = item.id JOIN tag ON tag.id = tagId ORDER BY num, name')).toEqual([
    { num: 1, name: "mum's" }, { num: 1, name: 'zoo' }, { num: 2, name: "mum's" }, { num: 3, name: 'exam' }, { num: 3, name: '\ufffc' }
  ])
  expect(await app.sql('SELECT name FROM tag')).toHaveLength(4)
  expect(await readHistory(app)).toEqual(history)
  await assertSound(app)
})
