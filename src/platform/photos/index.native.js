import { MAX_PHOTO_PIXELS } from '@core/rules/photo'
import { storageFull } from '@core/utils/errors'

import { files } from '../files'
import { absolutePath, moveAbsolute, pathFromUri, removeAbsolute, writing } from '../files/disk'
import { discard, pick, recoverPicks } from './picks'
import { redraw } from './redraw'
import { EXPORT_QUALITY, STORED_QUALITY, newScratchPath, peek } from './shared'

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

  // A photo just taken exists nowhere else, so after a failure the pick can be prepared again, until it is discarded.
  async prepare (picked) {
    const original = newScratchPath('original')
    // On a full disk, iOS names a copy that it never wrote.
    await writing(() => moveAbsolute(picked, absolutePath(original)))
    try {
      const path = await keepInScratch(await redraw(original, MAX_PHOTO_PIXELS, { compress: STORED_QUALITY }))
      await discard([picked, absolutePath(original)])
      return path
    } catch (error) {
      await moveAbsolute(absolutePath(original), picked)
      throw error
    }
  },

  async scaleForExport (path, maxPixels) {
    const { uri, format, base64, width, height } = await redraw(path, maxPixels, { compress: EXPORT_QUALITY, base64: true })
    await removeAbsolute(pathFromUri(uri))
    return { dataUri: `data:${format.mimeType};base64,${base64}`, width, height }
  }
}
