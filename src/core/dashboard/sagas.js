import { put } from 'redux-saga/effects'

import { readStatistics } from '@core/db/statistics'
import { lastDays } from '@core/rules/dates'
import { now, onLatest, read } from '@core/utils'

import { dashboardActions } from './actions'

const CHART_DAYS = 30

function * loadDashboard () {
  yield put(dashboardActions.loaded(yield read(readStatistics, lastDays(CHART_DAYS, yield now()))))
}

export const dashboardSagas = [onLatest(dashboardActions.load, loadDashboard)]
