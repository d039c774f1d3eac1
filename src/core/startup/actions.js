import { command, event } from '@core/utils'

export const startupActions = {
  launch: command('startup/launch'),
  opened: event('startup/opened'),
  failed: event('startup/failed'),
  // These three ask first, and end with a launch.
  eraseEverything: command('startup/eraseEverything'),
  startEmpty: command('startup/startEmpty'),
  restoreInstead: command('startup/restoreInstead'),
  shutDown: command('startup/shutDown')
}
