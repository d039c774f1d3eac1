import { command, event } from '@core/utils'

export const recorderActions = {
  // Its value says whether the microphone may be used. A refusal is explained.
  requestMicrophone: command('recorder/requestMicrophone'),
  // { folderId, tags }. Settles once the recording is over, with { id, isLeaving }. The id is null when nothing was kept.
  record: command('recorder/record'),
  // { isDiscarded, isLeaving }, both optional.
  stop: event('recorder/stop'),
  askToLeave: command('recorder/askToLeave'),
  recover: command('recorder/recover'),

  phaseChanged: event('recorder/phaseChanged'),
  metered: event('recorder/metered')
}
