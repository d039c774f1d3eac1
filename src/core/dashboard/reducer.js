import { Record } from 'immutable'
import sum from 'lodash/sum'
import sumBy from 'lodash/sumBy'

import { kinds } from '@core/kinds'
import { percentages } from '@core/rules/percentages'
import { createReducer } from '@core/utils'

import { dashboardActions } from './actions'

const Dashboard = Record({
  folderCount: 0,
  itemCount: 0,
  pinnedCount: 0,
  fileBytes: 0,
  breakdown: [],
  activity: [],
  topTags: []
})

function createDashboard ({ types, ...statistics }) {
  const names = Object.keys(kinds)
  const counts = names.map(name => types.find(row => row.type === name)?.count ?? 0)
  const breakdown = percentages(counts).map((percent, index) => ({ type: names[index], count: counts[index], percent }))
  return Dashboard({
    ...statistics,
    itemCount: sum(counts),
    fileBytes: sumBy(types, 'bytes'),
    breakdown: breakdown.filter(share => share.count)
  })
}

export const dashboardReducer = createReducer(null, {
  [dashboardActions.loaded]: (_, statistics) => createDashboard(statistics)
})

export const getDashboard = state => state.get('dashboard')
