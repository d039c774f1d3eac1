import { command, event } from '@core/utils'

export const promptActions = {
  // { style: 'dialog' | 'menu', title, message, choices: [{ key, label, icon }] }.
  // Its value is the chosen key, or null when the prompt was dismissed.
  ask: command('prompts/ask'),
  answered: event('prompts/answered'),

  progressChanged: event('prompts/progressChanged'),
  progressCancelled: event('prompts/progressCancelled'),
  progressEnded: event('prompts/progressEnded')
}
