import { CachesDirectoryPath, exists } from '@dr.pogodin/react-native-fs'
import { errorCodes, keepLocalCopy, pick, saveDocuments, types } from '@react-native-documents/picker'
import { Platform } from 'react-native'

import { AppError, errorCodes as ownCodes, isFull, refusal } from '@core/utils/errors'

import { absolutePath, blameFullDisk, entriesOf, moveAbsolute, pathFromUri, removeAbsolute, urlFromPath, writing } from '../files/disk'
import { newId } from '../ids'
import { afterSheetCloses } from '../share/closing'

// Android's providers disagree on the type of a zip.
const ACCEPTED = {
  pdf: [types.pdf],
  zip: [types.zip, ...Platform.select({ ios: [], android: ['application/x-zip-compressed', 'application/octet-stream'] })]
}

function emptyIfCancelled (error) {
  if (error.code === errorCodes.OPERATION_CANCELED) return []
  throw error
}

// keepLocalCopy makes a folder in the cache, and does not name it when the copy fails halfway.
async function removeFolderHolding (fileName) {
  for (const entry of await entriesOf(CachesDirectoryPath)) {
    if (entry.isDirectory() && await exists(`${entry.path}/${fileName}`)) await removeAbsolute(entry.path)
  }
}

export const documents = {
  async pick (kind) {
    await afterSheetCloses()
    const [picked] = await pick({ type: ACCEPTED[kind] }).catch(emptyIfCancelled)
    return picked ? { name: picked.name ?? null, size: picked.size ?? null, uri: picked.uri } : null
  },

  async copyIn (picked, path) {
    const fileName = newId()
    try {
      const [copy] = await writing(() => keepLocalCopy({ files: [{ uri: picked.uri, fileName }], destination: 'cachesDirectory' }))
      if (copy.status !== 'success') throw await blameFullDisk(refusal('This file is empty, or the app that holds it did not hand it over'))
      const copyPath = pathFromUri(copy.localUri)
      await moveAbsolute(copyPath, absolutePath(path))
      await removeAbsolute(copyPath.slice(0, -fileName.length - 1))
    } catch (error) {
      await removeFolderHolding(fileName)
      await documents.discard(picked)
      throw error
    }
  },

  // iOS hands over a copy, and Android the owner's own file.
  async discard ({ uri }) {
    if (Platform.OS === 'ios') await removeAbsolute(pathFromUri(uri))
  },

  // Uses up the file at `path`. iOS takes the name from the file itself, and moves the file, so it needs no room for a copy.
  async save (path, fileName) {
    const folder = absolutePath(`scratch/${newId()}`)
    try {
      await moveAbsolute(absolutePath(path), `${folder}/${fileName}`)
      await afterSheetCloses()
      const [saved] = await saveDocuments({ sourceUris: [urlFromPath(`${folder}/${fileName}`)], fileName, mimeType: 'application/zip' })
        .catch(emptyIfCancelled)
      if (saved?.error) throw new AppError(ownCodes.FAILED, 'the chosen place did not take the file')
      return Boolean(saved)
    } catch (error) {
      throw isFull(error) && !(error instanceof AppError) ? new AppError(ownCodes.FAILED, 'the chosen place is full') : error
    } finally {
      await removeAbsolute(folder)
    }
  }
}
