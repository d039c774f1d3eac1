// The files adapter's contract on Node's own file system.
const fs = require('fs/promises')
const { dirname, join } = require('path')
const { pathToFileURL } = require('url')

function nullIfMissing (error) {
  if (error.code === 'ENOENT') return null
  throw error
}

function createFiles (directory) {
  const absolutePath = path => join(directory, /^scratch(\/|$)/.test(path) ? 'cache' : 'documents', path)
  const makeParent = path => fs.mkdir(dirname(absolutePath(path)), { recursive: true })
  const size = path => fs.stat(absolutePath(path)).then(stats => stats.size, nullIfMissing)
  const remove = path => fs.rm(absolutePath(path), { recursive: true, force: true })

  return {
    absolutePath,
    size,
    remove,

    async list (folder) {
      const entries = await fs.readdir(absolutePath(folder), { withFileTypes: true }).catch(nullIfMissing) ?? []
      return Promise.all(entries.filter(entry => entry.isFile()).map(async ({ name }) => ({ name, size: await size(join(folder, name)) })))
    },

    async move (from, to) {
      await makeParent(to)
      await fs.rename(absolutePath(from), absolutePath(to))
    },

    async openReader (path) {
      const handle = await fs.open(absolutePath(path), 'r')
      return {
        size: (await handle.stat()).size,
        async read (offset, length) {
          const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset)
          return buffer.subarray(0, bytesRead)
        },
        close: () => handle.close()
      }
    },

    async openWriter (path) {
      await makeParent(path)
      const handle = await fs.open(absolutePath(path), 'w')
      return {
        append: bytes => handle.appendFile(bytes),
        close: () => handle.sync().finally(() => handle.close()),
        abort: () => handle.close().then(() => remove(path))
      }
    },

    locate: async path => await size(path) === null ? null : pathToFileURL(absolutePath(path)).href,

    async release () {},

    async freeSpace () {
      const { bavail, bsize } = await fs.statfs(directory)
      return bavail * bsize
    },

    clearScratch: () => remove('scratch')
  }
}

module.exports = { createFiles }
