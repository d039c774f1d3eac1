// The documents adapter's contract in Node. Push a file's absolute path to `chosen` for the next pick; with none, it is
// cancelled. Saved files go to `saveFolder`, outside the app's storage, and `saved` lists them; null cancels the save.
const fs = require('fs/promises')
const { basename, dirname, join } = require('path')

function createDocuments (directory, files) {
  const documents = {
    chosen: [],
    saved: [],
    saveFolder: join(directory, 'saved'),

    async pick () {
      const source = documents.chosen.shift()
      return source ? { name: basename(source), size: (await fs.stat(source)).size, source } : null
    },

    async copyIn ({ source }, path) {
      await fs.mkdir(dirname(files.absolutePath(path)), { recursive: true })
      await fs.copyFile(source, files.absolutePath(path))
    },

    async discard () {},

    async save (path, fileName) {
      if (!documents.saveFolder) return files.remove(path).then(() => false)
      await fs.mkdir(documents.saveFolder, { recursive: true })
      const target = join(await fs.mkdtemp(join(documents.saveFolder, 'place-')), fileName)
      await fs.rename(files.absolutePath(path), target)
      documents.saved.push(target)
      return true
    }
  }
  return documents
}

module.exports = { createDocuments }
