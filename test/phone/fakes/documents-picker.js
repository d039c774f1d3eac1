// Follows the Swift and Kotlin of @react-native-documents/picker 12.1. Queue a pick with device.nextPick({ name, bytes }),
// adding `isAnonymous` for a provider that tells neither name nor size, or `fillsDisk` for a file that Android has room
// for only a part of. `saver.saved` holds what was saved.
const { randomUUID } = require('crypto')
const fs = require('fs')
const path = require('path')
const { fileURLToPath, pathToFileURL } = require('url')

const { device } = require('./device')

const types = device.isIos ? { pdf: 'com.adobe.pdf', zip: 'public.zip-archive' } : { pdf: 'application/pdf', zip: 'application/zip' }
const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' }
const cancelled = () => Object.assign(new Error('user canceled the document picker'), { code: errorCodes.OPERATION_CANCELED })

// Android's picks stay with their provider.
const provided = new Map()
// `answer` is 'save', 'cancel', or on Android 'error' (in the result) or 'full' (a rejection).
const saver = {}
const reset = () => Object.assign(saver, { saved: [], answer: 'save' })
reset()
device.onReset(reset)

async function pick () {
  const [chosen] = device.takePick()
  if (!chosen) throw cancelled()
  const { name, bytes, isAnonymous } = chosen
  const details = isAnonymous ? { name: null, size: null } : { name, size: bytes.length }
  if (device.isIos) {
    const copy = path.join(device.temporary, 'app.organizer-Inbox', name)
    fs.mkdirSync(path.dirname(copy), { recursive: true })
    fs.writeFileSync(copy, bytes)
    return [{ ...details, uri: pathToFileURL(copy).href }]
  }
  const uri = `content://documents/${randomUUID()}`
  provided.set(uri, chosen)
  return [{ ...details, uri }]
}

function copyFromProvider (uri, target) {
  const { bytes, fillsDisk } = provided.get(uri)
  if (fillsDisk) device.fillDisk()
  fs.writeFileSync(target, device.isDiskFull ? bytes.subarray(0, 1) : bytes)
  if (device.isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)')
  if (!bytes.length) throw new Error('No data was copied to the destination file')
}

// A failed copy resolves, and leaves the folder with whatever was written. Android rejects when it cannot make the folder.
async function keepLocalCopy ({ files, destination }) {
  if (device.isDiskFull && !device.isIos) throw new Error(`Failed to create directory at ${device.caches}`)
  if (device.isDiskFull) return files.map(({ uri }) => ({ status: 'error', sourceUri: uri, copyError: 'Failed to create destination directory' }))
  const folder = path.join(destination === 'documentDirectory' ? device.documents : device.caches, randomUUID())
  fs.mkdirSync(folder)
  return files.map(({ uri, fileName }) => {
    const target = path.join(folder, fileName)
    try {
      device.isIos ? fs.renameSync(fileURLToPath(uri), target) : copyFromProvider(uri, target)
      return { status: 'success', sourceUri: uri, localUri: pathToFileURL(target).href }
    } catch (error) {
      return { status: 'error', sourceUri: uri, copyError: error.message }
    }
  })
}

async function saveDocuments ({ sourceUris: [uri], fileName, mimeType, copy }) {
  if (!device.isIos && !mimeType) throw new Error('MIME type could not be determined from the URI')
  if (saver.answer === 'cancel') throw cancelled()
  if (saver.answer === 'full') throw new Error('write failed: ENOSPC (No space left on device)')
  if (saver.answer === 'error') return [{ uri: 'content://documents/saved', name: null, error: 'No output stream found for destination file' }]
  const source = fileURLToPath(uri)
  const name = device.isIos ? path.basename(source) : fileName
  saver.saved.push({ name, bytes: fs.readFileSync(source) })
  if (device.isIos && !copy) fs.rmSync(source)
  return [{ uri: 'content://documents/saved', name, error: null }]
}

module.exports = { errorCodes, keepLocalCopy, pick, saveDocuments, saver, types }
