import { call } from 'redux-saga/effects'

import { service } from '@core/utils'

// Work that the database cannot record is noted as an empty file, named after it, until it is done.
const FOLDER = 'unfinished'

export function * noteUnfinished (name) {
  const writer = yield service('files', 'openWriter', `${FOLDER}/${name}`)
  try {
    yield call(writer.close)
  } catch (error) {
    yield call(writer.abort)
    throw error
  }
}

export function * listUnfinished () {
  return (yield service('files', 'list', FOLDER)).map(file => file.name)
}

export const noteFinished = name => service('files', 'remove', `${FOLDER}/${name}`)
