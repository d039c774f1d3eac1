/* eslint-env jest */
// What each screen must show and offer, on a library that holds all six types.
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '@components/icon'

import { samplePdf } from '../services/sample-pdf'
import { add, addNote, back, choose, createFolder, expectRows, field, find, openFolder, press, startInFolder, tap, type } from './driver'
import { device } from './fakes/device'
import { makePicture } from './fakes/pictures'
import { sound } from './fakes/sound'

const GREEN = '#2E9E4F'

const labelsOf = role => screen.getAllByRole(role)
  .map(control => control.props.accessibilityLabel ?? within(control).getByText(/./).props.children)
const iconsIn = element => within(element).UNSAFE_getAllByType(Icon).map(({ props }) => props)

async function record (ms) {
  await add('Voice')
  await tap('Record')
  await screen.findByText('Recording')
  sound.pass(ms)
  await tap('Stop')
  await screen.findByTestId('duration')
}

const MAKERS = {
  async Photo () {
    device.nextPick(makePicture())
    await add('Photo (Library)')
  },
  Voice: () => record(2000),
  async PDF () {
    device.nextPick({ name: 'Cells.pdf', bytes: await samplePdf(1) })
    await add('PDF')
  },
  async Link () {
    await add('Link')
    await type('Web address', 'example.org')
    await type('Note', 'to read')
  },
  Checklist: () => add('Checklist'),
  Note: () => add('Note')
}

test('every type is added from the + menu with the filter’s tags, has the shared editor, and shows in its row and on Home', async () => {
  await startInFolder()
  await addNote({ title: 'First', tag: 'exam' })
  await press('checkbox', 'exam')
  await tap('Add item')
  expect(labelsOf('menuitem')).toEqual(['Note', 'Photo (Camera)', 'Photo (Library)', 'Voice', 'PDF', 'Link', 'Checklist'])
  await choose('Note')
  await back()
  expect(device.asked).toEqual([])

  for (const [name, make] of Object.entries(MAKERS)) {
    await make()
    await type('Title', `My ${name}`)
    await find('button', 'Tag exam')
    await find('button', 'Delete')
    await press('switch', 'Pin')
    await back()
  }
  await expectRows([
    /^My Note, \d\d:\d\d, exam, Note, pinned$/,
    /^My Checklist, .*exam, Checklist, pinned$/,
    /^My Link, .*https:\/\/example.org to read, exam, Link, pinned$/,
    /^My PDF, .*1 page · .*exam, PDF, pinned$/,
    /^My Voice, .*0:02, exam, Voice note, pinned$/,
    /^My Photo, .*exam, Photo, pinned$/,
    /^First, .*exam, Note$/
  ])
  const rows = screen.getAllByTestId('item-row')
  const typeIcons = rows.slice(0, 6).map(row => iconsIn(row)[0].name)
  expect(new Set(typeIcons).size).toBe(6)
  expect(rows.map(row => iconsIn(row).some(icon => icon.name === 'pin'))).toEqual([...Array(6).fill(true), false])
  expect(rows[2]).toHaveTextContent(/My Link.*\d\d:\d\d.*to readexam$/)

  await back()
  await find('button', /^My Note, pinned/)
  const cards = screen.getAllByRole('button', { name: /, pinned / }).slice(0, 5)
  expect(cards.map(card => iconsIn(card)[0])).toMatchObject(typeIcons.slice(0, 5).map(name => ({ name, color: GREEN })))

  await press('tab', 'Dashboard')
  for (const name of ['Folders: 1', 'Items: 7', 'Pinned: 6', /^Storage used: [\d.]+ KB$/]) await screen.findByLabelText(name)
})

test('a folder shows its colour and its menu, a swipe unpins, and Home then hides the strip', async () => {
  await startInFolder()
  const colours = []
  for (let view = await find('heading', 'Biology'); view; view = view.parent) colours.push(view.props.style?.[1]?.borderBottomColor)
  expect(colours).toContain(GREEN)
  await addNote({ title: 'Cells' })
  await tap('Options for Cells')
  await choose('Pin')
  await expectRows([/pinned$/])
  act(() => screen.UNSAFE_getByType(ReanimatedSwipeable).props.onSwipeableOpenStartDrag())
  fireEvent.press(screen.getByText('Unpin', { includeHiddenElements: true }))
  await expectRows([/Note$/])

  await tap('Folder options')
  expect(labelsOf('menuitem')).toEqual(['Export PDF', 'Edit folder', 'Delete folder'])
  await choose('Edit folder')
  await tap('Save')
  await back()
  await find('button', 'Biology, 1 item, green')
  expect(screen.queryByRole('heading', { name: 'Pinned' })).toBeNull()
  expect(labelsOf('tab')).toEqual(['Home', 'Search', 'Dashboard', 'Settings'])
})

test('Home sorts by the date of creation, and a submitted search joins the recents once', async () => {
  const expectFolders = names => waitFor(() => expect(labelsOf('button').flatMap(label => label.match(/^\w+(?=, \d)/) ?? [])).toEqual(names))
  await startInFolder()
  await back()
  await createFolder('Zoology')
  await openFolder('Biology')
  await addNote({ title: 'Cells' })
  await back()
  await expectFolders(['Biology', 'Zoology'])
  await press('radio', 'Created')
  await expectFolders(['Zoology', 'Biology'])

  await press('tab', 'Search')
  for (const query of ['cells', 'typed only', 'cells']) {
    await type('Search all folders', query)
    if (query === 'cells') fireEvent(await field('Search all folders'), 'submitEditing')
  }
  await tap('Clear search')
  await find('button', 'cells')
  expect(labelsOf('button').filter(label => /cells|typed/.test(label))).toEqual(['cells'])
})

test('the skip buttons move by 15 s, and stop at the start', async () => {
  await startInFolder()
  await record(60_000)
  const positions = []
  for (const way of ['Forward', 'Forward', 'Back', 'Back', 'Back']) {
    await tap(`${way} 15 seconds`)
    await act(async () => sound.pass(0))
    positions.push(screen.getByTestId('position').props.children)
  }
  expect(positions).toEqual(['0:15', '0:30', '0:15', '0:00', '0:00'])
})
