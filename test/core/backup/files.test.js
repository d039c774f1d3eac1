/* eslint-env jest */
// Zips as desktops remake them, and files that must be refused.
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js'
import fs from 'fs'
import path from 'path'

import { describeLibrary, restore } from '../../services/backup-library'
import { startApp } from '../support'
import { editItemOf, editJson, FIXTURE, refusalOf, rezip, writeTemp } from './support'

const MANIFEST = 'organizer-backup.json'
const ITEMS = 'items/0001.json'
const original = fs.readFileSync(FIXTURE)

// The system's zip cannot write these names. rename(name) gives an entry's names in the new zip.
async function repack (rename, zip = FIXTURE) {
  const writer = new ZipWriter(new Uint8ArrayWriter(), { useWebWorkers: false })
  for (const entry of await new ZipReader(new Uint8ArrayReader(new Uint8Array(fs.readFileSync(zip)))).getEntries()) {
    if (entry.directory) continue
    const bytes = await entry.getData(new Uint8ArrayWriter(), { useWebWorkers: false })
    for (const name of [rename(entry.filename)].flat()) await writer.add(name, new Uint8ArrayReader(bytes))
  }
  return writeTemp(await writer.close())
}

const rewrite = (name, change) => root => fs.writeFileSync(path.join(root, name), change(fs.readFileSync(path.join(root, name), 'utf8')))

async function libraryFrom (zip) {
  const app = await startApp()
  expect((await restore(app, zip)).error).toBeUndefined()
  return describeLibrary(app)
}

test.each(Object.entries({
  'with deflate': () => rezip(FIXTURE),
  'in nested folders': () => rezip(FIXTURE, undefined, { folder: 'Sauvegarde été 2/Organizer backup' }),
  'as zip64': () => rezip(FIXTURE, undefined, { flags: ['-fz'] }),
  'by Finder': () => repack(name => [`Backup/${name}`, `__MACOSX/Backup/${name.replace(/[^/]+$/, '._$&')}`, ...name === MANIFEST ? ['Backup/.DS_Store'] : []]),
  'with backslashes': () => repack(name => `Backup/${name}`.replace(/\//g, '\\')),
  'with names that start with ./': () => repack(name => `./${name}`),
  'after Notepad added byte order marks and CRLF': () => rezip(FIXTURE, root => {
    for (const name of [MANIFEST, ITEMS]) rewrite(name, text => `\ufeff${text.replace(/\n/g, '\r\n')}`)(root)
  }),
  'with fields that this version does not know': () => rezip(FIXTURE, editItemOf('note', item => Object.assign(item, { mood: 'calm', filePath: 'library.sqlite', num: 1 })))
}))('a backup zipped again %s restores the same library', async (_, make) => {
  const library = await libraryFrom(await make())
  expect(library.item).toHaveLength(6)
  expect(library).toEqual(await libraryFrom(FIXTURE))
})

test('names inside a backup are never used as paths', async () => {
  const name = '../../outside.html'
  const edited = rezip(FIXTURE, editItemOf('pdf', item => Object.assign(item, { file: name })))
  const app = await startApp()
  expect((await restore(app, await repack(old => old.endsWith('.pdf') ? name : old, edited))).ok).toBe(true)
  const written = fs.readdirSync(app.directory, { recursive: true }).filter(file => /outside|\.(pdf|png|m4a)$/.test(file))
  expect(written).toEqual(Array(3).fill(expect.stringMatching(/^documents\/media\/[\da-f-]{36}\.(pdf|png|m4a)$/)))
  for (const file of written) expect(original.includes(path.basename(file))).toBe(false)
})

const flipped = offset => writeTemp(original.map((byte, index) => index === offset ? ~byte : byte))
const withItem = (type, fields) => () => rezip(FIXTURE, editItemOf(type, item => Object.assign(item, fields)))
const withFolder = fields => () => rezip(FIXTURE, editJson('folders/0001.json', ({ folders }) => Object.assign(folders[0], fields)))
const withManifest = fields => () => rezip(FIXTURE, editJson(MANIFEST, json => Object.assign(json, fields)))
const without = ending => () => repack(name => name.endsWith(ending) ? [] : name)

test('a name, tag or address that could not be typed today does not stop a restore', async () => {
  const url = 'https://www,example.org/a,'
  const zip = rezip(withItem('link', { url, tags: ['\ufffc'] })(), editJson('folders/0001.json', ({ folders }) => { folders[0].name = '\u200d' }))
  const library = await libraryFrom(zip)
  expect(library.item).toContainEqual(expect.objectContaining({ url }))
  expect([...library.folder, ...library.tag].map(row => row.name)).toEqual(expect.arrayContaining(['Untitled', '\ufffc']))
})

test.each([
  ['an empty file', () => writeTemp(''), 'not a backup'],
  ['a PDF', () => writeTemp('%PDF-1.7 '.repeat(50)), 'not a backup'],
  ['another zip', without(MANIFEST), 'not a backup'],
  ['another app’s manifest', withManifest({ app: 'other' }), 'not a backup'],
  ['a newer format', withManifest({ format: 2, parts: 'unknown' }), 'Update the app'],
  ['no format', withManifest({ format: null }), 'no known format'],
  ['two backups in one zip', () => repack(name => [`a/${name}`, `b/${name}`]), 'several backups'],
  ['a password', () => rezip(FIXTURE, undefined, { flags: ['-P', 'word'] }), 'has a password'],
  ['bzip2', () => rezip(FIXTURE, undefined, { flags: ['-Z', 'bzip2'] }), 'unusual compression'],
  ['a lost part', without(ITEMS), 'incomplete: items/0001.json is missing'],
  ['a lost photo', without('.png'), /incomplete: media\/.*png is missing/],
  ['a wrong byte in the text', () => flipped(original.indexOf('Mitochondria')), 'damaged in items/0001.json'],
  ['a wrong byte in the last file', () => flipped(original.indexOf('.pdf') + 200), /damaged in media\/.*pdf/],
  ['half a part', () => rezip(FIXTURE, rewrite(ITEMS, text => text.slice(0, 900))), 'not JSON'],
  ['a part in UTF-16', () => rezip(FIXTURE, rewrite(ITEMS, text => Buffer.from(`\ufeff${text}`, 'utf16le'))), 'not JSON in UTF-8'],
  ['a part that is null', () => rezip(FIXTURE, rewrite(ITEMS, () => 'null')), '“items” is missing'],
  ['a huge part', () => rezip(FIXTURE, root => fs.truncateSync(path.join(root, ITEMS), 80e6 + 1), { flags: ['-1'] }), 'too large to restore: items/0001.json is over 80 MB'],
  ['an item twice', () => rezip(FIXTURE, editJson(ITEMS, ({ items }) => items.push(items[0]))), 'used twice'],
  ['a file of another size', withItem('pdf', { fileSize: 1 }), 'Its size has changed'],
  ['an unknown folder', withItem('note', { folderId: 'nowhere' }), 'a folder that the backup lacks'],
  ['an unknown type', withItem('note', { type: 'toString' }), '“type”'],
  ['a path for an id', withItem('note', { id: '../x' }), '“id”'],
  ['a reserved word for an id', withItem('checklist', { id: 'constructor' }), '“id”'],
  ['a long title', withItem('note', { title: 'x'.repeat(121) }), 'A title can have 120 characters'],
  ['a body that is a number', withItem('note', { body: 5 }), '“body”'],
  ['a script for a link', withItem('link', { url: 'javascript:alert(1)' }), 'Only http and https'],
  ['a link on a note', withItem('note', { url: 'https://example.org' }), 'its type cannot hold'],
  ['a date past the calendar', withItem('note', { updatedAt: 9e15 }), '“updatedAt”'],
  ['eleven tags', withItem('note', { tags: [...'abcdefghijk'] }), '“tags”'],
  ['a comma in a tag', withItem('note', { tags: ['a,b'] }), '“tags”'],
  ['a deep entry', withItem('checklist', { checklist: [{ id: 'a', text: '', done: false, depth: 2 }] }), '“depth”'],
  ['a blank folder name', withFolder({ name: ' ' }), 'Give the folder a name'],
  ['a style for a colour', withFolder({ color: 'red; display: none' }), '“color”'],
  ['an unknown event', () => rezip(FIXTURE, editJson('activity/0001.json', ({ events }) => { events[0].kind = 'x' })), '“kind”']
])('%s is refused, and the library is unchanged', async (_, make, message) => {
  expect(await refusalOf(await startApp(), await make())).toMatch(message)
})

test('a backup cut short anywhere is refused', async () => {
  const app = await startApp()
  for (const length of [2, 21, 600, 5000, original.length - 300, original.length - 22, original.length - 1]) {
    expect(await refusalOf(app, writeTemp(original.subarray(0, length)))).toMatch('cut short')
  }
})

test('a wrong byte anywhere is refused, or is harmless', async () => {
  const sound = await libraryFrom(FIXTURE)
  let app = await startApp()
  const empty = await describeLibrary(app)
  for (let offset = 0; offset < original.length; offset += 97) {
    const { ok, error } = await restore(app, flipped(offset))
    expect([error?.code, await describeLibrary(app)]).toEqual(ok ? [undefined, sound] : ['REFUSED', empty])
    if (ok) app = await startApp()
  }
})

test('an unknown preference is left out', async () => {
  const library = await libraryFrom(withManifest({ preferences: { sort: '1; DROP TABLE item', audioRoute: 'earpiece' } })())
  expect(library.preference).toEqual([{ key: 'audioRoute', value: 'earpiece' }])
})
