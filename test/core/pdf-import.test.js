/* eslint-env jest */
import fs from 'fs'
import path from 'path'

import { captureActions, getPdfOnTrial } from '@core/capture'
import { promptActions } from '@core/prompts'

import { startApp, tempDirectory } from './support'

async function startImport ({ name = 'notes.pdf', size = 10, told = {} } = {}) {
  const source = path.join(tempDirectory(), 'source')
  fs.writeFileSync(source, '')
  fs.truncateSync(source, size)
  const app = await startApp(({ documents }) => ({ documents: { ...documents, pick: async () => ({ name, size, source, ...told }) } }))
  const outcome = app.dispatch(captureActions.addPdf({ folderId: await app.addFolder('Biology'), tags: [] }))
  const left = async () => [await app.sql('SELECT id FROM item'), await app.services.files.list('media'), await app.services.files.list('scratch')].flat()
  return { app, outcome, left }
}

test.each([
  ['Week 1.2.PDF', 'Week 1.2'],
  ['Draft v1.2', 'Draft v1.2'],
  [' two\nlines .pdf', 'two lines'],
  [`${'😀'.repeat(130)}.pdf`, '😀'.repeat(120)],
  ['\u200eRe\u0301sume\u0301.pdf\u200e', 'Résumé'],
  [`${'한'.repeat(100).normalize('NFD')}.pdf`, '한'.repeat(100)],
  ['.pdf', expect.stringMatching(/^PDF \d/)],
  [null, expect.stringMatching(/^PDF \d/)]
])('the title of %j', async (name, title) => {
  const { app, outcome } = await startImport({ name })
  await app.until(getPdfOnTrial)
  app.dispatch(captureActions.pdfJudged(3))
  await outcome
  expect(await app.sql('SELECT title, pageCount, fileSize FROM item')).toEqual([{ title, pageCount: 3, fileSize: 10 }])
})

test('a file of exactly 200 MB reaches the viewer, and Cancel leaves nothing', async () => {
  const { app, outcome, left } = await startImport({ size: 200_000_000 })
  await app.until(getPdfOnTrial)
  app.dispatch(promptActions.progressCancelled())
  expect((await outcome).error.code).toBe('CANCELLED')
  expect([await left(), app.select(getPdfOnTrial)]).toEqual([[], null])
})

test('a file on which the viewer hangs is refused after a minute', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] })
  const { app, outcome, left } = await startImport()
  await app.until(getPdfOnTrial)
  await jest.advanceTimersByTimeAsync(60000)
  jest.useRealTimers()
  expect([(await outcome).error.message, await left()]).toEqual(["This PDF can't be opened", []])
})

test('a larger one is refused even when its provider hides the size', async () => {
  const { outcome, left } = await startImport({ size: 200_000_001, told: { size: null } })
  expect((await outcome).error.message).toMatch(/200 MB/)
  expect(await left()).toEqual([])
})
