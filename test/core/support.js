/* eslint-env jest */
import fs from 'fs'
import os from 'os'
import path from 'path'
import { runSaga as runAlone } from 'redux-saga'

import { getQuestion, promptActions } from '@core/prompts'

import { launchApp } from '../services/app'

const apps = []
const directories = []

afterEach(async () => {
  for (const app of apps.splice(0)) await app.close()
  for (const directory of directories.splice(0)) fs.rmSync(directory, { recursive: true, force: true })
})

export function tempDirectory () {
  directories.push(fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-test-')))
  return directories.at(-1)
}

export const createClock = time => ({ time: +time, now () { return this.time } })

// An app that is closed and removed after the test. `extend` is as for launchApp.
export async function startApp (extend, directory = tempDirectory()) {
  const app = await launchApp(directory, extend)
  apps.push(app)
  return {
    ...app,
    async restart () {
      apps.splice(apps.indexOf(app), 1)
      await app.close()
      return startApp(extend, directory)
    },
    // Answers the next dialog, and gives it.
    async answer (key) {
      const question = await app.until(getQuestion)
      app.dispatch(promptActions.answered(key))
      return question
    }
  }
}

// Runs a saga that no command starts by itself.
export const runSaga = ({ dispatch, getState, services, db }, saga, ...args) =>
  runAlone({ dispatch, getState, context: { ...services, db } }, saga, ...args).toPromise()

export async function writeFile (files, filePath, content) {
  const writer = await files.openWriter(filePath)
  await writer.append(Buffer.from(content))
  await writer.close()
  return filePath
}
