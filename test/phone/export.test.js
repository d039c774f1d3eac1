/* eslint-env jest */
import { waitFor } from '@testing-library/react-native'
import fs from 'fs'
import { nativeError, renderer } from 'react-native-html-to-pdf'
import { sheet } from 'react-native-share'

import { captureActions } from '@core/capture'
import { createItem } from '@core/db/item-writes'
import { exportActions } from '@core/export'
import { getNotice } from '@core/notices'
import { getProgress, promptActions } from '@core/prompts'
import { absolutePath } from '@platform/files'
import { services } from '@platform/index'

import { launchApp } from '../services/app'
import { readPdf, stopPdfTools } from '../services/pdf-tools'
import { device } from './fakes/device'
import { makePicture } from './fakes/pictures'

const MARGIN = 54
const TEXT_WIDTH = 595 - 2 * MARGIN

let app
let folderId

beforeEach(async () => {
  let time = new Date(2026, 2, 14, 10, 42).getTime()
  app = await launchApp(device.documents, () => ({ ...services, clock: { now: () => time++ } }))
  folderId = await app.addFolder('Biology')
})

afterEach(async () => {
  await app.close()
})

afterAll(stopPdfTools)

const add = fields => app.db.write(tx => createItem(tx, { id: tx.newId(), folderId, type: 'note', ...fields }))
const startExport = () => app.dispatch(exportActions.exportFolder(folderId))
const leftovers = () => device.allFiles().filter(file => !file.startsWith('documents/'))
const textOf = pages => pages.map(page => page.text).join('\n')
const findRun = (pages, text) => pages.flatMap(page => page.runs).find(run => run.text.includes(text))

async function addPhotos (...pictures) {
  device.nextPick(...pictures.map(makePicture))
  return app.run(captureActions.addPhotos({ folderId, source: 'library' }))
}

async function exportAndRead () {
  await app.run(exportActions.exportFolder(folderId))
  return readPdf(sheet.received.at(-1).bytes)
}

// Holds the next render. Gives a promise, settled once it has begun, of a function that lets it end.
const holdRender = () => new Promise(resolve => renderer.steps.push(finish => {
  const ended = new Promise(_resolve => resolve(() => { _resolve(); return ended })).then(finish)
  return ended
}))

const eventually = isSo => waitFor(() => expect(isSo()).toBeTruthy(), { timeout: 30000 })

async function expectFailure (outcome, message) {
  expect((await outcome).ok).toBe(false)
  expect(app.select(getNotice)).toMatchObject({ message, isError: true })
  expect(app.select(getProgress)).toBeNull()
  expect(leftovers()).toEqual([])
}

describe('the PDF', () => {
  test('the share sheet receives a cover, text, an image and a clickable link', async () => {
    await app.addItem({ folderId, title: 'Cells', body: 'Mitochondria make energy.', tags: ['exam'] })
    await addPhotos({ width: 800, height: 600 })
    await app.addItem({ folderId, type: 'link', url: 'example.org/cells' })

    const { title, pages: [cover, ...pages] } = await exportAndRead()

    expect(sheet.received).toMatchObject([{ name: 'Biology 2026-03-14.pdf', type: 'application/pdf' }])
    expect(title).toBe('Biology 2026-03-14')
    expect(cover.text).toBe('Biology\n14 March 2026\n3 items')
    expect(cover.width).toBeCloseTo(595, -1)
    expect(textOf(pages)).toMatch(/https:\/\/example.org\/cells[^]*Photo 14 Mar 10:42[^]*Cells\nexam\nMitochondria make energy\./)
    expect(pages.flatMap(page => page.images)).toHaveLength(1)
    expect(pages.flatMap(page => page.links)).toEqual(['https://example.org/cells'])
    // iOS drops links, so only there do they get a page of their own.
    expect(pages.map(page => page.links.length)).toEqual(device.isIos ? [0, 1] : [1])
    expect(leftovers()).toEqual([expect.stringMatching(/^caches\/scratch\/exports\/[^/]+\/Biology 2026-03-14\.pdf$/)])
  })

  test('an empty folder gives the cover alone', async () => {
    expect((await exportAndRead()).pages.map(page => page.text)).toEqual(['Biology\n14 March 2026\n0 items'])
  })

  test('text stays text, inside the margins, and runs in its own direction', async () => {
    const markup = '<img src=x onerror="document.write(1)"> a < b & c &amp;'
    await add({ title: '</h2><b>Bold', tags: ['<i>'], body: `${markup}\nabove\n\n\nbelow\nשלום עולם\n${'w'.repeat(400)}` })
    const pages = (await exportAndRead()).pages.slice(1)

    expect(textOf(pages)).toContain(`</h2><b>Bold\n<i>\n${markup}\nabove`)
    const [first, above, below, hebrew] = ['<img', 'above', 'below', 'ש'].map(text => findRun(pages, text))
    expect((above.y - below.y) / (first.y - above.y)).toBeCloseTo(3, 0)
    expect(above.x).toBeCloseTo(MARGIN, -1)
    expect(hebrew.x).toBeGreaterThan(MARGIN + TEXT_WIDTH * 0.8)
    expect(textOf(pages).match(/w{3,}/g).join('')).toHaveLength(400)
    expect(Math.max(...pages[0].runs.map(run => run.x + run.width))).toBeLessThan(MARGIN + TEXT_WIDTH + 2)
  })

  test('checklists keep their marks and nesting, and recordings and PDFs give one fact', async () => {
    const entry = (text, done, depth) => ({ id: `entry ${text}`, text, done, depth })
    await add({ type: 'pdf', title: 'Syllabus', pageCount: 3, fileSize: 9 })
    await add({ type: 'voice', title: 'Lecture', durationMs: 65000 })
    await add({ type: 'checklist', checklist: [entry('Pack', false, 0), entry(' ', false, 1), entry('Pens', true, 1)] })
    const pages = (await exportAndRead()).pages.slice(1)

    expect(textOf(pages)).toMatch(/1\/2 done\n☐\s*Pack\n☑\ufe0e?\s*Pens\n[^]*Lecture\nDuration 1:05\n[^]*Syllabus\n3 pages/)
    expect(findRun(pages, 'Pens').x - findRun(pages, 'Pack').x).toBeCloseTo(18, 0)
  })

  test('photos are whole, undistorted, under their titles, and as wide as the page allows', async () => {
    const sizes = [[4000, 3000], [3000, 4000], [1080, 9000], [90, 60]]
    await addPhotos(...sizes.map(([width, height]) => ({ width, height, format: height > 5000 ? 'png' : 'jpeg' })).reverse())
    const { pages } = await exportAndRead()

    const images = pages.flatMap(page => page.images)
    expect(images.map(({ width, height }) => width / height)).toEqual(sizes.map(([width, height]) => expect.closeTo(width / height, 2)))
    expect(images.map(image => Math.abs(image.width - TEXT_WIDTH) < 2)).toEqual([true, true, false, true])
    expect(images.filter(({ y, height }) => y < MARGIN - 1 || y + height > 842 - MARGIN)).toEqual([])
    expect(pages.map(page => page.text.match(/Photo 14 Mar/g)?.length ?? 0)).toEqual(pages.map(page => page.images.length))
  })

  test('a tall photo shares its page with its title, tags and caption', async () => {
    const ids = await addPhotos(...Array(3).fill({ width: 600, height: 1200 }))
    const tags = Array.from({ length: 10 }, (_, index) => `${index}`.padEnd(30, 'w'))
    await app.editItem(ids[0], { tags: ['lab'], body: 'Last words' })
    await app.editItem(ids[1], { title: '細'.repeat(120), tags, body: `${'A line\n'.repeat(8)}Last words` })
    await app.editItem(ids[2], { body: `${'Many words. '.repeat(40)}\nLast words` })
    const pages = (await exportAndRead()).pages.slice(1)
    expect(pages.map(page => [page.images.length, /Created[^]*Last words/.test(page.text)])).toEqual(Array(3).fill([1, true]))
  })

  test('a missing or unreadable photo gives a placeholder', async () => {
    await addPhotos({}, {}, {})
    const [gone, damaged] = (await app.sql('SELECT filePath FROM item')).map(row => absolutePath(row.filePath))
    fs.rmSync(gone)
    fs.writeFileSync(damaged, 'no picture')
    const { pages } = await exportAndRead()
    expect(textOf(pages).match(/This photo is missing or cannot be read/g)).toHaveLength(2)
    expect(pages.flatMap(page => page.images)).toHaveLength(1)
  })

  test('awkward addresses are linked once each, exactly', async () => {
    const hrefs = {
      'https://example.org/a_(b': 'https://example.org/a_(b',
      'https://example.org/a|b?q="c"&d=\\': 'https://example.org/a|b?q=%22c%22&d=\\',
      'https://bücher.example/é': 'https://xn--bcher-kva.example/%C3%A9',
      [`https://example.org/${'long/'.repeat(1500)}`]: `https://example.org/${'long/'.repeat(1500)}`
    }
    for (const url of Object.keys(hrefs)) await add({ type: 'link', url })
    const { pages } = await exportAndRead()
    const links = new Set(pages.flatMap(page => page.links).map(link => link.replace('%7C', '|')))
    expect([...links].sort()).toEqual(Object.values(hrefs).sort())
    expect(pages.some(page => page.text.startsWith('Links'))).toBe(device.isIos)
  })

  test('batches join in list order, under one cover, with numbered pages', async () => {
    await add({ title: 'Item pinned', pinned: true })
    for (let number = 1; number <= 4; number++) await add({ title: `Item ${number}`, body: `${'\n'.repeat(2500)}End ${number}` })
    const { pages } = await exportAndRead()

    expect(renderer.calls).toHaveLength(2)
    expect(textOf(pages).match(/5 items|(Item|End) \w+/g).join()).toBe('5 items,Item pinned,Item 4,End 4,Item 3,End 3,Item 2,End 2,Item 1,End 1')
    expect(pages.slice(1).map(page => page.runs.at(-1).text)).toEqual(pages.slice(1).map((_, index) => String(index + 2)))
  })

  test.each([
    ['A/B: 100% #1?', 'A_B_ 100% #1_'],
    ['😀'.repeat(60), '😀'.repeat(59)]
  ])('the folder %s reaches the share sheet under a legal name', async (name, expected) => {
    folderId = await app.addFolder(name)
    expect((await exportAndRead()).title).toBe(`${expected} 2026-03-14`)
    expect(sheet.received[0].name).toBe(`${expected} 2026-03-14.pdf`)
  })
})

describe('when things go wrong', () => {
  const editResult = edit => async (finish, file) => edit(await finish(), file)

  test.each([
    ['the renderer fails', async () => { throw nativeError('WEBVIEW_ERROR', 'WebView error: crashed') }, 'WebView error: crashed'],
    ['the file is cut short', editResult((result, file) => { fs.truncateSync(file, 3000); return result }), 'the phone wrote an incomplete PDF'],
    ['a page is missing', editResult(result => ({ ...result, numberOfPages: '9' })), 'the phone wrote an incomplete PDF'],
    ['the disk fills', finish => { device.fillDisk(); return finish() }, 'storage is full'],
    ['the disk fills later', editResult(result => { device.fillDisk(); return result }), 'storage is full']
  ])('%s: the cause is shown, nothing is kept, and the next export works', async (_, step, cause) => {
    await add({ body: 'Text' })
    renderer.steps.push(step)
    await expectFailure(startExport(), `Not exported: ${cause}`)
    expect(sheet.received).toEqual([])
    device.freeDisk()
    expect((await exportAndRead()).pages).toHaveLength(2)
  })

  describe('photos that compress badly', () => {
    // What follows the end of a JPEG is ignored.
    const scaleTo = lengthAt => jest.spyOn(services.photos, 'scaleForExport').mockImplementation(async (_, maxPixels) => {
      const bytes = Buffer.concat([makePicture()], Math.floor(lengthAt(maxPixels) * 3 / 4))
      return { dataUri: `data:image/jpeg;base64,${bytes.toString('base64')}`, width: 2000, height: Math.floor(maxPixels / 2000) }
    })

    beforeEach(() => addPhotos(...Array(10).fill({})))
    afterEach(() => services.photos.scaleForExport.mockRestore())

    test('are all in the PDF', async () => {
      scaleTo(maxPixels => 0.95 * maxPixels)
      expect((await exportAndRead()).pages.flatMap(page => page.images)).toHaveLength(10)
    })

    if (!device.isIos) {
      test('fail the export where Android would print an empty page', async () => {
        scaleTo(() => 1_600_000)
        await expectFailure(startExport(), 'Not exported: these photos are too large for the phone to lay out')
      })
    }
  })

  test('a render that takes too long is given up, and what it writes is removed', async () => {
    const message = 'Not exported: the phone took too long to lay out the pages'
    if (!device.isIos) {
      renderer.steps.push(async (_, file) => {
        fs.writeFileSync(file, '%PDF-1.4')
        throw nativeError('PDF_CONVERSION_TIMEOUT', 'PDF conversion timed out')
      })
      return expectFailure(startExport(), message)
    }
    const intervals = jest.spyOn(global, 'setInterval')
    const held = holdRender()
    const outcome = startExport()
    const release = await held
    const [tick, tickMs] = intervals.mock.lastCall
    intervals.mockRestore()
    for (let ms = 0; ms < 60000; ms += tickMs) tick()
    await expectFailure(outcome, message)

    const { filePath } = await release()
    await eventually(() => !fs.existsSync(filePath))
    expect((await exportAndRead()).pages).toHaveLength(1)
  })

  test('Cancel ends at once and quietly, and the next export waits for the render that it left running', async () => {
    for (let count = 0; count < 3; count++) await add({ body: '\n'.repeat(4000) })
    const held = holdRender()
    const outcome = startExport()
    const release = await held
    app.dispatch(promptActions.progressCancelled())
    expect((await outcome).error.code).toBe('CANCELLED')
    expect([app.select(getProgress), app.select(getNotice)]).toEqual([null, null])

    folderId = await app.addFolder('Empty')
    const next = exportAndRead()
    await app.until(state => getProgress(state)?.detail === 'Finishing')
    expect(renderer.calls).toHaveLength(1)
    await release()
    expect((await next).pages.map(page => page.text)).toEqual(['Empty\n14 March 2026\n0 items'])
    expect(renderer.calls).toHaveLength(2)
    expect(leftovers()).toEqual([expect.stringContaining('Empty 2026-03-14.pdf')])
  })

  test('Cancel during the last write keeps nothing', async () => {
    const { openWriter } = services.files
    const aborted = new Promise(resolve => jest.spyOn(services.files, 'openWriter').mockImplementationOnce(async path => {
      app.dispatch(promptActions.progressCancelled())
      await app.until(state => !getProgress(state))
      const writer = await openWriter(path)
      return { ...writer, abort: () => resolve(writer.abort()) }
    }))
    expect((await startExport()).error.code).toBe('CANCELLED')
    await aborted
    expect([leftovers(), sheet.received]).toEqual([[], []])
  })

  test('a double tap exports once', async () => {
    const outcomes = await Promise.all([startExport(), startExport()])
    expect(outcomes.map(outcome => outcome.ok)).toEqual([true, false])
    expect([sheet.received.length, app.select(getNotice)]).toEqual([1, null])
  })

  test('the share sheet opens after the progress dialog has gone, and closing it is no failure', async () => {
    sheet.answer = jest.fn(async () => Boolean(app.select(getProgress)))
    expect((await startExport()).ok).toBe(true)
    expect(await sheet.answer.mock.results[0].value).toBe(false)
  })

  test('a share sheet that never answers does not block the next export, which leaves its file alone', async () => {
    sheet.answer = () => new Promise(() => {})
    startExport()
    await eventually(() => sheet.received.length)
    sheet.answer = async () => true
    expect((await startExport()).ok).toBe(true)
    expect(leftovers()).toHaveLength(2)
  })

  test('a share sheet that fails keeps nothing', async () => {
    sheet.answer = async () => { throw new Error('not_available') }
    await expectFailure(startExport(), 'Not exported: not_available')
  })
})

test('pdf-lib and the renderer are loaded by the first export, and not by launch', async () => {
  const loadPdfLib = jest.fn(() => jest.requireActual('@cantoo/pdf-lib'))
  const loadRenderer = jest.fn(() => ({}))
  jest.resetModules()
  jest.doMock('@cantoo/pdf-lib', loadPdfLib)
  jest.doMock('react-native-html-to-pdf', loadRenderer)
  jest.doMock('./fakes/device', () => ({ device }))
  const { printer } = require('@platform/printer')
  require('@core/export')
  expect(loadPdfLib).not.toHaveBeenCalled()
  expect(loadRenderer).not.toHaveBeenCalled()
  await printer.open('Biology')
  expect(loadPdfLib).toHaveBeenCalled()
  expect(loadRenderer).toHaveBeenCalled()
})
