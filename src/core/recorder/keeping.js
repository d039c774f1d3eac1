// From before the microphone opens until the audio is an item or is given up, a note of the recording stays in the
// database. A launch that finds the note knows that the app was killed in between.
import { call } from 'redux-saga/effects'

import { addFileItem, keepTrying } from '@core/capture'
import { findFolder } from '@core/db/folders'
import { readItemNumbers } from '@core/db/item-reads'
import { readPreferences, writePreferences } from '@core/db/preferences'
import { announce, withProgress } from '@core/prompts'
import { limits } from '@core/rules/limits'
import { errorCodes, newId, quietly, read, service } from '@core/utils'

export const noteRecording = note => service('db', 'write', writePreferences, { unsavedRecording: JSON.stringify(note) })

// A note that stays is no reason to fail: the next launch finishes the work.
export const forgetRecording = () => quietly(call(function * () {
  yield service('recorder', 'clear')
  yield service('db', 'free', writePreferences, { unsavedRecording: '' })
}))

// Like keepTrying, but Discard gives null.
export function * unlessDiscarded (saga, ...args) {
  try {
    return yield call(keepTrying, saga, ...args)
  } catch (error) {
    if (error.code !== errorCodes.CANCELLED) throw error
    return null
  }
}

export function * collectAudio () {
  return yield service('recorder', 'collect')
}

export function * addRecording ({ path, durationMs }, place) {
  const id = yield newId()
  yield noteRecording({ place, id })
  return yield call(addFileItem, path, { ...place, id, type: 'voice', durationMs })
}

function * rescue (place) {
  const folder = yield read(findFolder, place.folderId)
  const audio = yield call(collectAudio)
  if (!folder || !(audio?.durationMs >= limits.shortestRecordingMs)) {
    return ['Recording lost', 'The app was closed while it was recording, and the sound could not be recovered.']
  }
  yield call(addRecording, audio, place)
  return ['Recording recovered', `The app was closed before your recording was saved. It is now in ${folder.name}.`]
}

// Runs after the loose files are cleared, which brings back one that was on its way into the media folder.
export function * recoverRecording () {
  const { unsavedRecording } = yield read(readPreferences)
  if (!unsavedRecording) return
  const { place, id } = JSON.parse(unsavedRecording)
  const wasSaved = id && (yield read(readItemNumbers, [id])).size
  const news = !wasSaved && (yield withProgress({ title: 'Recovering recording', canCancel: false }, () => unlessDiscarded(rescue, place)))
  if (news) yield announce(...news)
  yield forgetRecording()
}
