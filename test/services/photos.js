// The photos adapter's contract in Node, without any drawing. Push a picture's bytes to `chosen` for the next pick.
const { randomUUID } = require('crypto')
const fs = require('fs/promises')
const { dirname } = require('path')

function createPhotos (files) {
  const photos = {
    chosen: [],
    pick: async () => photos.chosen.splice(0),

    async prepare (bytes) {
      const path = `scratch/${randomUUID()}.jpg`
      await fs.mkdir(dirname(files.absolutePath(path)), { recursive: true })
      await fs.writeFile(files.absolutePath(path), bytes)
      return path
    },

    async discard () {},
    recoverPicks: async () => []
  }
  return photos
}

module.exports = { createPhotos }
