// Follows ReactNativeFsModule.kt and ReactNativeFs.mm of @dr.pogodin/react-native-fs 2.40.
const fs = require('fs')
const path = require('path')

const { device } = require('./device')

const GIGABYTE = 2 ** 30

// The library strips the scheme and decodes nothing.
const withPaths = method => async (...paths) => method(...paths.map(file => file.replace(/^file:\/\//, '')))

function fail (ios, android) {
  const [code, message] = device.isIos ? ios : android
  throw Object.assign(new Error(message), { code })
}

const notFound = file => ['ENOENT', `ENOENT: no such file or directory, open '${file}'`]
const iosNotFound = ['NSCocoaErrorDomain:260', 'The file couldn’t be opened because there is no such file.']
const iosExists = ['NSCocoaErrorDomain:516', 'An item with the same name already exists.']
// iOS words its errors in the phone's language.
const iosFull = ['NSCocoaErrorDomain:640', 'Das Volume ist voll.']

function describe (file) {
  const stats = fs.statSync(file)
  return { path: file, size: stats.size, ctime: stats.ctime, mtime: stats.mtime, isFile: () => stats.isFile(), isDirectory: () => stats.isDirectory() }
}

function checkTransfer (from, to) {
  if (!fs.existsSync(from) || !fs.existsSync(path.dirname(to))) fail(iosNotFound, notFound(from))
  if (device.isIos && fs.existsSync(to)) fail(iosExists)
}

function copy (from, to) {
  if (!device.isDiskFull) return fs.copyFileSync(from, to)
  if (!device.isIos) fs.writeFileSync(to, fs.readFileSync(from).subarray(0, 1))
  fail(iosFull, ['RNFS', 'write failed: ENOSPC (No space left on device)'])
}

module.exports = {
  DocumentDirectoryPath: device.documents,
  CachesDirectoryPath: device.caches,
  TemporaryDirectoryPath: device.isIos ? `${device.temporary}/` : device.temporary,

  exists: withPaths(file => fs.existsSync(file)),

  stat: withPaths(file => fs.existsSync(file) ? describe(file) : fail(iosNotFound, notFound(file))),

  readDir: withPaths(folder => {
    if (!fs.existsSync(folder)) fail(iosNotFound, ['RNFS', 'Folder does not exist'])
    return fs.readdirSync(folder).map(name => ({ name, ...describe(path.join(folder, name)) }))
  }),

  mkdir: withPaths(folder => {
    if (device.isDiskFull && !fs.existsSync(folder)) fail(iosFull, ['RNFS', 'Directory could not be created'])
    fs.mkdirSync(folder, { recursive: true })
  }),

  unlink: withPaths(file => {
    if (!fs.existsSync(file)) fail(notFound(file), ['RNFS', 'File does not exist'])
    fs.rmSync(file, { recursive: true })
  }),

  copyFile: withPaths((from, to) => {
    checkTransfer(from, to)
    copy(from, to)
  }),

  // Android falls back to a copy when a rename fails. The fake takes that path between the cache and the documents.
  moveFile: withPaths((from, to) => {
    checkTransfer(from, to)
    if (device.isIos || from.startsWith(device.caches) === to.startsWith(device.caches)) return fs.renameSync(from, to)
    copy(from, to)
    fs.rmSync(from)
  }),

  getFSInfo: async () => ({ totalSpace: 64 * GIGABYTE, freeSpace: device.isDiskFull ? 0 : 32 * GIGABYTE })
}
