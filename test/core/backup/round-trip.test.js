/* eslint-env jest */
import { execFileSync } from 'child_process'
import fc from 'fast-check'
import fs from 'fs'

import { backupActions } from '@core/backup'
import { readItem } from '@core/db/item-reads'
import { insertItems } from '@core/db/item-writes'
import { draftActions } from '@core/drafts'
import { normalise } from '@core/kinds'
import { getNotice } from '@core/notices'
import { getPreferences } from '@core/preferences'
import { parseLink } from '@core/rules/links'
import { withTypedTags } from '@core/rules/tags'
import { storable } from '@core/rules/text'
import { searchActions } from '@core/search'

import { addItem, backUp, describeLibrary, fillLibrary, noise, restore } from '../../services/backup-library'
import { startApp } from '../support'
import { FIXTURE } from './support'

const unzip = (...args) => execFileSync('unzip', args, { encoding: 'utf8' })

async function expectRestoredEqual (old, zip) {
  const fresh = await startApp()
  const outcome = await restore(fresh, zip)
  expect(outcome.error).toBeUndefined()
  expect(await describeLibrary(fresh)).toEqual(await describeLibrary(old))
  return { fresh, ...outcome }
}

test('all six types restore under another root with equal rows and file hashes', async () => {
  const old = await startApp()
  await fillLibrary(old)
  const zip = await backUp(old)
  expect(unzip('-t', zip)).toMatch(/No errors detected/)
  expect(old.select(getNotice).message).toBe('Backed up 6 items')

  const { fresh, question } = await expectRestoredEqual(old, zip)
  expect(question.message).toContain('2 folders, 6 items and 3 files (602 KB)')
  expect(fresh.select(getNotice).message).toBe('6 items added')
  const { item, media, scratch } = await describeLibrary(fresh)
  expect([item.length, media.length, scratch.length]).toEqual([6, 3, 0])
  expect(fresh.select(getPreferences)).toMatchObject({ sort: 'name', lastBackupAt: '' })
  expect(await fresh.run(searchActions.find('goggles'))).toMatchObject([{ title: 'Lab' }])
})

test('a backup of format 1 restores', async () => {
  const app = await startApp()
  await restore(app, FIXTURE)
  const library = await describeLibrary(app)
  const [note, photo, voice, pdf, link, checklist] = await Promise.all(
    (await app.sql('SELECT id FROM item ORDER BY num')).map(({ id }) => app.db.read(readItem, id))
  )
  expect(library.folder).toMatchObject([{ name: 'Empty', itemCount: 0 }, { name: 'Biologie 生物 🧬', color: '#2E9E4F', itemCount: 6 }])
  expect(note).toMatchObject({ title: 'Cells', body: 'Mitochondria\n\n"a" < b \\ \u2028 😀', tags: ['exam', 'été'], pinned: true, createdAt: 1773484927000 })
  expect(photo).toMatchObject({ title: '', body: 'Slide 4', filePath: expect.stringMatching(/\.png$/) })
  expect([voice.durationMs, pdf.pageCount, link.url]).toEqual([10400, 3, 'https://example.org/größe?q=1'])
  expect(checklist.checklist).toMatchObject([{ text: 'Goggles', done: true }, { text: 'Spare pair', depth: 1 }, { text: '' }])
  for (const { type, filePath, fileSize } of [photo, voice, pdf]) {
    expect(fs.readFileSync(app.services.files.absolutePath(filePath))).toEqual(noise(type, fileSize))
  }
  expect(library.activityEvent).toHaveLength(6)
})

test('whatever the library can store comes back', async () => {
  const text = maxLength => fc.string({ unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...' \n#\0\ufeff\u200bİ"\\', '\ud83d')), maxLength })
  const fields = fc.oneof(
    fc.record({ body: text(60) }),
    fc.record({ type: fc.constant('link'), url: text(12).map(rest => `example.org/${rest}`).filter(url => parseLink(url).url) }),
    fc.record({ type: fc.constant('checklist'), checklist: fc.array(fc.record({ id: fc.uuid(), text: text(20).map(storable), done: fc.boolean(), depth: fc.nat(1) })) })
  )
  const common = fc.record({ title: text(30), pinned: fc.boolean(), tags: fc.array(text(8)).map(typed => withTypedTags([], typed.join()).tags) })
  const app = await startApp()
  const folderId = await app.addFolder('Any')
  for (const [own, shared] of fc.sample(fc.tuple(fields, common), { seed: 7, numRuns: 300, unbiased: true })) {
    await addItem(app, { folderId, ...own, ...shared })
  }
  await expectRestoredEqual(app, await backUp(app))
})

test('a large library is split into parts, by count and by length', async () => {
  const app = await startApp()
  const folderId = await app.addFolder('Large')
  const notes = [...Array(12).fill('long '.repeat(20000)), ...Array(1100).fill('short')]
  await app.db.write(tx => insertItems(tx, notes.map((body, index) =>
    normalise({ id: tx.newId(), folderId, type: 'note', body, tags: [`tag ${index % 7}`], createdAt: index, updatedAt: index }))))
  const zip = await backUp(app)
  const countIn = part => JSON.parse(execFileSync('unzip', ['-p', zip, part], { maxBuffer: 1e7 })).items.length
  expect(unzip('-Z1', zip, 'items/*').trim().split('\n').map(countIn)).toEqual([10, 490, 500, 112])
  await expectRestoredEqual(app, zip)
})

test('an empty library backs up and restores', async () => {
  const app = await startApp()
  await expectRestoredEqual(app, await backUp(app))
})

test('a missing file stops neither the backup nor its restore', async () => {
  const app = await startApp()
  const { photo } = await fillLibrary(app)
  await app.services.files.remove((await app.db.read(readItem, photo)).filePath)
  const zip = await backUp(app)
  expect(app.select(getNotice).message).toBe('Backed up 6 items, without 1 missing file')
  const fresh = await startApp()
  await restore(fresh, zip)
  const restored = await fresh.db.read(readItem, photo)
  expect(restored.body).toBe('Slide 4')
  expect(await fresh.services.files.locate(restored.filePath)).toBeNull()
})

test('a backup holds unsaved words, and no save that came after it began', async () => {
  let onRead = () => {}
  const app = await startApp(({ files }) => ({ files: { ...files, openReader: path => { onRead(); return files.openReader(path) } } }))
  const { folder, note } = await fillLibrary(app)
  await app.run(draftActions.open(note))
  app.dispatch(draftActions.changed({ id: note, patch: { body: 'just typed' } }))
  let lateSave
  onRead = () => { lateSave ??= addItem(app, { folderId: folder, title: 'Late' }) }
  const zip = await backUp(app)
  expect(await app.db.read(readItem, await lateSave)).toMatchObject({ title: 'Late' })
  const json = unzip('-p', zip, '*.json')
  expect(json).toContain('just typed')
  expect(json).not.toContain('Late')
  expect(JSON.parse(unzip('-p', zip, 'activity/*')).events).toHaveLength(6)
})

describe('the date of the last backup', () => {
  const dateOf = app => app.select(getPreferences).lastBackupAt

  test('is set once the file is saved, and lasts', async () => {
    const time = new Date(2026, 2, 14, 10, 42).getTime()
    const app = await startApp(() => ({ clock: { now: () => time } }))
    expect(await backUp(app)).toMatch(/Organizer backup 2026-03-14 10\.42\.zip$/)
    expect(dateOf(await app.restart())).toBe(String(time))
  })

  test('is not set when the owner cancels the save', async () => {
    const app = await startApp()
    app.services.documents.saveFolder = null
    expect(await app.run(backupActions.backUp())).toBe(false)
    expect([dateOf(app), app.select(getNotice).message]).toEqual(['', 'The backup was not saved'])
  })

  test('is not set, and nothing is saved, when the written file has a wrong byte', async () => {
    const spoil = bytes => bytes.length > 100000 ? bytes.map((byte, index) => index === 5000 ? ~byte : byte) : bytes
    const app = await startApp(({ files }) => ({
      files: { ...files, openWriter: path => files.openWriter(path).then(writer => ({ ...writer, append: bytes => writer.append(spoil(bytes)) })) }
    }))
    await fillLibrary(app)
    await expect(backUp(app)).rejects.toThrow(/failed its check.*media\//)
    expect([dateOf(app), app.services.documents.saved, await app.services.files.list('scratch')]).toEqual(['', [], []])
  })
})
