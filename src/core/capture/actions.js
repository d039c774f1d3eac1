import { command } from '@core/utils'

export const captureActions = {
  // { source: 'camera' | 'library', folderId, tags }. Its value is the ids of the new items.
  addPhotos: command('capture/addPhotos')
}
