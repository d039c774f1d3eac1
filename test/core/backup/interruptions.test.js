/* eslint-env jest */
import fs from 'fs'
import isEqual from 'lodash/isEqual'
import { runSaga } from 'redux-saga'

import { backupActions, restoreBackup } from '@core/backup'
import { getNotice } from '@core/notices'
import { getProgress, promptActions } from '@core/prompts'

import { backUp, describeLibrary, editItem, fillLibrary, restore } from '../../services/backup-library'
import { startApp, tempDirectory } from '../support'
import { FIXTURE, refusalOf, twoDevices, writeTemp } from './support'

// Calls watcher.onCall() before each statement, and each read and write of a file.
const watching = watcher => ({ files, sqlite }) => {
  const watch = (open, method) => async (...args) => {
    const handle = await open(...args)
    return { ...handle, [method]: (...values) => { watcher.onCall?.(); return handle[method](...values) } }
  }
  return {
    files: { ...files, openReader: watch(files.openReader, 'read'), openWriter: watch(files.openWriter, 'append') },
    sqlite: { ...sqlite, open: watch(sqlite.open, 'execute') }
  }
}

// Presses Cancel at the first call, then the second, and so on until it comes too late. Gives how often it was in time.
async function cancelAtEachCall (app, watcher, attempt) {
  const before = await describeLibrary(app)
  for (let moment = 0; ; moment++) {
    let calls = 0
    watcher.onCall = () => app.select(getProgress) && calls++ === moment && app.dispatch(promptActions.progressCancelled())
    const { error } = await attempt()
    watcher.onCall = null
    expect([app.select(getProgress), app.services.lifecycle.isAwake]).toEqual([null, false])
    if (!error) return moment
    expect(error.code).toBe('CANCELLED')
    expect(await describeLibrary(app)).toEqual(before)
  }
}

test('Cancel at any moment of a backup saves nothing and leaves nothing', async () => {
  const watcher = {}
  const app = await startApp(watching(watcher))
  await fillLibrary(app, { photoBytes: 300000 })
  expect(await cancelAtEachCall(app, watcher, () => app.dispatch(backupActions.backUp()))).toBeGreaterThan(40)
  expect(app.services.documents.saved).toHaveLength(1)
})

// A watched app, and a backup with newer versions of a photo and a checklist in it.
async function beforeUpdate (watcher) {
  const { there, ids, zip } = await twoDevices()
  const app = await startApp(watching(watcher))
  await restore(app, zip)
  for (const id of [ids.photo, ids.checklist]) await editItem(there, id, { title: 'Newer' })
  return { app, there, newer: await backUp(there) }
}

test('a launch from the disk as it was at any moment of a restore finds the library wholly before or wholly after', async () => {
  const watcher = {}
  const { app, there, newer } = await beforeUpdate(watcher)
  const states = [await describeLibrary(app), await describeLibrary(there)]
  const copies = []
  watcher.onCall = () => {
    copies.push(tempDirectory())
    fs.cpSync(app.directory, copies.at(-1), { recursive: true })
  }
  await restore(app, newer)
  watcher.onCall = null
  let found = ''
  for (const copy of copies) {
    const library = await describeLibrary(await startApp(undefined, copy))
    found += states.findIndex(state => isEqual(state, library))
  }
  expect(found).toMatch(/^0{40,}1+$/)
})

test('Cancel at any moment of a restore leaves the library as it was', async () => {
  const watcher = {}
  const { app, there, newer } = await beforeUpdate(watcher)
  expect(await cancelAtEachCall(app, watcher, () => restore(app, newer))).toBeGreaterThan(40)
  expect(await describeLibrary(app)).toEqual(await describeLibrary(there))
})

test('a failure at any call of a backup is reported as itself, and saves nothing', async () => {
  const watcher = {}
  const app = await startApp(watching(watcher))
  await fillLibrary(app, { photoBytes: 1000 })
  const before = await describeLibrary(app)
  let moment = 0
  for (; ; moment++) {
    let calls = 0
    watcher.onCall = () => { if (app.select(getProgress) && calls++ === moment) throw new Error('EIO: i/o error') }
    const { error } = await app.dispatch(backupActions.backUp())
    watcher.onCall = null
    if (calls <= moment) break
    expect([error?.message, app.services.documents.saved, await describeLibrary(app)]).toEqual(['EIO: i/o error', [], before])
  }
  expect(moment).toBeGreaterThan(40)
  expect(app.services.documents.saved).toHaveLength(1)
})

test('Cancel does not wait for the system’s copy, which is removed when it ends', async () => {
  let finishCopy
  const app = await startApp(({ documents }) => ({
    documents: {
      ...documents,
      async copyIn (picked, path) {
        app.dispatch(promptActions.progressCancelled())
        const copying = new Promise(resolve => { finishCopy = () => { resolve(); return copying } }).then(() => documents.copyIn(picked, path))
        return copying
      }
    }
  }))
  expect((await restore(app, FIXTURE)).error.code).toBe('CANCELLED')
  await finishCopy()
  while ((await app.services.files.list('scratch')).length) await new Promise(resolve => setImmediate(resolve))
})

test('declining the question, or the picker, changes nothing', async () => {
  const app = await startApp()
  expect(await refusalOf(app, FIXTURE, { answer: 'cancel' })).toBeUndefined()
  expect(await app.run(backupActions.restore())).toBe(false)
})

describe('without enough storage', () => {
  const startWithFree = amounts => startApp(({ files }) => ({ files: { ...files, freeSpace: async () => amounts.shift() ?? 1e12 } }))

  test('a backup says what it needs', async () => {
    const amounts = []
    const app = await startWithFree(amounts)
    await fillLibrary(app)
    amounts.push(5000)
    await app.dispatch(backupActions.backUp())
    expect(app.select(getNotice).message).toBe('Not backed up: it needs 602 KB of storage, and 5 KB is free')
  })

  test.each([['the zip', [100], '11 KB'], ['its media', [1e6, 100], '2.8 KB']])('a restore is refused for %s', async (_, free, needed) => {
    const amounts = []
    const app = await startWithFree(amounts)
    amounts.push(...free)
    expect(await refusalOf(app, FIXTURE)).toBe(`it needs ${needed} of storage, and 100 B is free`)
  })
})

describe('with no library open', () => {
  // Gives the order of events, with the database closed until `openLibrary`.
  async function recover (zip, answer) {
    const app = await startApp()
    await app.db.close()
    app.services.documents.chosen.push(zip)
    const events = []
    function * openLibrary () {
      events.push('opened')
      yield app.db.open()
    }
    const task = runSaga({ context: { ...app.services, db: app.db }, dispatch: app.dispatch, getState: app.getState, onError () {} }, restoreBackup, { openLibrary })
    app.answer(answer).then(() => events.push('answered'))
    const outcome = await task.toPromise().catch(error => error.message)
    return { app, events, outcome }
  }

  test('it is opened only after the owner has confirmed', async () => {
    const { app, events, outcome } = await recover(FIXTURE, 'confirm')
    expect([events.toSorted(), outcome]).toEqual([['answered', 'opened'], true])
    expect((await describeLibrary(app)).item).toHaveLength(6)
    expect((await recover(FIXTURE, 'cancel')).events).toEqual(['answered'])
  })

  test('it is not opened for a backup with a damaged file', async () => {
    const bytes = fs.readFileSync(FIXTURE)
    bytes[bytes.indexOf('.pdf') + 200] ^= 1
    expect(await recover(writeTemp(bytes), 'confirm')).toMatchObject({ events: [], outcome: expect.stringMatching(/damaged in media/) })
  })
})
