import { command, event } from '@core/utils'

export const startupActions = {
  launch: command('startup/launch'),
  opened: event('startup/opened'),
  failed: event('startup/failed'),
  shutDown: command('startup/shutDown')
}
