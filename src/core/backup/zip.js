/* global WritableStream */
// All that the app knows of zip.js. A source is { size, read(offset, length) }, and a sink is append(bytes).
import once from 'lodash/once'

import { refusals } from './refusals'

// The list of files is read in one piece. This is some 400,000 of them.
const MAX_READ_BYTES = 64e6

// Loaded at first use, to keep it out of the launch. This build inflates in plain JavaScript, as Hermes must.
const loadZip = once(() => {
  const zip = require('@zip.js/zip.js/index-native.cjs')
  zip.configure({ useWebWorkers: false })
  return zip
})

const toReader = ({ size, read }) => Object.assign(new (loadZip().Reader)(), {
  size,
  readUint8Array: async (offset, length) => read(offset, Math.max(0, Math.min(length, size - offset)))
})

const toStream = append => new WritableStream({ write: bytes => append(bytes) })

// Entries are stored as they are, since the media is already compressed.
export function createZip (append) {
  const writer = new (loadZip().ZipWriter)(toStream(append), { level: 0, extendedTimestamp: false })
  return {
    add: (name, source) => writer.add(name, toReader(source)),
    finish: () => writer.close()
  }
}

// Gives a function that walks the zip's files, one in memory at a time. A fault of the zip becomes a refusal, and a
// failure of the source or a sink passes through.
export function openZip (source) {
  const zip = loadZip()
  let ownFailure = null

  const noting = work => async (...args) => {
    try {
      return await work(...args)
    } catch (error) {
      ownFailure ??= error
      throw error
    }
  }

  const read = noting((offset, length) => {
    if (length > MAX_READ_BYTES) throw refusals.tooLarge('it holds too many files')
    return source.read(offset, length)
  })

  const blame = otherwise => error => {
    if (ownFailure) throw ownFailure
    if (error.message === zip.ERR_ENCRYPTED) throw refusals.locked()
    throw error.message === zip.ERR_UNSUPPORTED_COMPRESSION ? refusals.oddCompression() : otherwise()
  }

  const toFile = entry => ({
    name: entry.filename.replace(/\\/g, '/'),
    size: entry.uncompressedSize,
    copyTo: (append, shownName) =>
      entry.getData(toStream(noting(append)), { checkCrc32: true }).catch(blame(() => refusals.damaged(shownName)))
  })

  return async function forEachFile (visit) {
    const [first, second] = await read(0, 2)
    const unreadable = String.fromCharCode(first, second) === 'PK' ? refusals.cutShort : refusals.foreign
    // Names are only ever looked up, so none is unsafe.
    const entries = new zip.ZipReader(toReader({ size: source.size, read }), { filenameValidation: 'tolerant' }).getEntriesGenerator()
    while (true) {
      const { done, value } = await entries.next().catch(blame(unreadable))
      if (done) return
      if (!value.directory) await visit(toFile(value))
    }
  }
}
