import { put } from 'redux-saga/effects'

import { readPreferences, writePreferences } from '@core/db/preferences'
import { onEvery, read, service } from '@core/utils'

import { preferenceActions } from './actions'

export function * loadPreferences () {
  yield put(preferenceActions.loaded(yield read(readPreferences)))
}

function * storePreferences (values) {
  yield service('db', 'write', writePreferences, values)
}

export const preferenceSagas = [onEvery(preferenceActions.change, storePreferences, { lead: 'Setting not saved' })]
