// Follows Share.open of react-native-share 12. `sheet.received` holds what another app would get.
const fs = require('fs')
const path = require('path')
const { fileURLToPath } = require('url')

const { device } = require('./device')

const sheet = {}
// `answer` stands for the owner and the system: it gives whether the file was sent, or fails.
const reset = () => Object.assign(sheet, { received: [], answer: async () => true })
reset()
device.onReset(reset)

async function open ({ url, type, failOnCancel = true }) {
  const file = fileURLToPath(url)
  if (!device.isIos && !file.startsWith(device.caches)) throw new Error('Attempt to invoke virtual method on a null object reference')
  sheet.received.push({ name: path.basename(file), type, bytes: fs.readFileSync(file) })
  if (await sheet.answer()) return { success: true, message: '' }
  if (failOnCancel) throw new Error('User did not share')
  return { success: false, dismissedAction: true, message: 'CANCELED' }
}

module.exports = { __esModule: true, default: { open }, sheet }
