// From before the microphone opens until the audio is an item or is given up, a note of the recording stays in the
// database. A launch that finds the note knows that the app was killed in between.
import { call, put } from 'redux-saga/effects'

import { addFileItem, keepTrying } from '@core/capture'
import { findFolder } from '@core/db/folders'
import { readItemNumbers } from '@core/db/item-reads'
import { readPreferences, writePreferences } from '@core/db/preferences'
import { MEDIA_FOLDER } from '@core/media'
import { promptActions, withProgress } from '@core/prompts'
import { limits } from '@core/rules/limits'
import { errorCodes, newId, read, service } from '@core/utils'

export const noteRecording = note => service('db', 'write', writePreferences, { unsavedRecording: JSON.stringify(note) })

// A dialog, since the owner may not be looking. Nothing waits for it to close.
export const announce = (title, message) => put(promptActions.ask({ title, message, choices: [{ key: 'close', label: 'Close' }] }))

export function * forgetRecording () {
  yield service('recorder', 'clear')
  // A note that stays is no reason to fail: at worst it costs a message at the next launch.
  try {
    yield service('db', 'free', writePreferences, { unsavedRecording: '' })
  } catch {}
}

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

// A phone moves a file in two steps, and a kill between them leaves it under a name that is not marked loose.
function * takeBackHalfMoved (id) {
  const moved = (yield service('files', 'list', MEDIA_FOLDER)).find(({ name }) => name.startsWith(id))
  if (moved) yield service('files', 'move', `${MEDIA_FOLDER}/${moved.name}`, `recordings/${moved.name}`)
}

function * rescue (place, id) {
  if (id) yield call(takeBackHalfMoved, id)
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
  const news = !wasSaved && (yield withProgress({ title: 'Recovering recording', canCancel: false }, () => unlessDiscarded(rescue, place, id)))
  if (news) yield announce(...news)
  yield call(forgetRecording)
}
