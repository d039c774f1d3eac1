import { command, event } from '@core/utils'

export const searchActions = {
  // The field changed. The search follows after a pause.
  typed: event('search/typed'),
  // Searches at once. Its value is the results.
  find: command('search/find'),
  found: event('search/found'),
  // The index of the last row in view. Rows get their highlights and snippet as they near the screen.
  reveal: command('search/reveal'),

  loadRecents: command('search/loadRecents'),
  recentsLoaded: event('search/recentsLoaded'),
  remember: command('search/remember'),
  forgetRecents: command('search/forgetRecents')
}
