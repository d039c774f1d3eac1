/* eslint-env jest */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { add, back, expectRows, field, find, press, startInFolder, tap, type } from './driver'
import { device } from './fakes/device'

const rows = () => screen.getAllByRole('checkbox').map(({ props }) => `${props.accessibilityState.checked ? 'x ' : ''}${props.accessibilityLabel}`)
const input = () => screen.getByLabelText('Entry')
const pause = () => act(() => new Promise(resolve => setTimeout(resolve, 300)))
const placeCaret = at => fireEvent(input(), 'selectionChange', { nativeEvent: { selection: { start: at, end: at } } })
const backspace = () => fireEvent(input(), 'keyPress', { nativeEvent: { key: 'Backspace' } })

// Events that a keyboard sends together, however slow this machine is.
function together (send) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now())
  send()
  clock.mockRestore()
}

async function startList (text) {
  await startInFolder()
  await add('Checklist')
  await tap('Add entry')
  await type('Entry', text)
  await pause()
}

test('Enter and a paste arrive as text, and the same input carries on', async () => {
  await startList('teh')
  const first = await field('Entry')
  await type('Entry', 'the\n')
  await pause()
  await type('Entry', '☑ pen\n☑ ink\n☐ pad')
  expect(rows()).toEqual(['the', 'x pen', 'x ink', 'pad'])
  expect(input()).toBe(first)
  await back()
  await expectRows([/2\/4 done/])
})

test('keys that outrun Enter do not double the line', async () => {
  await startList('pen')
  together(() => ['pen\n', 'pen\ni', 'pen\nin', 'ink'].forEach(text => fireEvent.changeText(input(), text)))
  expect(rows()).toEqual(['pen', 'ink'])
})

test('Backspace joins only at the start, and only when it changed no text', async () => {
  await startList('lab \nxxcoat')
  placeCaret(2)
  backspace()
  await pause()

  together(() => {
    fireEvent.changeText(input(), 'xcoat')
    placeCaret(0)
    backspace()
  })
  await pause()
  backspace()
  fireEvent.changeText(input(), 'coat')
  await pause()
  expect(rows()).toEqual(['lab', 'coat'])

  backspace()
  await find('checkbox', 'labcoat')
})

test('a screen reader gets the ticks, the progress and the moves', async () => {
  await startList('pen\nink')
  await press('checkbox', 'ink')
  expect(screen.getByText('1/2 done')).toBeOnTheScreen()
  const box = await find('checkbox', 'ink')
  const { name } = box.props.accessibilityActions.find(action => action.label === 'Move up')
  fireEvent(box, 'accessibilityAction', { nativeEvent: { actionName: name } })
  expect(rows()).toEqual(['x ink', 'pen'])
})

test('Back straight after a tick that cannot be saved asks first, and the swipe back is held until it is', async () => {
  const isSwipeHeld = () => screen.UNSAFE_queryAllByProps({ preventNativeDismiss: true }).length > 0
  await startList('pen')
  await screen.findByText('Saved')
  expect(isSwipeHeld()).toBe(false)

  device.fillDisk()
  const [box, backButton] = [await find('checkbox', 'pen'), await find('button', 'Back')]
  fireEvent.press(box)
  fireEvent.press(backButton)
  await tap('Keep editing')
  expect(screen.getByText('Not saved')).toBeOnTheScreen()
  await waitFor(() => expect(isSwipeHeld()).toBe(true))

  device.freeDisk()
  await tap('Retry')
  await waitFor(() => expect(isSwipeHeld()).toBe(false))
  await back()
  await expectRows([/1\/1 done/])
})
