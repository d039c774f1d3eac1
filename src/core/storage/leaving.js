// The two ways to leave a library. Each is noted first, and opening finishes whichever is noted,
// so a kill cannot leave half a library in use.
import { call, put } from 'redux-saga/effects'

import { DATABASE_NAME } from '@core/db/connection'
import { RESERVE_FOLDER } from '@core/db/reserve'
import { MEDIA_FOLDER } from '@core/media'
import { noticeActions } from '@core/notices'
import { isFull, service } from '@core/utils'

import { storageActions } from './actions'
import { listSetAside, moveAside, SET_ASIDE_FOLDER } from './set-aside'
import { listUnfinished, noteFinished, noteUnfinished } from './unfinished'

const ERASING = 'erase'
const SETTING_ASIDE = 'set-aside-'
const OWNED_FOLDERS = [MEDIA_FOLDER, SET_ASIDE_FOLDER]

// Even an empty file needs some room.
function * noteWithRoom (name) {
  try {
    yield call(noteUnfinished, name)
  } catch (error) {
    if (!isFull(error)) throw error
    yield service('files', 'remove', RESERVE_FOLDER)
    yield call(noteUnfinished, name)
  }
}

function * letGo () {
  // Ends an offer of Undo, which holds a deleted item.
  yield put(noticeActions.closed())
  yield put(storageActions.libraryLeft())
}

export function * beginErasing () {
  yield call(noteWithRoom, ERASING)
  yield call(letGo)
}

export function * beginSettingAside () {
  const isUnderWay = (yield call(listUnfinished)).some(name => name.startsWith(SETTING_ASIDE))
  if (!isUnderWay) yield call(noteWithRoom, SETTING_ASIDE + ((yield call(listSetAside)).length + 1))
  yield call(letGo)
}

function * erase () {
  for (const folder of OWNED_FOLDERS) yield service('files', 'remove', folder)
  yield service('recorder', 'clear')
  yield service('photos', 'discard', yield service('photos', 'recoverPicks'))
  yield service('files', 'clearScratch')
  yield service('sqlite', 'remove', DATABASE_NAME)
}

export function * finishLeaving () {
  for (const name of yield call(listUnfinished)) {
    if (name !== ERASING && !name.startsWith(SETTING_ASIDE)) continue
    yield service('db', 'close')
    // The new library needs room too.
    yield service('files', 'remove', RESERVE_FOLDER)
    yield name === ERASING ? call(erase) : call(moveAside, name.slice(SETTING_ASIDE.length))
    yield noteFinished(name)
  }
}
