import { command, event } from '@core/utils'

export const itemActions = {
  // Reads the folder, its tag chips and its items under the selected chips.
  browse: command('items/browse'),
  browsed: event('items/browsed'),
  browsingEnded: event('items/browsingEnded'),
  selectTags: command('items/selectTags'),

  pin: command('items/pin'),
  move: command('items/move'),
  remove: command('items/remove'),
  removed: event('items/removed'),
  suggestTags: command('items/suggestTags'),
  openLink: command('items/openLink')
}
