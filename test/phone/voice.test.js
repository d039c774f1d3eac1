/* eslint-env jest */
// The core's recorder and player on the phone's adapters.
import fs from 'fs'
import os from 'os'
import path from 'path'
import { AppState } from 'react-native'

import { getNotice } from '@core/notices'
import { getPlayback, getPosition, playbackActions } from '@core/playback'
import { getQuestion, promptActions } from '@core/prompts'
import { getMeter, getRecorderPhase, recorderActions } from '@core/recorder'
import { files } from '@platform/files'
import { player } from '@platform/player'
import { recorder } from '@platform/recorder'
import { sqlite } from '@platform/sqlite'

import { launchApp } from '../services/app'
import { device } from './fakes/device'
import { display } from './fakes/keep-awake'
import { sound } from './fakes/sound'

const TWO_HOURS = 7_200_000
const onAndroid = device.isIos ? () => {} : test

let app, folderId

async function launch (replacements) {
  app = await launchApp(device.documents, () => ({ files, player, recorder, sqlite, ...replacements }))
}

beforeEach(async () => {
  await launch()
  folderId = await app.addFolder('Biology')
})

afterEach(async () => {
  jest.restoreAllMocks()
  await app.close()
})

const items = () => app.sql('SELECT durationMs, filePath FROM item')
const audioFiles = () => device.allFiles().filter(file => file.includes('.m4a'))
const dialog = () => {
  const { title, message } = app.select(getQuestion)
  return `${title}. ${message}`
}

// Gives { done }, the recording's outcome.
async function begin () {
  const done = app.dispatch(recorderActions.record({ folderId, tags: ['exam'] }))
  await app.until(state => getRecorderPhase(state) === 'recording')
  return { done }
}

async function record (ms, end = () => app.dispatch(recorderActions.stop())) {
  const { done } = await begin()
  sound.pass(ms)
  await end()
  expect(await done).toMatchObject({ ok: true })
}

async function expectSaved (durationMs) {
  const saved = await items()
  expect(saved).toMatchObject([{ durationMs }])
  expect(audioFiles()).toEqual([`documents/${saved[0].filePath}`])
  expect(sound.recorders.size).toBe(0)
  expect(sound.mode.allowsRecording).toBe(false)
}

describe('recording', () => {
  test('is AAC at 44.1 kHz, mono and 128 kbps, and keeps its duration though the recorder then reads 0', async () => {
    await record(10_000, async () => {
      expect([...sound.recorders][0].options).toMatchObject({
        extension: '.m4a',
        sampleRate: 44100,
        numberOfChannels: 1,
        bitRate: 128000,
        ...(device.isIos ? { outputFormat: 'aac ' } : { outputFormat: 'mpeg4', audioEncoder: 'aac' })
      })
      await app.until(state => getMeter(state).elapsedMs)
      expect(app.select(getMeter).toObject()).toEqual({ elapsedMs: 10_000, level: 0.5 })
      app.dispatch(recorderActions.stop())
    })
    await expectSaved(10_000)
    expect(await app.sql('SELECT name FROM tag')).toEqual([{ name: 'exam' }])
    expect(app.select(getQuestion)).toBeNull()
  })

  test('of exactly 1 s is kept', async () => {
    await record(1000)
    await expectSaved(1000)
  })

  test.each([0, 999])('of %i ms is discarded with a notice', async ms => {
    await record(ms)
    expect(app.select(getNotice).message).toMatch(/shorter than 1 second/)
    expect([await items(), audioFiles()]).toEqual([[], []])
  })

  test('is stopped and saved by a call', async () => {
    await record(60_000, async () => {
      await app.until(state => getMeter(state).elapsedMs)
      sound.startCall()
      sound.pass(5000)
    })
    await expectSaved(device.isIos ? 60_000 : 65_000)
    expect(dialog()).toMatch(/^Recording stopped and saved.*a call/)
  })

  test('goes on in a very quiet room, and with the screen locked', async () => {
    sound.decibels = -90
    await record(1000, async () => {
      sound.enterBackground()
      sound.pass(59_000)
      await app.until(state => getMeter(state).elapsedMs === 60_000)
      app.dispatch(recorderActions.stop())
    })
    await expectSaved(60_000)
    expect(app.select(getQuestion)).toBeNull()
  })

  test('stops at 2 hours and is saved, even while timers are frozen', async () => {
    const freezes = ['setInterval', 'setTimeout'].map(name => jest.spyOn(global, name).mockReturnValue(0))
    await record(TWO_HOURS + 60_000, () => {})
    freezes.forEach(freeze => freeze.mockRestore())
    await expectSaved(TWO_HOURS)
    expect(dialog()).toMatch(/2 hours/)
  })

  onAndroid('without notifications keeps the screen on, and is saved on leaving the app', async () => {
    device.deny('notifications')
    await record(4000, () => {
      expect(display.isKeptAwake).toBe(true)
      sound.enterBackground()
      AppState.addEventListener.mock.calls.at(-1)[1]('background')
    })
    await expectSaved(4000)
    expect(dialog()).toMatch(/notification/)
    expect(display.isKeptAwake).toBe(false)
  })

  onAndroid('is saved when its notification stops it', async () => {
    await record(4000, () => [...sound.recorders][0].finish())
    await expectSaved(4000)
  })

  test('is kept after a failed stop, with a warning, and the player says that it cannot play', async () => {
    sound.failsToStop = true
    await record(4000)
    await expectSaved(4000)
    expect(dialog()).toMatch(/may not play/)
    app.dispatch(playbackActions.open(await files.locate((await items())[0].filePath)))
    await app.until(state => getPlayback(state).hasFailed)
  })

  test('that cannot start says so, and leaves nothing for the next launch', async () => {
    device.deny('microphone')
    expect(await app.dispatch(recorderActions.record({ folderId }))).toMatchObject({ error: { message: expect.stringMatching(/microphone/) } })
    await app.close()
    await launch()
    expect([app.select(getQuestion), audioFiles(), sound.recorders.size]).toEqual([null, [], 0])
  })

  test.each([['retry', 1], ['discard', 0]])('that cannot be saved waits for the answer: %s', async (answer, count) => {
    await record(4000, async () => {
      device.fillDisk()
      app.dispatch(recorderActions.stop())
      expect((await app.until(getQuestion)).title).toBe('Not saved: storage is full')
      expect(audioFiles()).toHaveLength(1)
      device.freeDisk()
      app.dispatch(promptActions.answered(answer))
    })
    expect([(await items()).length, audioFiles().length]).toEqual([count, count])
  })

  test('killed before any step is lost with a message until its file is finished, and from then on is saved once', async () => {
    const images = fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-kills-'))
    let count = 0
    const copyDisk = () => fs.cpSync(device.documents, path.join(images, `${count++}`), { recursive: true })
    await record(4000, () => {
      copyDisk()
      for (const [owner, method] of [[app.db, 'write'], [app.db, 'free'], [require('@dr.pogodin/react-native-fs'), 'moveFile']]) {
        const real = owner[method]
        jest.spyOn(owner, method).mockImplementation((...args) => {
          copyDisk()
          return real(...args)
        })
      }
      app.dispatch(recorderActions.stop())
    })
    jest.restoreAllMocks()

    const outcomes = []
    for (let image = 0; image < count; image++) {
      await app.close()
      fs.rmSync(device.documents, { recursive: true })
      fs.renameSync(path.join(images, `${image}`), device.documents)
      await launch()
      const title = app.select(getQuestion)?.title ?? 'Saved'
      await app.close()
      await launch()
      expect(app.select(getQuestion)).toBeNull()
      outcomes.push(`${title}: ${(await items()).map(item => item.durationMs)}, ${audioFiles().length}`)
    }
    fs.rmSync(images, { recursive: true })
    expect(outcomes).toEqual(['Recording lost: , 0', ...Array(4).fill('Recording recovered: 4000, 1'), 'Saved: 4000, 1'])
  })
})

describe('playing', () => {
  let uri
  const at = positionMs => app.until(state => getPosition(state) === positionMs)

  beforeEach(async () => {
    await record(10_000)
    uri = await files.locate((await items())[0].filePath)
    app.dispatch(playbackActions.open(uri))
  })

  test('resumes exactly from a seek, and rewinds and waits at the end', async () => {
    await app.run(playbackActions.seek(5000))
    await app.run(playbackActions.play())
    sound.enterBackground()
    sound.pass(1000)
    await at(6000)
    sound.pass(9000)
    await at(0)
    expect([app.select(getPlayback).isPlaying, sound.output()]).toEqual([false, null])
  })

  test.each([
    ['a pause', () => app.run(playbackActions.pause())],
    ['the end', () => sound.pass(10_000)]
  ])('the earpiece is given back to other apps at %s, and taken again by Play', async (_, halt) => {
    await app.run(playbackActions.chooseRoute('earpiece'))
    await app.run(playbackActions.play())
    await app.until(state => getPlayback(state).isPlaying)
    await halt()
    await app.until(state => !getPlayback(state).isPlaying && !getPosition(state))
    expect(sound.mode.shouldRouteThroughEarpiece).toBe(false)
    await app.run(playbackActions.play())
    expect(sound.output()).toBe('earpiece')
  })

  test('the Earpiece moves the sound to the receiver, is remembered, and is given back on leaving', async () => {
    await app.run(playbackActions.play())
    expect(sound.output()).toBe('speaker')
    await app.run(playbackActions.chooseRoute('earpiece'))
    expect(sound.output()).toBe('earpiece')
    app.dispatch(playbackActions.close(uri))
    expect([sound.players.size, sound.mode.shouldRouteThroughEarpiece]).toEqual([0, false])

    await app.close()
    await launch()
    app.dispatch(playbackActions.open(uri))
    await app.run(playbackActions.play())
    expect(sound.output()).toBe('earpiece')
    await app.run(playbackActions.chooseRoute('speaker'))
    expect(sound.output()).toBe('speaker')
  })
})
