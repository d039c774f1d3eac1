/* eslint-env jest */
import { captureActions } from '@core/capture'
import { AppError, errorCodes } from '@core/utils'

import { startApp } from './support'

test.each([
  ['camera', 'The camera is needed to take a photo.'],
  ['library', 'Access to your photos is needed to add one.']
])('a denied %s is explained, offers Open Settings and adds nothing', async (source, reason) => {
  const permissions = { openSettings: jest.fn(() => true) }
  const app = await startApp(() => ({ permissions, photos: { pick () { throw new AppError(errorCodes.DENIED, 'denied') } } }))
  const adding = app.run(captureActions.addPhotos({ source, folderId: await app.addFolder('Biology') }))
  const { message, choices } = await app.answer('settings')
  expect(message).toContain(reason)
  expect(choices).toContainEqual({ key: 'settings', label: 'Open Settings' })
  expect([await adding, await app.sql('SELECT id FROM item')]).toEqual([[], []])
  expect(permissions.openSettings).toHaveBeenCalledTimes(1)
})
