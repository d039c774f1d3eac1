import { describeError, errorCodes, service } from '@core/utils'

// About 240 dots an inch across the page.
const MAX_PIXELS = 2_000_000

// The photos of one export share this much base64, which makes 60 MB of PDF.
const TOTAL_LENGTH = 80_000_000

// Ten of these and a batch's text fit the 15 MB of HTML that Android takes at once.
const MAX_LENGTH = 1_100_000

// Bytes do not fall quite as fast as pixels.
const SHRINK_MARGIN = 0.8

const scale = (path, maxPixels) => service('photos', 'scaleForExport', path, maxPixels)

// Null when the file is missing or unreadable.
export function * loadPicture (path, photoCount) {
  const allowance = Math.min(MAX_LENGTH, TOTAL_LENGTH / photoCount)
  try {
    const picture = yield scale(path, MAX_PIXELS)
    const share = allowance / picture.dataUri.length
    return share >= 1 ? picture : yield scale(path, Math.ceil(picture.width * picture.height * share * SHRINK_MARGIN))
  } catch (error) {
    // Any other failure would leave a sound photo out of the export.
    if (describeError(error).code === errorCodes.REFUSED || !(yield service('files', 'size', path))) return null
    throw error
  }
}
