/* eslint-env jest */
import { execFileSync } from 'child_process'
import fs from 'fs'
import path from 'path'
import vm from 'vm'

import { backupActions } from '@core/backup'
import { getNotice } from '@core/notices'
import { getProgress, promptActions } from '@core/prompts'
import { absolutePath } from '@platform/files'
import { services } from '@platform/index'

import { launchApp } from '../services/app'
import { answerNext, describeLibrary, fillLibrary } from '../services/backup-library'
import { device } from './fakes/device'
import { saver } from './fakes/documents-picker'

// zip.js runs as Metro would build it, in a realm that has the language and a phone's globals alone.
let mockLoads = 0
jest.mock('@zip.js/zip.js/index-native.cjs', () => {
  mockLoads++
  return mockLoadZip()
})

const readSource = name => fs.readFileSync(path.join(__dirname, '../../node_modules', name), 'utf8')

// What Hermes, React Native 0.86 and Expo 57 install, of all that zip.js can use. Metro adds Expo's streams to every bundle.
// Blob and Response are left out, since the phone's cannot hold bytes from JavaScript.
function mockLoadZip () {
  const realm = vm.createContext({
    TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder,
    TextEncoder,
    Uint8Array,
    clearTimeout,
    queueMicrotask,
    setTimeout,
    navigator: { product: 'ReactNative' },
    exports: {}
  }, { codeGeneration: { wasm: false } })
  vm.runInContext('delete globalThis.WebAssembly; var module = { exports }', realm)
  vm.runInContext(readSource('expo/virtual/streams.js'), realm)
  // The app shares the phone's streams with the library.
  global.WritableStream = realm.WritableStream
  const filename = path.join(__dirname, '../../node_modules/@zip.js/zip.js/index-native.cjs')
  const caller = { name: 'metro', bundler: 'metro', platform: device.isIos ? 'ios' : 'android', engine: 'hermes', isNodeModule: true }
  const { code } = require('@babel/core').transformFileSync(filename, { caller, compact: true })
  realm.require = name => {
    if (!name.startsWith('@babel/runtime/')) throw new Error(`A phone has no ${name}`)
    return require(name)
  }
  vm.runInContext(code, realm)
  expect(vm.runInContext('[typeof DecompressionStream, typeof WebAssembly, typeof Blob, typeof Worker].join()', realm))
    .toBe('undefined,undefined,undefined,undefined')
  return realm.exports
}

let app

async function launch () {
  app = await launchApp(device.documents, () => ({ ...services, files: { ...services.files, absolutePath } }))
}

async function changePhone () {
  await app.close()
  device.reset()
  await launch()
}

beforeEach(launch)
afterEach(() => app.close())

const leftovers = () => device.allFiles().filter(file => !file.startsWith('documents/'))

async function backUp () {
  await app.run(backupActions.backUp())
  return saver.saved.at(-1)
}

function restore (bytes, details) {
  device.nextPick({ name: 'Organizer backup (1).zip', bytes, ...details })
  return answerNext(app, backupActions.restore(), 'confirm')
}

function zipAgain (bytes) {
  const cwd = fs.mkdtempSync(path.join(device.temporary, 'desktop-'))
  fs.writeFileSync(path.join(cwd, 'first.zip'), bytes)
  execFileSync('unzip', ['-q', 'first.zip', '-d', 'Copie été'], { cwd })
  execFileSync('zip', ['-qr', 'again.zip', 'Copie été'], { cwd })
  expect(execFileSync('unzip', ['-v', 'again.zip'], { cwd, encoding: 'utf8' })).toContain('Defl')
  return fs.readFileSync(path.join(cwd, 'again.zip'))
}

test('zip.js is not loaded until it is needed', async () => {
  expect(mockLoads).toBe(0)
  await backUp()
  expect(mockLoads).toBe(1)
})

test.each([['as it was saved', bytes => bytes], ['after a desktop zipped it again', zipAgain]])('a backup restores on a new phone %s', async (_, carry) => {
  await fillLibrary(app)
  const library = await describeLibrary(app)
  const { name, bytes } = await backUp()
  expect(name).toMatch(/^Organizer backup .*\.zip$/)
  expect(leftovers()).toEqual([])
  const carried = carry(bytes)

  await changePhone()
  expect(await restore(carried, { isAnonymous: true })).toMatchObject({ ok: true })
  expect(await describeLibrary(app)).toEqual(library)
  expect(leftovers()).toEqual([])
})

test('a foreign, cut-short or spoilt file is refused, and no copy of it stays', async () => {
  await fillLibrary(app)
  const { bytes } = await backUp()
  const spoilt = zipAgain(bytes)
  spoilt[spoilt.indexOf('items/0001.json') + 300] ^= 0xff
  await changePhone()
  const empty = await describeLibrary(app)
  for (const [file, message] of [[Buffer.from('a letter, and no zip at all'), 'not a backup'], [bytes.subarray(0, 300000), 'cut short'], [spoilt, 'damaged in items']]) {
    expect((await restore(file)).error.message).toContain(message)
    expect([await describeLibrary(app), leftovers()]).toEqual([empty, []])
  }
})

test('Cancel stops a backup, and leaves nothing', async () => {
  await fillLibrary(app)
  const backingUp = app.dispatch(backupActions.backUp())
  await app.until(getProgress)
  app.dispatch(promptActions.progressCancelled())
  expect((await backingUp).error.code).toBe('CANCELLED')
  expect([saver.saved, leftovers()]).toEqual([[], []])
})

test('a backup that the chosen place cannot hold is not called done', async () => {
  saver.answer = 'full'
  await app.dispatch(backupActions.backUp())
  expect(app.select(getNotice).message).toBe('Not backed up: the chosen place is full')
  expect(leftovers()).toEqual([])
})

test('a full phone refuses both, and says why', async () => {
  await fillLibrary(app)
  const { bytes } = await backUp()
  device.fillDisk()
  expect((await app.dispatch(backupActions.backUp())).error.code).toBe('STORAGE_FULL')
  expect((await restore(bytes)).error.code).toBe('STORAGE_FULL')
  expect(leftovers()).toEqual([])
  device.freeDisk()
})
