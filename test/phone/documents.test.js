/* eslint-env jest */
import fs from 'fs'

import { documents } from '@platform/documents'
import { absolutePath } from '@platform/files'

import { device } from './fakes/device'
import { saver } from './fakes/documents-picker'

const bytes = Buffer.from('the contents')

async function pickOne (file) {
  device.nextPick({ name: 'Résumé 100% #2.pdf', bytes, ...file })
  return documents.pick('pdf')
}

test('a cancelled pick gives null', async () => {
  expect(await documents.pick('zip')).toBeNull()
})

test('a pick is copied in, and no other copy stays', async () => {
  const picked = await pickOne()
  expect(picked).toMatchObject({ name: 'Résumé 100% #2.pdf', size: bytes.length })
  await documents.copyIn(picked, 'scratch/in.pdf')
  await documents.discard(picked)
  expect(fs.readFileSync(absolutePath('scratch/in.pdf'))).toEqual(bytes)
  expect(device.allFiles()).toEqual(['caches/scratch/in.pdf'])
})

test('a discarded pick leaves nothing', async () => {
  const picked = await pickOne({ isAnonymous: true })
  expect(picked).toMatchObject({ name: null, size: null })
  await documents.discard(picked)
  expect(device.allFiles()).toEqual([])
})

test('a copy onto a full disk says so, and leaves nothing', async () => {
  const picked = await pickOne()
  device.fillDisk()
  await expect(documents.copyIn(picked, 'scratch/in.pdf')).rejects.toMatchObject({ code: 'STORAGE_FULL' })
  expect(device.allFiles()).toEqual([])
})

if (!device.isIos) {
  test('a copy that fills the disk says so, and leaves nothing', async () => {
    await expect(documents.copyIn(await pickOne({ fillsDisk: true }), 'scratch/in.pdf')).rejects.toMatchObject({ code: 'STORAGE_FULL' })
    expect(device.allFiles()).toEqual([])
  })
}

describe('saving', () => {
  const save = async () => {
    await documents.copyIn(await pickOne(), 'scratch/out.zip')
    return documents.save('scratch/out.zip', 'My backup.zip')
  }
  afterEach(() => expect(device.allFiles()).toEqual([]))

  test('hands the file over under its name', async () => {
    expect(await save()).toBe(true)
    expect(saver.saved).toEqual([{ name: 'My backup.zip', bytes }])
  })

  test('gives false when cancelled', async () => {
    saver.answer = 'cancel'
    expect(await save()).toBe(false)
  })

  test.each(['error', 'full'])('fails when the place answers "%s"', async answer => {
    saver.answer = answer
    await expect(save()).rejects.toThrow()
  })
})
