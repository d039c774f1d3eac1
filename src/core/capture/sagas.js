import { onFirst } from '@core/utils'

import { captureActions } from './actions'
import { addPdf } from './pdfs'
import { addPhotos } from './photos'

export const captureSagas = [
  onFirst(captureActions.addPdf, addPdf, { lead: 'PDF not added' }),
  onFirst(captureActions.addPhotos, addPhotos, { lead: 'Photo not added' })
]
