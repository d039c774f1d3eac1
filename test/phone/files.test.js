/* eslint-env jest */
import { randomUUID } from 'crypto'
import fs from 'fs'
import path from 'path'

import { files } from '@platform/files'

import { readText, testFilesContract, writeText } from '../contracts/files'
import { device } from './fakes/device'

const STORAGE_FULL = { code: 'STORAGE_FULL' }

testFilesContract(() => files)

test('keeps scratch files in the cache, and the rest with the documents', async () => {
  await writeText(files, 'scratch/a', 'x')
  await writeText(files, 'media/b', 'x')
  expect(device.allFiles()).toEqual(['caches/scratch/a', 'documents/media/b'])
})

test('clearScratch removes what the libraries left, and spares the files of the system', async () => {
  const leftovers = [
    [device.temporary, `${randomUUID().toUpperCase()}.jpg`],
    [device.temporary, 'org.example.app-Inbox/notes.pdf'],
    [device.caches, `rn_image_picker_lib_temp_${randomUUID()}.jpg`],
    [device.caches, 'ImageManipulator/a.jpg'],
    [device.caches, `${randomUUID()}/notes.pdf`]
  ]
  for (const file of [...leftovers, [device.caches, 'WebView/data']].map(parts => path.join(...parts))) {
    fs.mkdirSync(path.dirname(file), { recursive: true })
    fs.writeFileSync(file, 'x')
  }
  await files.clearScratch()
  expect(device.allFiles()).toEqual(['caches/WebView/data'])
})

describe('on a full disk', () => {
  beforeEach(async () => {
    await writeText(files, 'scratch/new', 'new text')
    await writeText(files, 'media/old', 'old text')
  })

  test.each(['media/a', 'unmade/a'])('opening %s for writing says so', async file => {
    device.fillDisk()
    await expect(files.openWriter(file)).rejects.toMatchObject(STORAGE_FULL)
    expect(await files.size(file)).toBeNull()
  })

  test('appending says so, and abort still cleans up', async () => {
    const writer = await files.openWriter('media/a')
    device.fillDisk()
    await expect(writer.append(Uint8Array.of(1))).rejects.toMatchObject(STORAGE_FULL)
    await writer.abort()
    expect(await files.size('media/a')).toBeNull()
  })

  test('a move happens wholly or not at all', async () => {
    device.fillDisk()
    const outcome = await files.move('scratch/new', 'media/new').then(() => 'moved', error => error.code)
    expect([outcome, await readText(files, device.isIos ? 'media/new' : 'scratch/new'), device.allFiles()]).toEqual(device.isIos
      ? ['moved', 'new text', ['documents/media/new', 'documents/media/old']]
      : ['STORAGE_FULL', 'new text', ['caches/scratch/new', 'documents/media/old']])
  })
})
