import { command, event } from '@core/utils'

export const captureActions = {
  // { source: 'camera' | 'library', folderId, tags }. Its value is the ids of the new items.
  addPhotos: command('capture/addPhotos'),
  // { folderId, tags }. Its value is the new item's id, or null when nothing was picked.
  addPdf: command('capture/addPdf'),
  pdfTried: event('capture/pdfTried'),
  // The page count, or 0 when the viewer cannot open the file.
  pdfJudged: event('capture/pdfJudged')
}
