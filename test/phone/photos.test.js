/* eslint-env jest */
import { unreleased } from 'expo-image-manipulator'
import fs from 'fs'
import path from 'path'

import { absolutePath, files } from '@platform/files'
import { photos } from '@platform/photos'

import { device } from './fakes/device'
import { makePicture, readPicture } from './fakes/pictures'

const readStored = stored => readPicture(fs.readFileSync(absolutePath(stored)))

function pickFromLibrary (...chosen) {
  device.nextPick(...chosen)
  return photos.pick('library')
}

async function prepareAndDiscard (picked) {
  const stored = await photos.prepare(picked)
  await photos.discard([picked])
  return stored
}

afterEach(() => expect(unreleased.size).toBe(0))

test.each([
  ['a small photo', makePicture({ width: 640, height: 480 }), { format: 'jpeg', width: 640, height: 480 }],
  ['a large photo on its side', makePicture({ width: 8000, height: 6000, orientation: 6 }), { format: 'jpeg', width: 3000, height: 4000 }],
  ['a long screenshot', makePicture({ format: 'png', width: 1080, height: 9000 }), { format: 'png', width: 1080, height: 9000 }],
  ['a GIF', Buffer.from('GIF89a\x20\0\x10\0'), { format: 'png', width: 32, height: 16 }]
])('prepares %s, and leaves no other copy', async (_, bytes, expected) => {
  const [picked] = await pickFromLibrary(bytes)
  const stored = await prepareAndDiscard(picked)
  expect(readStored(stored)).toEqual(expected)
  expect(path.extname(stored)).toBe(expected.format === 'png' ? '.png' : '.jpg')
  expect(device.allFiles()).toEqual([`caches/${stored}`])
})

test('a later pick spares the picks that still wait, and discard removes them', async () => {
  const [first, second] = await pickFromLibrary(makePicture({ width: 10 }), makePicture({ width: 20 }))
  await photos.discard([first, ...await pickFromLibrary(makePicture())])
  const stored = await prepareAndDiscard(second)
  expect(readStored(stored).width).toBe(20)
  expect(device.allFiles()).toEqual([`caches/${stored}`])
})

test.each(['camera', 'library'])('cancelling the %s gives no picks', async source => {
  expect(await photos.pick(source)).toEqual([])
})

test('only the camera of an iPhone needs a permission', async () => {
  device.deny('camera')
  expect(await pickFromLibrary(makePicture())).toHaveLength(1)
  expect(device.asked).toEqual([])
  device.nextPick(makePicture())
  expect(await photos.pick('camera').then(picks => picks.length, error => error.code)).toBe(device.isIos ? 'DENIED' : 1)
})

test('says when there is no camera', async () => {
  device.hasCamera = false
  await expect(photos.pick('camera')).rejects.toMatchObject({ code: 'REFUSED', message: 'This device has no camera' })
})

test('a camera that has no room for its photo names the cause', async () => {
  device.fillDisk()
  device.nextPick(makePicture())
  await expect(photos.pick('camera').then(([picked]) => photos.prepare(picked))).rejects.toMatchObject({ code: 'STORAGE_FULL' })
})

test.each([
  ['a file that is no picture', Buffer.from('<html>'), 'This file is not a picture that can be opened'],
  ['a photo that could not be downloaded', null, 'The phone did not hand over this photo. If it is in the cloud, download it first.']
])('refuses %s, and keeps no copy', async (_, bytes, message) => {
  const [picked] = await pickFromLibrary(bytes)
  await expect(photos.prepare(picked)).rejects.toMatchObject({ code: 'REFUSED', message })
  await photos.discard([picked])
  expect(device.allFiles()).toEqual([])
})

test.each(['before', 'after'])('a disk that fills %s the pick is named as the cause, and no cut-short photo is kept', async moment => {
  fs.mkdirSync(absolutePath('scratch'))
  if (moment === 'before') device.fillDisk()
  const [picked] = await pickFromLibrary(makePicture())
  device.fillDisk()
  await expect(photos.prepare(picked)).rejects.toMatchObject({ code: 'STORAGE_FULL' })
  await photos.discard([picked])
  expect(device.allFiles()).toEqual([])
})

test('a pick that failed on a full disk is prepared once there is room', async () => {
  fs.mkdirSync(absolutePath('scratch'))
  const [picked] = await pickFromLibrary(makePicture({ width: 77 }))
  device.fillDisk()
  await expect(photos.prepare(picked)).rejects.toMatchObject({ code: 'STORAGE_FULL' })
  device.freeDisk()
  const stored = await prepareAndDiscard(picked)
  expect(readStored(stored).width).toBe(77)
  expect(device.allFiles()).toEqual([`caches/${stored}`])
})

const cameraFile = id => path.join(device.temporary, `${device.isIos ? id : `rn_image_picker_lib_temp_${id}`}.jpg`)

test('a photo that the camera left to a killed app survives the clean-up at start', async () => {
  fs.writeFileSync(cameraFile('6F1C2B7A-0D3E-4C55-9A10-2B8E7F6D5C41'), makePicture({ width: 77 }))
  fs.writeFileSync(cameraFile('0A9B8C7D-6E5F-4A3B-8C1D-0E9F8A7B6C52'), '')
  const picks = await photos.recoverPicks()
  await files.clearScratch()
  expect(picks).toHaveLength(1)
  expect(readStored(await prepareAndDiscard(picks[0])).width).toBe(77)
  expect(await photos.recoverPicks()).toEqual([])
})

test.each(['jpeg', 'png'])('scales a %s for export in its own format, and leaves no copy', async format => {
  const [picked] = await pickFromLibrary(makePicture({ format, width: 2000, height: 1000 }))
  await files.move(await prepareAndDiscard(picked), 'media/photo')
  const { dataUri, ...size } = await photos.scaleForExport('media/photo', 500000)
  const [prefix, base64] = dataUri.split(',')
  expect(size).toEqual({ width: 1000, height: 500 })
  expect(prefix).toBe(`data:image/${format};base64`)
  expect(readPicture(Buffer.from(base64, 'base64'))).toEqual({ format, ...size })
  expect(device.allFiles()).toEqual(['documents/media/photo'])
})
