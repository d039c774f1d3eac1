// The phone that the fakes share. Tests steer it, and setup.js resets it before each test.
const fs = require('fs')
const os = require('os')
const path = require('path')
const { Platform } = require('react-native')

// The name shows up any path that is encoded twice or not at all.
const root = fs.mkdtempSync(path.join(os.tmpdir(), 'phone 100% #é-'))
const isIos = Platform.OS === 'ios'
const resetListeners = new Set()

const device = {
  isIos,
  documents: path.join(root, 'documents'),
  caches: path.join(root, 'caches'),
  temporary: path.join(root, isIos ? 'tmp' : 'caches'),

  // A fake registers here to drop its own state between tests.
  onReset: listener => resetListeners.add(listener),

  reset () {
    device.destroy()
    for (const folder of [device.documents, device.caches, device.temporary]) fs.mkdirSync(folder, { recursive: true })
    Object.assign(device, { isDiskFull: false, hasCamera: true, clipboard: '', settingsOpened: 0, picks: [], asked: [], denied: new Set() })
  },

  destroy () {
    resetListeners.forEach(listener => listener())
    fs.rmSync(root, { recursive: true, force: true })
  },

  fillDisk () { device.isDiskFull = true },
  freeDisk () { device.isDiskFull = false },

  // Takes 'camera', 'microphone' or 'notifications'.
  deny: name => device.denied.add(name),
  allow: name => device.denied.delete(name),

  // What the owner chooses in the next picker: Buffers for the photo picker. With nothing queued, a picker is cancelled.
  nextPick: (...chosen) => device.picks.push(chosen),
  takePick: () => device.picks.shift() ?? [],

  // Every file, as 'documents/media/a.jpg' or 'caches/scratch/b.png'.
  allFiles: () => fs.readdirSync(root, { recursive: true }).filter(name => fs.statSync(path.join(root, name)).isFile()).sort()
}

module.exports = { device }
