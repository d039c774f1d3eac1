import sumBy from 'lodash/sumBy'
import { call, put } from 'redux-saga/effects'

import { measureDatabase } from '@core/db/database-file'
import { sumFileSizes } from '@core/db/health'
import { RESERVE_FOLDER } from '@core/db/reserve'
import { confirm } from '@core/prompts'
import { inTurn, libraryChanged, onFirst, onLatest, read, service } from '@core/utils'

import { storageActions } from './actions'
import { checkLibrary } from './check'
import { cleanUp, cleanUpWhenQuiet } from './clean-up'
import { measureSetAside, SET_ASIDE_FOLDER } from './set-aside'

function * measureSpace () {
  const setAside = yield call(measureSetAside)
  yield put(storageActions.measured({
    databaseBytes: yield read(measureDatabase),
    mediaBytes: yield read(sumFileSizes),
    reserveBytes: sumBy(yield service('files', 'list', RESERVE_FOLDER), 'size'),
    setAsideBytes: setAside.bytes,
    setAsideCount: setAside.fileCount,
    freeBytes: yield service('files', 'freeSpace')
  }))
}

function * removeSetAside () {
  const isConfirmed = yield confirm({
    title: 'Delete the set-aside files?',
    message: 'They are what is left of a library that did not open, with its photos, voice notes and PDFs. This cannot be undone.',
    verb: 'Delete'
  })
  if (!isConfirmed) return
  yield service('files', 'remove', SET_ASIDE_FOLDER)
  yield call(measureSpace)
}

export const storageSagas = [
  onLatest(libraryChanged, cleanUpWhenQuiet),
  // One that fails is still due, and the next change or launch tries again.
  inTurn([[storageActions.cleanUp, cleanUp, { isQuiet: true }]]),
  onLatest(storageActions.measure, measureSpace, { lead: 'Space not measured' }),
  onFirst(storageActions.check, checkLibrary, { lead: 'Not checked' }),
  onFirst(storageActions.removeSetAside, removeSetAside, { lead: 'Not deleted' })
]
