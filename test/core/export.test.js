/* eslint-env jest */
import fc from 'fast-check'

import { insertItems } from '@core/db/item-writes'
import { draftActions } from '@core/drafts'
import { exportActions } from '@core/export'
import { exportName } from '@core/export/file-name'
import { exportLimits, planExport } from '@core/export/plan'
import { normalise } from '@core/kinds'
import { getNotice } from '@core/notices'
import { getProgress, promptActions } from '@core/prompts'
import { html } from '@core/rules/html'

import { startApp, writeFile } from './support'

const SEEDED = { seed: 7 }

async function startWith (items, scaleForExport) {
  const printout = { pageStyle: '', add: jest.fn(), finish: jest.fn(), discard: jest.fn(), handOver: jest.fn() }
  const printer = { open: jest.fn(() => printout) }
  const app = await startApp(() => ({ printer, photos: { scaleForExport } }))
  const folderId = await app.addFolder('Biology')
  await app.db.write(tx => insertItems(tx, items.map(item => normalise({ id: tx.newId(), folderId, type: 'note', createdAt: 1, updatedAt: 1, ...item }))))
  return {
    app,
    folderId,
    printer,
    printout,
    exportFolder: () => app.dispatch(exportActions.exportFolder(folderId)),
    printed: () => printout.add.mock.calls.map(([batch]) => batch.html)
  }
}

const PHOTO = { type: 'photo', filePath: 'media/a.jpg' }
const longEntries = Array.from({ length: 1100 }, (_, index) => ({ id: `${index}`, text: 'x'.repeat(1980), done: false, depth: 0 }))

test.each([
  [Array(5001).fill({}), 'An export can have 5,000 items. This folder has 5,001. Move some to another folder.'],
  [Array(501).fill(PHOTO), 'An export can have 500 photos. This folder has 501. Move some to another folder.'],
  [Array(8).fill({ body: 'line\n'.repeat(18000) }), 'An export can have 3,000 pages of text. This folder has 3,378. Move some to another folder.'],
  [
    [{ type: 'checklist', title: 'Stock', checklist: longEntries }],
    'An export can have 500 pages from one item. “Stock” has 563. Split it or move it to another folder.'
  ]
])('a folder past limit %# is refused before anything is printed', async (items, message) => {
  const { app, printer, exportFolder } = await startWith(items)
  expect((await exportFolder()).error).toEqual({ code: 'REFUSED', message })
  expect(app.select(getNotice).message).toBe(message)
  expect(printer.open).not.toHaveBeenCalled()
})

test('a folder at the item limit is exported whole', async () => {
  const { exportFolder, printed } = await startWith(Array(exportLimits.items).fill({ body: 'Text' }))
  expect((await exportFolder()).ok).toBe(true)
  expect(printed().join('').match(/<h2/g)).toHaveLength(exportLimits.items)
})

test('words that were typed but not yet saved are exported', async () => {
  const { app, folderId, exportFolder, printed } = await startWith([])
  const id = await app.run(draftActions.begin({ folderId, type: 'note' }))
  app.dispatch(draftActions.changed({ id, patch: { body: 'Just typed' } }))
  await exportFolder()
  expect(printed()[0]).toContain('Just typed')
})

test('each item is printed with its dates, and a link with its note', async () => {
  const [createdAt, updatedAt] = [+new Date(2026, 2, 14, 10, 42), +new Date(2027, 0, 2, 9, 5)]
  const { exportFolder, printed } = await startWith([
    { title: 'Edited', createdAt, updatedAt },
    { type: 'link', url: 'example.org/a?b=1&c=2', body: 'To read', createdAt, updatedAt: createdAt }
  ])
  await exportFolder()
  expect(printed()[0].split('<body')[1].match(/(?<=>)[^<\n]+/g).slice(3)).toEqual([
    'Note', ' · Created 14 Mar 2026 10:42 · Updated 2 Jan 2027 09:05', 'Edited',
    'Link', ' · Created 14 Mar 2026 10:42', 'example.org', 'https://example.org/a?b=1&amp;c=2', 'To read'
  ])
})

test('photos that compress badly are scaled down until all fit in memory', async () => {
  const { exportFolder, printed } = await startWith(Array(100).fill(PHOTO), (_, maxPixels) => {
    const side = Math.floor(Math.sqrt(maxPixels))
    return { dataUri: 'A'.repeat(side * side), width: side, height: side }
  })
  await exportFolder()
  const length = printed().reduce((sum, batch) => sum + batch.length, 0)
  expect(length).toBeGreaterThan(50e6)
  expect(length).toBeLessThan(80e6)
})

test('a sound photo that cannot be scaled fails the export, and is not left out', async () => {
  const { app, printout, exportFolder } = await startWith([PHOTO], () => { throw new Error('ENOSPC') })
  await writeFile(app.services.files, PHOTO.filePath, 'bytes')
  await exportFolder()
  expect(app.select(getNotice).message).toBe('Not exported: storage is full')
  expect(printout.discard).toHaveBeenCalled()
  expect(printout.handOver).not.toHaveBeenCalled()
})

test('progress counts the items, and Cancel stops before the next photo', async () => {
  const scale = jest.fn(async () => {
    if (scale.mock.calls.length === 2) {
      await app.until(state => getProgress(state).detail === '2 of 4')
      app.dispatch(promptActions.progressCancelled())
    }
    return { dataUri: '', width: 1, height: 1 }
  })
  const { app, printout, exportFolder } = await startWith(Array(4).fill(PHOTO), scale)
  expect((await exportFolder()).error.code).toBe('CANCELLED')
  expect(scale).toHaveBeenCalledTimes(2)
  expect(printout.discard).toHaveBeenCalled()
})

test('batches hold every item once and in order, and few photos each', () => {
  const size = fc.record({ type: fc.constantFrom('note', 'photo'), characters: fc.nat(100000), lineBreaks: fc.nat(200) })
  fc.assert(fc.property(fc.array(size, { maxLength: 80, size: 'max' }), sizes => {
    const { batches } = planExport(sizes.map((size, id) => ({ ...size, id })))
    expect(batches.flat()).toEqual([...sizes.keys()])
    expect(batches.length).toBeGreaterThan(0)
    expect(batches.filter(ids => ids.filter(id => sizes[id].type === 'photo').length > 10)).toEqual([])
  }), SEEDED)
})

test('no text becomes markup', () => {
  fc.assert(fc.property(fc.string({ unit: fc.constantFrom(...'<>"\'&a') }), text => {
    expect(String(html`<p title="${text}">${[text, html`${text}`]}</p>`)).toMatch(/^<p title="[^<>"']*">[^<>"']*<\/p>$/)
  }), SEEDED)
})

describe('the file name', () => {
  const now = new Date(2026, 2, 4, 23, 59)

  test.each([
    ['Biologie 细胞 👩‍🔬', 'Biologie 细胞 👩‍🔬'],
    ['../..\\x', '_._.._x'],
    ['a<b>:"c"|*?', 'a_b___c____'],
    ['\u202efdp.txt', 'fdp.txt']
  ])('of %s is %s and the local day', (name, expected) => expect(exportName(name, now)).toBe(`${expected} 2026-03-04`))

  test('of 60 four-byte characters loses only the one that does not fit', () => {
    expect(exportName('🧬'.repeat(60), now)).toBe(`${'🧬'.repeat(59)} 2026-03-04`)
  })

  test('is always legal, visible and under 255 bytes', () => {
    fc.assert(fc.property(fc.string({ unit: 'binary', minLength: 1, maxLength: 60, size: 'max' }), name => {
      const fileName = `${exportName(name, now)}.pdf`
      expect(fileName).toMatch(/^(?!\.)[^/\\:*?"<>|\p{Cc}\p{Cs}]+$/u)
      expect(Buffer.byteLength(fileName)).toBeLessThan(255)
    }), SEEDED)
  })
})
