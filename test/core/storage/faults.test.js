/* eslint-env jest */
import fs from 'fs'
import isEqual from 'lodash/isEqual'
import omit from 'lodash/omit'

import { getStartup, startupActions } from '@core/startup'

import { launchApp } from '../../services/app'
import { createClock, startApp, tempDirectory } from '../support'
import { answerAlways, assertSound, copyLibrary, readAllItems } from './inspect'
import { OPERATIONS } from './operations'
import { createSaboteur, FAULTS } from './saboteur'
import { addSample } from './sample'

const TIMEOUT_MS = 240000

let template, ids

beforeEach(async () => {
  // Autosave, Undo and clean-up wait for the test.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] })
  const app = await startApp(() => ({ clock: createClock(new Date(2026, 2, 14)) }))
  ids = await addSample(app)
  await app.db.close()
  template = app.directory
})

afterEach(() => jest.useRealTimers())

// All that the owner can see, without the ids that differ from run to run.
const readLibrary = async app => JSON.parse(JSON.stringify({
  folders: await app.sql('SELECT name, color, itemCount, updatedAt FROM folder ORDER BY name'),
  items: (await readAllItems(app)).map(item => omit(item, ['id', 'folderId', 'filePath'])),
  tags: await app.sql('SELECT name FROM tag ORDER BY name'),
  events: await app.sql('SELECT kind, at FROM activityEvent ORDER BY at, kind'),
  searches: await app.sql('SELECT query FROM recentSearch'),
  preferences: await app.sql("SELECT key, value FROM preference WHERE key <> 'unsavedRecording' ORDER BY key")
}))

// Runs the operation on a copy of the sample under `sabotage`, which gives the function that ends it.
// A reported failure must have changed nothing, and Retry must then work.
async function attempt (prepare, sabotage, expected) {
  const directory = tempDirectory()
  copyLibrary(template, directory)
  const saboteur = createSaboteur()
  const app = await launchApp(directory, services => ({ ...saboteur.extend(services), clock: createClock(new Date(2026, 2, 15)) }))
  answerAlways(app, 'confirm', 'discard')
  const perform = await prepare(app, ids)
  await saboteur.disarm()
  const before = await readLibrary(app)

  const relent = await sabotage(app, saboteur)
  const error = await perform().then(() => null, error => error)
  const victim = await relent(error)
  try {
    if (!app.select(getStartup).isOpen) {
      // The recovery screen is showing, and its Try again finishes the work.
      await app.run(startupActions.launch())
    } else if (error) {
      expect(await readLibrary(app)).toEqual(before)
      await perform()
    }
    await saboteur.disarm()
    const after = await readLibrary(app)
    if (expected) expect(after).toEqual(expected)
    await app.run(startupActions.launch())
    await assertSound(app)
    return { victim, error, after, hasChanged: !isEqual(after, before) }
  } catch (failure) {
    throw new Error(`After failing ${victim}: ${failure.message}`)
  } finally {
    await app.close()
    fs.rmSync(directory, { recursive: true })
  }
}

const undisturbed = prepare => attempt(prepare, (_, saboteur) => saboteur.disarm)

describe.each(Object.entries(OPERATIONS))('%s', (name, prepare) => {
  test.each(Object.keys(FAULTS))('is wholly done or wholly undone when each call in turn meets %s', async faultName => {
    const { after, error, hasChanged } = await undisturbed(prepare)
    expect([error, hasChanged]).toEqual([null, name !== 'cleaning up'])
    let call = 0
    const failOne = (_, saboteur) => {
      saboteur.arm(FAULTS[faultName], call)
      return saboteur.disarm
    }
    while ((await attempt(prepare, failOne, after)).victim) call++
    expect(call).toBeGreaterThan(2)
  }, TIMEOUT_MS)
})

test.each(['creating a note', 'editing a note'])('%s fails whole at each page where SQLite really runs out of room', async name => {
  const { after } = await undisturbed(OPERATIONS[name])
  let spare = 0
  async function capPages (app) {
    await app.sql('VACUUM')
    await app.sql(`PRAGMA max_page_count = ${(await app.sql('PRAGMA page_count'))[0].page_count + spare}`)
    return async error => {
      await app.sql('PRAGMA max_page_count = 1000000')
      return error?.code
    }
  }
  for (let code; (code = (await attempt(OPERATIONS[name], capPages, after)).victim); spare++) expect(code).toBe('STORAGE_FULL')
  expect(spare).toBeGreaterThan(2)
}, TIMEOUT_MS)

test('a first launch that fails at any call opens an empty library at Try again', async () => {
  for (let call = 0, victim = true; victim; call++) {
    const saboteur = createSaboteur()
    saboteur.arm(FAULTS['an I/O error'], call)
    const app = await startApp(saboteur.extend)
    victim = await saboteur.disarm()
    await app.run(startupActions.launch())
    await app.addFolder('Biology')
    await app.db.close()
    fs.rmSync(app.directory, { recursive: true })
  }
}, TIMEOUT_MS)
