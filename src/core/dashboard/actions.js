import { command, event } from '@core/utils'

export const dashboardActions = {
  load: command('dashboard/load'),
  loaded: event('dashboard/loaded')
}
