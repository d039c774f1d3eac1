import { call } from 'redux-saga/effects'

import { findLoose, unmarkLoose } from '@core/db/loose-files'
import { onEvery, quietly, read, service } from '@core/utils'

import { mediaActions } from './actions'

export const MEDIA_FOLDER = 'media'

function * clearFile ({ path, origin }) {
  const hasArrived = origin !== null && (yield service('files', 'size', origin)) === null && (yield service('files', 'size', path)) !== null
  if (hasArrived) yield service('files', 'move', path, origin)
  else yield service('files', 'remove', path)
}

function * clearFiles (paths) {
  const cleared = []
  for (const file of yield read(findLoose, paths)) {
    if (yield quietly(call(clearFile, file))) cleared.push(file.path)
  }
  yield service('db', 'free', unmarkLoose, cleared)
}

// Spares a file that an item has claimed again. One that cannot be cleared now stays marked for the next launch.
export function * removeLooseFiles (paths) {
  if (paths.length) yield quietly(call(clearFiles, paths))
}

function * locateFile (path) {
  return yield service('files', 'locate', path)
}

function * releaseFile (uri) {
  yield service('files', 'release', uri)
}

export const mediaSagas = [
  onEvery(mediaActions.locate, locateFile, { isQuiet: true }),
  onEvery(mediaActions.release, releaseFile, { isQuiet: true })
]
