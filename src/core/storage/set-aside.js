import sumBy from 'lodash/sumBy'
import { call } from 'redux-saga/effects'

import { DATABASE_NAME } from '@core/db/connection'
import { MEDIA_FOLDER } from '@core/media'
import { service } from '@core/utils'

export const SET_ASIDE_FOLDER = 'set-aside'

function * listIn (folder) {
  return (yield service('files', 'list', folder)).map(({ name, size }) => ({ path: `${folder}/${name}`, size }))
}

// Libraries that were set aside are numbered from 1, and each is given as its list of files.
export function * listSetAside () {
  const libraries = []
  while (true) {
    const folder = `${SET_ASIDE_FOLDER}/${libraries.length + 1}`
    const files = [...yield call(listIn, folder), ...yield call(listIn, `${folder}/${MEDIA_FOLDER}`)]
    if (!files.length) return libraries
    libraries.push(files)
  }
}

export function * measureSetAside () {
  const files = (yield call(listSetAside)).flat()
  return { fileCount: files.length, bytes: sumBy(files, 'size') }
}

export function * moveAside (number) {
  const folder = `${SET_ASIDE_FOLDER}/${number}`
  yield service('sqlite', 'setAside', DATABASE_NAME, folder)
  for (const { path } of yield call(listIn, MEDIA_FOLDER)) yield service('files', 'move', path, `${folder}/${path}`)
}
