// The phone's disk by absolute path, for adapters only.
import {
  CachesDirectoryPath, DocumentDirectoryPath, exists, getFSInfo, mkdir, moveFile, readDir, stat, unlink
} from '@dr.pogodin/react-native-fs'

import { storageFull } from '@core/utils/errors'

// Android counts the blocks that it reserves for itself as free.
const NEARLY_FULL_BYTES = 200 * 1024 * 1024

export const absolutePath = path => `${/^scratch(\/|$)/.test(path) ? CachesDirectoryPath : DocumentDirectoryPath}/${path}`

export const urlFromPath = absolute => `file://${absolute.split('/').map(encodeURIComponent).join('/')}`

export const fileUrl = path => urlFromPath(absolutePath(path))

// Pickers percent-encode their URIs, and react-native-fs decodes nothing.
export const pathFromUri = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''))

export const freeSpace = async () => (await getFSInfo()).freeSpace

// On a full disk the libraries say "no such file", "could not be created" or a translated sentence, so ask the disk.
export const blameFullDisk = async error => await freeSpace() < NEARLY_FULL_BYTES ? storageFull() : error

export async function writing (action) {
  try {
    return await action()
  } catch (error) {
    throw await blameFullDisk(error)
  }
}

export const sizeOf = async absolute => await exists(absolute) ? (await stat(absolute)).size : null

export const entriesOf = async folder => await exists(folder) ? readDir(folder) : []

export const makeParent = absolute => mkdir(absolute.slice(0, absolute.lastIndexOf('/')))

export async function removeAbsolute (absolute) {
  try {
    await unlink(absolute)
  } catch (error) {
    if (await exists(absolute)) throw error
  }
}

// A rename, or on Android a copy where that is refused. After a kill, `from` is whole if it exists, and otherwise `to` is.
export async function moveAbsolute (from, to) {
  if (!await exists(from)) throw new Error('the file is missing')
  await writing(async () => {
    await makeParent(to)
    // iOS refuses to move onto a file.
    await removeAbsolute(to)
    await moveFile(from, to).catch(async error => {
      // Android copies when it cannot rename, and leaves what it wrote.
      await removeAbsolute(to)
      throw error
    })
  })
}
