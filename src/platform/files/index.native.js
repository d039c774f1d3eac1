import { CachesDirectoryPath, TemporaryDirectoryPath, exists } from '@dr.pogodin/react-native-fs'
import { File, FileMode } from 'expo-file-system'
import once from 'lodash/once'

import { absolutePath, entriesOf, fileUrl, freeSpace, makeParent, moveAbsolute, removeAbsolute, sizeOf, writing } from './disk'

export { absolutePath, fileUrl, pathFromUri } from './disk'

const LEFTOVERS = [
  /^scratch$/,
  /^rn_image_picker_lib_temp_/, // the image picker on Android
  /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i, // the image picker on iOS, the document picker and the printer
  /-Inbox$/, // the document picker on iOS
  /^ImageManipulator$/
]

const isPresent = path => exists(absolutePath(path))

export const files = {
  async list (folder) {
    const entries = await entriesOf(absolutePath(folder))
    return entries.filter(entry => entry.isFile()).map(({ name, size }) => ({ name, size }))
  },

  size: path => sizeOf(absolutePath(path)),

  move: (from, to) => moveAbsolute(absolutePath(from), absolutePath(to)),

  remove: path => removeAbsolute(absolutePath(path)),

  async openReader (path) {
    const handle = new File(fileUrl(path)).open(FileMode.ReadOnly)
    return {
      size: handle.size,
      async read (offset, length) {
        // The handle is synchronous, and this call is not. It lets taps and drawing in between reads, and unlike a
        // timer it also returns while Android has the app in the background.
        await isPresent(path)
        handle.offset = offset
        return handle.readBytes(length)
      },
      close: once(async () => handle.close())
    }
  },

  async openWriter (path) {
    const handle = await writing(async () => {
      await makeParent(absolutePath(path))
      const file = new File(fileUrl(path))
      file.create({ overwrite: true })
      return file.open(FileMode.WriteOnly)
    })
    const close = once(() => writing(() => handle.close()))
    return {
      append: bytes => writing(() => handle.writeBytes(bytes)),
      close,
      abort: () => close().catch(() => {}).then(() => files.remove(path))
    }
  },

  locate: async path => await isPresent(path) ? fileUrl(path) : null,

  async release () {},

  freeSpace,

  async clearScratch () {
    for (const folder of new Set([CachesDirectoryPath, TemporaryDirectoryPath])) {
      for (const { name, path } of await entriesOf(folder)) {
        if (LEFTOVERS.some(pattern => pattern.test(name))) await removeAbsolute(path)
      }
    }
  }
}
