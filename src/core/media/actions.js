import { command } from '@core/utils'

export const mediaActions = {
  // Gives a URI that a view can show, or null when the file is gone. Release it afterwards.
  locate: command('media/locate'),
  release: command('media/release')
}
