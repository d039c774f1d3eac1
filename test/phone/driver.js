/* eslint-env jest */
// The whole app on the phone's adapters, used by what its screens say.
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native'

import { startupActions } from '@core/startup'
import { createStore } from '@core/store'
import { services, widgets } from '@platform/index'
import { Root } from '@views/root'

configure({ asyncUtilTimeout: 20000 })

let running = null
const abandoned = []

async function quit () {
  running?.view.unmount()
  await running?.store.close()
  running = null
}

afterEach(async () => {
  await quit()
  for (const store of abandoned.splice(0)) await store.close()
})

export const find = (role, name) => screen.findByRole(role, { name })
export const field = label => screen.findByLabelText(label)
export const rowLabels = () => screen.queryAllByTestId('item-row').map(row => row.props.accessibilityLabel)
export const expectRows = patterns => waitFor(() => expect(rowLabels()).toEqual(patterns.map(pattern => expect.stringMatching(pattern))))

export async function press (role, name) {
  const control = await find(role, name)
  await act(async () => { fireEvent.press(control) })
}

export const tap = name => press('button', name)
export const choose = name => press('menuitem', name)
export const type = async (label, text) => fireEvent.changeText(await field(label), text)

// Starts the app, or starts it again.
export async function launch () {
  await quit()
  const store = createStore(services)
  await store.dispatch(startupActions.launch())
  running = { store, view: render(<Root store={store} widgets={widgets} />) }
  await find('heading', 'Home')
}

// The old store is abandoned, so that none of its work gets to tidy up.
export async function launchAfterKill () {
  const { view, store } = running
  view.unmount()
  running = null
  await launch()
  abandoned.push(store)
}

export async function back () {
  const button = await find('button', 'Back')
  fireEvent.press(button)
  await waitFor(() => expect(button).not.toBeOnTheScreen())
}

export async function createFolder (name, colour = 'Green') {
  await tap('New Folder')
  await type('Folder name', name)
  await press('radio', colour)
  await tap('Save')
}

export const openFolder = name => tap(new RegExp(`^${name}, `))

export async function startInFolder () {
  await launch()
  await createFolder('Biology')
  await openFolder('Biology')
}

export async function add (menuRow) {
  await tap('Add item')
  await choose(menuRow)
}

export async function addNote ({ title, body = '', tag }) {
  await add('Note')
  await type('Title', title)
  await type('Note', body)
  if (tag) {
    await tap('Edit tags')
    await type('Add a tag', tag)
    fireEvent(await field('Add a tag'), 'submitEditing')
    await tap('Done')
  }
  await back()
}

export async function addLink (address) {
  await add('Link')
  await type('Web address', address)
  await tap('Save')
  await find('button', 'Add item')
}
