// Follows ImageManipulatorModule.swift and .kt of expo-image-manipulator 57. It keeps a picture's size and format, not its pixels.
const { randomUUID } = require('crypto')
const fs = require('fs')
const path = require('path')
const { fileURLToPath, pathToFileURL } = require('url')

const { device } = require('./device')
const { makePicture, readPicture } = require('./pictures')

const unreleased = new Set()
device.onReset(() => unreleased.clear())

class SharedObject {
  constructor () { unreleased.add(this) }

  release () { unreleased.delete(this) }

  check () {
    if (!unreleased.has(this)) throw new Error('Cannot use shared object that was already released')
  }
}

class ImageRef extends SharedObject {
  constructor ({ width, height }) {
    super()
    Object.assign(this, { width, height })
  }

  async saveAsync ({ format = 'jpeg', base64 = false } = {}) {
    this.check()
    const { width, height } = this
    const bytes = makePicture({ format, width, height })
    const file = path.join(device.caches, 'ImageManipulator', `${randomUUID()}.${format === 'png' ? 'png' : 'jpg'}`)
    if (device.isDiskFull && device.isIos) throw new Error('Writing image data to the file has failed: Das Volume ist voll.')
    fs.mkdirSync(path.dirname(file), { recursive: true })
    // Android ignores the result of Bitmap.compress.
    fs.writeFileSync(file, device.isDiskFull ? bytes.subarray(0, bytes.length >> 1) : bytes)
    return { uri: pathToFileURL(file).href, width, height, base64: base64 ? bytes.toString('base64') : null }
  }
}

function loadUpright (uri) {
  const file = fileURLToPath(uri)
  const picture = fs.existsSync(file) && readPicture(fs.readFileSync(file))
  if (!picture) throw new Error(device.isIos ? `File '${uri}' is not readable` : `Could not load the image: ${uri}`)
  return picture.orientation >= 5 ? { width: picture.height, height: picture.width } : picture
}

class Context extends SharedObject {
  constructor (uri) {
    super()
    this.uri = uri
  }

  resize (size) {
    this.check()
    this.size = size
    return this
  }

  async renderAsync () {
    this.check()
    return new ImageRef({ ...loadUpright(this.uri), ...this.size })
  }
}

module.exports = {
  ImageManipulator: { manipulate: uri => new Context(uri) },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  unreleased
}
