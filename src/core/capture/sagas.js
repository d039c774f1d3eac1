import { onFirst } from '@core/utils'

import { captureActions } from './actions'
import { addPhotos } from './photos'

export const captureSagas = [
  onFirst(captureActions.addPhotos, addPhotos, { lead: 'Photo not added' })
]
