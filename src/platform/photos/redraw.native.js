import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'

import { fitWithin } from '@core/rules/photo'

import { blameFullDisk, fileUrl, writing } from '../files/disk'
import { formatAt, notAPicture } from './shared'

const SAVE_FORMATS = { jpg: SaveFormat.JPEG, png: SaveFormat.PNG }

// A full disk makes the picker hand over a cut-short copy, with no error.
async function rejectUnreadable () {
  throw await blameFullDisk(notAPicture())
}

// Writes an upright copy with no metadata into the manipulator's cache folder. The caller moves or removes its `uri`.
export async function redraw (path, maxPixels, saveOptions) {
  const format = await formatAt(path)
  const context = ImageManipulator.manipulate(fileUrl(path))
  let image = null
  try {
    image = await context.renderAsync().catch(rejectUnreadable)
    const size = fitWithin(image, maxPixels)
    if (size.width !== image.width || size.height !== image.height) {
      const original = image
      image = await context.resize(size).renderAsync()
      original.release()
    }
    return { format, ...await writing(() => image.saveAsync({ ...saveOptions, format: SAVE_FORMATS[format.extension] })) }
  } finally {
    // A decoded photo takes 48 MB and more, which the garbage collector cannot see.
    image?.release()
    context.release()
  }
}
