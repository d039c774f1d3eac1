const { device } = require('./device')

const display = { isKeptAwake: false }
device.onReset(() => { display.isKeptAwake = false })

module.exports = {
  display,
  async activateKeepAwakeAsync () { display.isKeptAwake = true },
  async deactivateKeepAwake () { display.isKeptAwake = false }
}
