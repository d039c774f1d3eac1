import { MAX_PHOTO_PIXELS } from '@core/rules/photo'
import { refusal, storageFull } from '@core/utils/errors'

import { files } from '../files'
import { absolutePath, blameFullDisk, moveAbsolute, pathFromUri, removeAbsolute } from '../files/disk'
import { discard, hold, pick, recoverPicks } from './picks'
import { redraw } from './redraw'
import { EXPORT_QUALITY, STORED_QUALITY, newScratchPath, peek } from './shared'

const notHandedOver = () => refusal('The phone did not hand over this photo. If it is in the cloud, download it first.')

// Android's encoder stops without an error when the disk fills.
async function isWhole (path, { ending }) {
  const last = await peek(path, -ending.length, ending.length)
  return ending.every((byte, index) => last[index] === byte)
}

async function keepInScratch ({ uri, format }) {
  const path = newScratchPath(format.extension)
  try {
    await moveAbsolute(pathFromUri(uri), absolutePath(path))
  } finally {
    await removeAbsolute(pathFromUri(uri))
  }
  if (await isWhole(path, format)) return path
  await files.remove(path)
  throw storageFull()
}

export const photos = {
  pick,
  discard,
  recoverPicks,

  // A pick can be prepared again, until it is discarded.
  async prepare (picked) {
    const original = await hold(picked)
    // When a download or a write fails, iOS names a copy that it never wrote, and Android an empty one.
    if (!original) throw await blameFullDisk(notHandedOver())
    return keepInScratch(await redraw(original, MAX_PHOTO_PIXELS, { compress: STORED_QUALITY }))
  },

  async scaleForExport (path, maxPixels) {
    const { uri, format, base64, width, height } = await redraw(path, maxPixels, { compress: EXPORT_QUALITY, base64: true })
    await removeAbsolute(pathFromUri(uri))
    return { dataUri: `data:${format.mimeType};base64,${base64}`, width, height }
  }
}
