/* eslint-env jest */
import { act, screen } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

import { photos } from '@platform/photos'
import { useDraftField } from '@views/hooks'
import { kindViews } from '@views/kinds'

import { add, back, expectRows, field, find, startInFolder, tap, type } from './driver'
import { device } from './fakes/device'
import { makePicture } from './fakes/pictures'

afterEach(() => jest.restoreAllMocks())

// As on Android: the newest listener is asked first, until one takes the press.
function installBackButton () {
  const listeners = []
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
    listeners.unshift(listener)
    return { remove: () => listeners.splice(listeners.indexOf(listener), 1) }
  })
  return () => act(async () => { listeners.some(listener => listener()) })
}

test('the Back button closes a menu, then a sheet, and then saves and leaves the editor', async () => {
  const pressBack = installBackButton()
  await startInFolder()
  await add('Note')
  await tap('Item options')
  await pressBack()
  expect(screen.queryByRole('menuitem')).toBeNull()

  await tap('Edit tags')
  await type('Add a tag', 'exam')
  await pressBack()
  expect(await find('button', 'Tag exam')).toBeOnTheScreen()

  await type('Note', 'last words')
  await pressBack()
  await expectRows([/last words, exam/])
})

test('a crash in an editor shows a way back, and loses no draft', async () => {
  const { Editor } = kindViews.note
  let isBroken = true
  jest.spyOn(console, 'error').mockImplementation(() => {})
  jest.spyOn(kindViews.note, 'Editor').mockImplementation(props => {
    if (useDraftField(props.id, 'body').includes('crash') && isBroken) throw new Error('broken')
    return <Editor {...props} />
  })
  await startInFolder()
  await add('Note')
  await type('Note', 'before the crash')
  await screen.findByText('This screen stopped')
  isBroken = false
  await tap('Try again')
  expect(await field('Note')).toHaveDisplayValue('before the crash')

  isBroken = true
  await type('Note', 'a second crash')
  await back()
  await expectRows([/a second crash/])
})

test('a denied camera is explained, and Open Settings opens them', async () => {
  device.deny('camera')
  await startInFolder()
  expect(device.asked).toEqual([])
  device.nextPick()
  await add('Photo (Camera)')
  if (device.isIos) await tap('Open Settings')
  // Android lends its own camera app, which needs no permission of ours.
  expect([device.asked, device.settingsOpened]).toEqual(device.isIos ? [['camera'], 1] : [[], 0])
  expect(await screen.findByText('Add your first item')).toBeOnTheScreen()
})

test('a photo taken on a full disk waits for Retry', async () => {
  await startInFolder()
  device.nextPick(makePicture())
  const { prepare } = photos
  jest.spyOn(photos, 'prepare').mockImplementationOnce(pick => {
    device.fillDisk()
    return prepare(pick)
  })
  await add('Photo (Camera)')
  await find('heading', 'Not saved: storage is full')
  device.freeDisk()
  await tap('Retry')
  await field('Caption')
  expect(device.allFiles().filter(file => /jpg$|original$/.test(file))).toEqual([expect.stringMatching(/^documents\/media\//)])
})
