import { command, event } from '@core/utils'

export const noticeActions = {
  // { message, actionLabel, isError }. Its value is true when the notice's button was pressed in time.
  show: command('notices/show'),
  closed: event('notices/closed')
}
