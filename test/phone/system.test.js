/* eslint-env jest */
import { AppState, Linking } from 'react-native'

import { clipboard } from '@platform/clipboard'
import { newId } from '@platform/ids'
import { lifecycle } from '@platform/lifecycle'
import { links } from '@platform/links'
import { permissions } from '@platform/permissions'

import { device } from './fakes/device'

test('a refused microphone stays refused until the owner allows it in the settings', async () => {
  device.deny('microphone')
  expect([await permissions.request('microphone'), await permissions.request('microphone')]).toEqual([false, false])
  expect([await permissions.openSettings(), device.settingsOpened]).toEqual([true, 1])
  device.allow('microphone')
  expect(await permissions.request('microphone')).toBe(true)
})

test('a link goes to the system, and a phone with no browser says so', async () => {
  Linking.openURL.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error('No Activity found to handle Intent'))
  await links.open('https://example.com/a')
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/a')
  await expect(links.open('https://example.com/b')).rejects.toMatchObject({ code: 'REFUSED' })
})

test('copies text', async () => {
  await clipboard.copy('Cells 🧫')
  expect(device.clipboard).toBe('Cells 🧫')
})

test('leaving is reported once, as soon as the app turns inactive', () => {
  const listener = jest.fn()
  const unsubscribe = lifecycle.subscribe(listener)
  const [, emit] = AppState.addEventListener.mock.lastCall
  emit('inactive')
  expect(listener.mock.calls).toEqual([['background']])
  emit('background')
  emit('active')
  expect(listener.mock.calls).toEqual([['background'], ['foreground']])
  unsubscribe()
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled()
})

test('ids are distinct UUIDs', () => {
  const ids = Array.from({ length: 100 }, newId)
  expect(new Set(ids).size).toBe(100)
  expect(ids[0]).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/)
})
