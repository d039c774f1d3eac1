/* eslint-env jest */
import { execFileSync } from 'child_process'
import fs from 'fs'
import path from 'path'

import { backUp, describeLibrary, fillLibrary, restore } from '../../services/backup-library'
import { startApp, tempDirectory } from '../support'

export const FIXTURE = path.join(__dirname, '../../fixtures/backup-format-1.zip')

// Each reading is a second later than the last, on every app that shares it.
function tickingClock () {
  let time = Date.UTC(2026, 2, 14)
  return { now: () => (time += 1000) }
}

// Two devices with the same library, and the zip that went from one to the other.
export async function twoDevices () {
  const clock = tickingClock()
  const [here, there] = [await startApp(() => ({ clock })), await startApp(() => ({ clock }))]
  const ids = await fillLibrary(there)
  const zip = await backUp(there)
  expect((await restore(here, zip)).ok).toBe(true)
  return { here, there, ids, zip }
}

export function writeTemp (bytes) {
  const file = path.join(tempDirectory(), 'file.zip')
  fs.writeFileSync(file, bytes)
  return file
}

// Unpacks a zip into `folder`, calls change(thatFolder), and packs it again with the system's zip.
export function rezip (zip, change = () => {}, { folder = '.', flags = [] } = {}) {
  const cwd = tempDirectory()
  fs.mkdirSync(path.join(cwd, folder), { recursive: true })
  execFileSync('unzip', ['-q', zip, '-d', folder], { cwd })
  change(path.join(cwd, folder))
  const target = path.join(tempDirectory(), 'again.zip')
  execFileSync('zip', ['-qr', ...flags, target, '.'], { cwd })
  return target
}

// A change for rezip.
export const editJson = (name, edit) => root => {
  const json = JSON.parse(fs.readFileSync(path.join(root, name), 'utf8'))
  edit(json, root)
  fs.writeFileSync(path.join(root, name), JSON.stringify(json))
}

export const editItemOf = (type, edit) => editJson('items/0001.json', ({ items }, root) => edit(items.find(item => item.type === type), root))

// Gives the refusal, having checked that it changed nothing.
export async function refusalOf (app, zip, options) {
  const before = await describeLibrary(app)
  const { error } = await restore(app, zip, options)
  expect(await describeLibrary(app)).toEqual(before)
  return error?.message
}
