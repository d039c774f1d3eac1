import { command, event } from '@core/utils'

export const preferenceActions = {
  change: command('preferences/change'),
  loaded: event('preferences/loaded')
}
