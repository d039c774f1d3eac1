import { AudioModule, AudioQuality, requestNotificationPermissionsAsync } from 'expo-audio'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import maxBy from 'lodash/maxBy'
import once from 'lodash/once'
import { AppState, Platform } from 'react-native'

import { refusal } from '@core/utils/errors'

import { files } from '../files'
import { blameFullDisk } from '../files/disk'
import { newId } from '../ids'
import { restAudioMode, setAudioMode } from '../player/audio-mode'
import { readDurationMs } from './m4a'

const isAndroid = Platform.OS === 'android'

// Outside its hooks expo-audio takes flat options. The iOS format's name has four characters.
const FORMAT = {
  extension: '.m4a',
  sampleRate: 44100,
  numberOfChannels: 1,
  bitRate: 128000,
  isMeteringEnabled: true,
  directory: 'document',
  ...(isAndroid ? { outputFormat: 'mpeg4', audioEncoder: 'aac' } : { outputFormat: 'aac ', audioQuality: AudioQuality.MAX })
}

// expo-audio chooses the first.
const FOLDERS = [isAndroid ? 'Audio' : 'ExpoAudio', 'recordings']
const READING_MS = 100
// Android hands a recorder pure zeros while a call has the microphone. A quiet room is far above this.
const NO_SIGNAL = -160
const NO_SIGNAL_MS = 5000

async function begin (maxMs, allowsBackgroundRecording) {
  await setAudioMode({ allowsRecording: true, allowsBackgroundRecording })
  const native = new AudioModule.AudioRecorder(FORMAT)
  try {
    await native.prepareToRecordAsync()
    // Android freezes timers in the background, so the limit is the library's to keep.
    native.record({ forDuration: maxMs / 1000 })
    if (!native.isRecording) throw new Error('The recorder did not start')
    return { native, needsScreen: !allowsBackgroundRecording }
  } catch (error) {
    native.release()
    throw error
  }
}

// Android records in the background only under a notification.
async function beginOnAndroid (maxMs) {
  await requestNotificationPermissionsAsync()
  return begin(maxMs, true).catch(() => begin(maxMs, false))
}

function watch ({ native, needsScreen }, { maxMs, onReading }) {
  let elapsedMs = 0
  let heardAtMs = 0
  let announceEnd
  const ended = new Promise(resolve => { announceEnd = resolve })

  // The duration reads 0 once the recorder has stopped.
  function read () {
    const { durationMillis, metering = NO_SIGNAL } = native.getStatus()
    elapsedMs = Math.max(elapsedMs, durationMillis)
    if (metering > NO_SIGNAL) heardAtMs = elapsedMs
    return { elapsedMs, decibels: metering }
  }

  const stop = once(async cause => {
    clearInterval(timer)
    subscriptions.forEach(subscription => subscription.remove())
    read()
    // A failed stop mostly resolves too, so only the file tells.
    await Promise.allSettled([native.stop(), needsScreen && deactivateKeepAwake()])
    native.release()
    await restAudioMode()
    announceEnd({ elapsedMs, cause })
  })

  // A call sends no event on either system.
  const timer = setInterval(() => {
    onReading(read())
    if (elapsedMs >= maxMs) stop('limit')
    else if (!native.isRecording) stop('interrupted')
    else if (isAndroid && elapsedMs - heardAtMs >= NO_SIGNAL_MS) stop('silenced')
  }, READING_MS)

  const subscriptions = [
    native.addListener('recordingStatusUpdate', ({ hasError, mediaServicesDidReset }) =>
      stop(hasError || mediaServicesDidReset ? 'failed' : 'interrupted')),
    AppState.addEventListener('change', state => needsScreen && state === 'background' && stop('background'))
  ]
  if (needsScreen) activateKeepAwakeAsync().catch(() => {})
  return { stop, ended }
}

async function findLargest () {
  const lists = await Promise.all(FOLDERS.map(async folder =>
    (await files.list(folder)).map(({ name, size }) => ({ path: `${folder}/${name}`, size }))))
  // A recorder that was prepared and never started leaves an empty file.
  return maxBy(lists.flat().filter(({ size }) => size), 'size')?.path
}

export const recorder = {
  async start (options) {
    try {
      return watch(await (isAndroid ? beginOnAndroid(options.maxMs) : begin(options.maxMs, true)), options)
    } catch {
      await restAudioMode()
      throw await blameFullDisk(refusal('The microphone could not be opened. A call or another app may be using it'))
    }
  },

  async collect () {
    const found = await findLargest()
    if (!found) return null
    // A kill in the middle of a move leaves the file under another ending.
    const path = found.endsWith(FORMAT.extension) ? found : `recordings/${newId()}${FORMAT.extension}`
    if (path !== found) await files.move(found, path)
    const reader = await files.openReader(path)
    return { path, durationMs: await readDurationMs(reader).finally(reader.close) }
  },

  async clear () {
    for (const folder of FOLDERS) await files.remove(folder)
  }
}
