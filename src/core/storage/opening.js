import { call } from 'redux-saga/effects'

import { DATABASE_NAME } from '@core/db/connection'
import { migrate, readFormat } from '@core/db/migrations'
import { prepareIndex } from '@core/db/search-index'
import { MEDIA_FOLDER } from '@core/media'
import { loadPreferences } from '@core/preferences'
import { AppError, describeError, errorCodes, free, service, write } from '@core/utils'

import { finishLeaving } from './leaving'
import { listUnfinished, noteFinished, noteUnfinished } from './unfinished'

// Tells a first launch that was cut short from a database that lost its content.
const CREATING = 'create'

const damage = state => new AppError(errorCodes.DAMAGED, `The library’s database is ${state}.`)

async function checkFormat (tx) {
  if (await readFormat(tx) < 1) throw damage('empty')
}

async function upgrade (tx) {
  await migrate(tx)
  await prepareIndex(tx)
}

function * createLibrary () {
  yield call(noteUnfinished, CREATING)
  yield service('db', 'open')
  yield write(upgrade)
  yield noteFinished(CREATING)
}

function * openExisting () {
  // SQLite would take an empty file for a new database, and delete the log beside it.
  if ((yield service('files', 'size', DATABASE_NAME)) === 0) throw damage('empty')
  yield service('db', 'open', checkFormat)
  yield free(upgrade)
}

function * isNewLibrary () {
  if (yield service('sqlite', 'exists', DATABASE_NAME)) return (yield call(listUnfinished)).includes(CREATING)
  const hasLog = yield service('sqlite', 'exists', `${DATABASE_NAME}-wal`)
  if (hasLog || (yield service('files', 'list', MEDIA_FOLDER)).length) throw damage('missing')
  return true
}

// Writes nothing to a library that is up to date, or to one that it refuses.
export function * openLibrary () {
  try {
    // In a second tab this fails, before any file is touched.
    yield service('sqlite', 'exists', DATABASE_NAME)
    yield call(finishLeaving)
    yield call((yield call(isNewLibrary)) ? createLibrary : openExisting)
    yield call(loadPreferences)
  } catch (error) {
    yield service('db', 'close')
    const isCorrupt = !(error instanceof AppError) && describeError(error).code === errorCodes.DAMAGED
    throw isCorrupt ? damage('damaged') : error
  }
}
