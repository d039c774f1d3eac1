import { PHOTO_HEADER_BYTES, storedFormat } from '@core/rules/photo'
import { AppError, errorCodes, refusal } from '@core/utils/errors'

import { files } from '../files'
import { newId } from '../ids'

export const STORED_QUALITY = 0.9
export const EXPORT_QUALITY = 0.8

export const notAPicture = () => refusal('This file is not a picture that can be opened')

export const cameraDenied = () => new AppError(errorCodes.DENIED, 'Camera access is turned off')

export const newScratchPath = extension => `scratch/${newId()}.${extension}`

// A negative offset counts from the end.
export async function peek (path, offset, length) {
  const reader = await files.openReader(path)
  return reader.read(offset < 0 ? Math.max(0, reader.size + offset) : offset, length).finally(reader.close)
}

export const formatAt = async path => storedFormat(await peek(path, 0, PHOTO_HEADER_BYTES))
