import { call, put, putResolve } from 'redux-saga/effects'

import { isFileSound, isTableSound, listFileItems, listTables } from '@core/db/health'
import { listLoose } from '@core/db/loose-files'
import { isIndexSound, rebuildIndex } from '@core/db/search-index'
import { MEDIA_FOLDER } from '@core/media'
import { notify } from '@core/notices'
import { choose, withProgress } from '@core/prompts'
import { describeError, errorCodes, read, service, write } from '@core/utils'

import { storageActions } from './actions'
import { DAMAGE_QUESTION, describeFindings } from './findings'

const DAMAGED = { isDatabaseSound: false }

function * compareFiles () {
  const items = yield read(listFileItems)
  const known = new Set([...items.map(item => item.filePath), ...yield read(listLoose)])
  const sizes = new Map((yield service('files', 'list', MEDIA_FOLDER)).map(({ name, size }) => [`${MEDIA_FOLDER}/${name}`, size]))
  return {
    missing: items.filter(item => sizes.get(item.filePath) !== item.fileSize),
    strayCount: [...sizes.keys()].filter(path => !known.has(path)).length
  }
}

// The index is rebuilt only once the tables are known to be sound, since a write could spread their damage.
function * examine ({ report }) {
  const tables = yield read(listTables)
  for (const [index, table] of tables.entries()) {
    report(0.5 * index / tables.length, 'Database')
    if (!(yield read(isTableSound, table))) return DAMAGED
  }
  report(0.5, 'Search index')
  const wasIndexRebuilt = !(yield service('db', 'free', isIndexSound))
  if (wasIndexRebuilt) yield write(rebuildIndex)
  if (!(yield read(isFileSound))) return DAMAGED
  report(0.8, 'Files')
  const files = yield call(compareFiles)
  report(0.9, 'Clearing deleted text')
  yield putResolve(storageActions.cleanUp({ isThorough: true }))
  return { isDatabaseSound: true, wasIndexRebuilt, ...files }
}

function * findFaults () {
  try {
    return yield withProgress({ title: 'Checking library' }, examine)
  } catch (error) {
    if (describeError(error).code === errorCodes.DAMAGED) return DAMAGED
    throw error
  }
}

function * rebuildOnRequest () {
  yield withProgress({ title: 'Rebuilding the search index', canCancel: false }, function * () { yield write(rebuildIndex) })
  yield notify('Search index rebuilt')
}

export function * checkLibrary () {
  const findings = yield call(findFaults)
  const choice = yield choose(findings.isDatabaseSound ? describeFindings(findings) : DAMAGE_QUESTION)
  if (choice === 'rebuild') yield call(rebuildOnRequest)
  if (choice === 'recover') yield put(storageActions.recoveryChosen())
  return findings
}
