// Follows FileSystemFile and FileSystemFileHandle of expo-file-system 57. Every call is synchronous.
const fs = require('fs')
const { fileURLToPath } = require('url')

const { device } = require('./device')

const FileMode = { ReadWrite: 'rw', ReadOnly: 'r', WriteOnly: 'w' }

class FileHandle {
  offset = 0

  constructor (file, mode) {
    this.mode = mode
    // Only Android creates a missing file, and neither system empties one.
    if (!device.isIos && mode !== FileMode.ReadOnly) fs.appendFileSync(file, '')
    this.descriptor = fs.openSync(file, mode === FileMode.ReadOnly ? 'r' : 'r+')
  }

  get size () {
    return this.descriptor === null ? null : fs.fstatSync(this.descriptor).size
  }

  check (forbiddenMode) {
    if (this.descriptor === null) throw new Error('file handle is closed')
    if (this.mode === forbiddenMode) throw new Error(`File opened in mode ${this.mode}`)
  }

  readBytes (length) {
    this.check(FileMode.WriteOnly)
    const bytes = new Uint8Array(length)
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset)
    this.offset += count
    return bytes.slice(0, count)
  }

  writeBytes (bytes) {
    this.check(FileMode.ReadOnly)
    if (bytes[Symbol.toStringTag] !== 'Uint8Array') throw new Error('The argument cannot be cast to Uint8Array')
    if (device.isDiskFull) throw new Error(device.isIos ? 'Das Volume ist voll.' : "Unable to write to a file handle: 'No space left on device'")
    this.offset += fs.writeSync(this.descriptor, bytes, 0, bytes.length, this.offset)
  }

  close () {
    if (this.descriptor !== null) fs.closeSync(this.descriptor)
    this.descriptor = null
  }
}

class File {
  constructor (uri) {
    this.uri = uri
    this.file = fileURLToPath(uri)
  }

  create ({ overwrite = false } = {}) {
    if (!overwrite && fs.existsSync(this.file)) throw new Error('Unable to create file or directory: it already exists')
    fs.rmSync(this.file, { force: true })
    if (!device.isDiskFull) fs.writeFileSync(this.file, '')
    // iOS ignores the result of createFile.
    else if (!device.isIos) throw new Error('java.io.IOException: No space left on device')
  }

  open (mode = FileMode.ReadWrite) {
    return new FileHandle(this.file, mode)
  }
}

module.exports = { File, FileMode }
