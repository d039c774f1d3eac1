import { call, put, putResolve, select } from 'redux-saga/effects'

import { findFolder } from '@core/db/folders'
import { noticeActions, notify } from '@core/notices'
import { getPreferences, preferenceActions } from '@core/preferences'
import { withProgress } from '@core/prompts'
import { errorCodes, quietly, read, service } from '@core/utils'

import { addFileItem } from './file-items'
import { explainDenial, keepTrying } from './questions'

const DENIALS = {
  camera: { title: 'Camera access is off', message: 'The camera is needed to take a photo. It stays on this device.' },
  library: { title: 'Photo access is off', message: 'Access to your photos is needed to add one. It stays on this device.' }
}

function * addPhoto (pick, place) {
  const path = yield call(keepTrying, function * () { return yield service('photos', 'prepare', pick) })
  try {
    return yield call(keepTrying, addFileItem, path, { ...place, type: 'photo' })
  } finally {
    yield quietly(service('files', 'remove', path))
  }
}

// One file that is no picture does not stop the others.
function * addPicks (picks, place) {
  const ids = []
  const refusals = []
  try {
    yield withProgress({ title: picks.length > 1 ? 'Adding photos' : 'Adding photo' }, function * ({ report }) {
      for (const [index, pick] of picks.entries()) {
        report(index / picks.length, `${index + 1} of ${picks.length}`)
        try {
          ids.push(yield call(addPhoto, pick, place))
          yield quietly(service('photos', 'discard', [pick]))
        } catch (error) {
          if (error.code !== errorCodes.REFUSED) throw error
          refusals.push(error.message)
        }
      }
    })
  } finally {
    yield quietly(service('photos', 'discard', picks))
  }
  if (refusals.length) {
    const lead = picks.length > 1 ? `${refusals.length} of ${picks.length} not added. ` : ''
    yield put(noticeActions.show({ message: lead + refusals[0], isError: true }))
  }
  return ids
}

function * pickPhotos (source) {
  try {
    return yield service('photos', 'pick', source)
  } catch (error) {
    if (error.code !== errorCodes.DENIED) throw error
    yield call(explainDenial, DENIALS[source])
    return []
  }
}

// The app may be killed before the photo is saved, as Android often does while the camera is open. So the photo's folder is noted beforehand.
const noteCameraFolder = cameraFolderId => putResolve(preferenceActions.change({ cameraFolderId }))

export function * addPhotos ({ source, ...place }) {
  const isCamera = source === 'camera'
  if (isCamera) yield noteCameraFolder(place.folderId)
  try {
    const picks = yield call(pickPhotos, source)
    return picks.length ? yield call(addPicks, picks, place) : []
  } finally {
    if (isCamera) yield noteCameraFolder('')
  }
}

export function * recoverCameraPhotos () {
  const { cameraFolderId } = yield select(getPreferences)
  if (!cameraFolderId) return
  const folder = yield read(findFolder, cameraFolderId)
  const picks = yield service('photos', 'recoverPicks')
  if (folder && picks.length && (yield call(addPicks, picks, { folderId: folder.id })).length) {
    yield notify(`Your last photo was added to ${folder.name}`)
  }
  yield noteCameraFolder('')
}
