const { device } = require('./device')

async function setStringAsync (text) {
  device.clipboard = text
  return true
}

module.exports = { setStringAsync }
