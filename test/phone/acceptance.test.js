/* eslint-env jest */
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { sheet } from 'react-native-share'

import { readPdf, stopPdfTools } from '../services/pdf-tools'
import { samplePdf } from '../services/sample-pdf'
import {
  add, addLink, addNote, back, choose, expectRows, field, find, launch, openFolder, press, startInFolder, tap, type
} from './driver'
import { device } from './fakes/device'
import { makePicture } from './fakes/pictures'
import { sound } from './fakes/sound'

afterAll(stopPdfTools)

const mediaFiles = () => device.allFiles().filter(file => file.startsWith('documents/media/'))

async function addPhoto () {
  device.nextPick(makePicture())
  await add('Photo (Library)')
  await field('Caption')
  await back()
}

async function addThreeItems () {
  await addNote({ title: 'Cells', body: 'Mitochondria make energy.' })
  await addPhoto()
  await addLink('example.org/cells')
}

test('1: create a folder', async () => {
  await launch()
  await tap('Create folder')
  await type('Folder name', 'Biology')
  await press('radio', 'Green')
  await tap('Save')
  expect(await find('button', 'Biology, 0 items, green')).toHaveTextContent(/Biology0 items/)
  expect(screen.getByTestId('folder-colour')).toHaveStyle({ backgroundColor: '#2E9E4F' })
})

test('2 and 3: add a tagged note, and filter by tag', async () => {
  await startInFolder()
  await addNote({ title: 'Cells', tag: 'exam' })
  await expectRows([/^Cells/])
  await addNote({ title: 'Plants' })
  await expectRows([/^Plants/, /^Cells/])
  await press('checkbox', 'exam')
  await expectRows([/^Cells/])
})

test('4: pin an item', async () => {
  await startInFolder()
  await addNote({ title: 'Cells', body: 'Membranes' })
  await tap(/^Cells, /)
  await press('switch', 'Pin')
  await back()
  await back()
  await tap('Cells, Membranes, pinned Note')
  expect(await field('Note')).toHaveDisplayValue('Membranes')
})

test('5: search and open', async () => {
  await startInFolder()
  await addNote({ title: 'Cells', body: 'mitochondria' })
  await back()
  await press('tab', 'Search')
  await type('Search all folders', 'mito')
  const result = await screen.findByTestId('search-result')
  expect(result).toHaveTextContent(/Cells.*Biology/)
  fireEvent.press(result)
  expect(await field('Note')).toHaveDisplayValue('mitochondria')
  await back()
  expect(await find('heading', 'Biology')).toBeOnTheScreen()
})

test('6: denied microphone', async () => {
  device.deny('microphone')
  await startInFolder()
  await add('Voice')
  await tap('Open Settings')
  expect(device.settingsOpened).toBe(1)
  expect(await screen.findByText('Add your first item')).toBeOnTheScreen()
})

test('7: record and play back', async () => {
  await startInFolder()
  await add('Voice')
  await tap('Record')
  await screen.findByText('Recording')
  sound.pass(10_000)
  await tap('Stop')
  expect(await screen.findByTestId('duration')).toHaveTextContent('0:10')
  fireEvent(screen.getByTestId('slider'), 'slidingComplete', 5)
  await tap('Play')
  await find('button', 'Pause')
  await act(async () => sound.pass(1000))
  expect(screen.getByTestId('position')).toHaveTextContent('0:06')
  expect(sound.output()).toBe('speaker')
  await press('radio', 'Earpiece')
  await waitFor(() => expect(sound.output()).toBe('earpiece'))
})

test('8: import a PDF', async () => {
  await startInFolder()
  device.nextPick({ name: 'Cells.pdf', bytes: await samplePdf(3) })
  await add('PDF')
  await screen.findByText(/^3 pages · /)
  await launch()
  await openFolder('Biology')
  await tap(/^Cells, /)
  expect(await screen.findByTestId('pdf of 3 pages')).toBeOnTheScreen()
})

test('9: checklist progress', async () => {
  await startInFolder()
  await add('Checklist')
  await type('Title', 'Kit')
  await tap('Add entry')
  await type('Entry', 'pen\nink\npad\nmap')
  await press('checkbox', 'pen')
  await press('checkbox', 'pad')
  await back()
  await launch()
  await openFolder('Biology')
  await tap(/^Kit, /)
  expect(await find('checkbox', 'pad')).toBeChecked()
  expect(screen.getByText('2/4 done')).toBeOnTheScreen()
})

test('10: export a folder', async () => {
  await startInFolder()
  await addThreeItems()
  await tap('Folder options')
  await choose('Export PDF')
  await waitFor(() => expect(sheet.received).toHaveLength(1), { timeout: 45000 })
  const { pages: [cover, ...pages] } = await readPdf(sheet.received[0].bytes)
  expect(sheet.received[0].name).toMatch(/^Biology \d{4}-\d\d-\d\d\.pdf$/)
  expect(cover.text).toMatch(/^Biology\n.*\n3 items$/)
  expect(pages.map(page => page.text).join()).toContain('Mitochondria make energy.')
  expect(pages.flatMap(page => page.images)).toHaveLength(1)
  expect(pages.flatMap(page => page.links)).toEqual(['https://example.org/cells'])
})

test('11: dashboard activity', async () => {
  await startInFolder()
  await addThreeItems()
  await back()
  await press('tab', 'Dashboard')
  expect(await screen.findByLabelText(/each day: today 3, other days 0$/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Content breakdown: Note 34%, Photo 33%, Link 33%')).toBeOnTheScreen()
})

test('12: delete a folder', async () => {
  await startInFolder()
  await addPhoto()
  expect(mediaFiles()).toHaveLength(1)
  await launch()
  await openFolder('Biology')
  await tap('Folder options')
  await choose('Delete folder')
  await tap('Delete')
  expect(await screen.findByText('No folders yet')).toBeOnTheScreen()
  expect(device.allFiles().filter(file => /\.jpg$/.test(file))).toEqual([])
})
