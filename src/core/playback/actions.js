import { command, event } from '@core/utils'

export const playbackActions = {
  // Both take the file's URI.
  open: event('playback/open'),
  close: event('playback/close'),
  play: command('playback/play'),
  pause: command('playback/pause'),
  // In milliseconds.
  seek: command('playback/seek'),
  // 'speaker' or 'earpiece'.
  chooseRoute: command('playback/chooseRoute'),

  // Any of { isPlaying, positionMs, hasFailed, hasEarpiece }.
  reported: event('playback/reported')
}
