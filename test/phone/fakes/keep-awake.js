// The screen stays on until every tag is given up.
const { device } = require('./device')

const DEFAULT_TAG = 'ExpoKeepAwakeDefaultTag'
const tags = new Set()
device.onReset(() => tags.clear())

module.exports = {
  display: { get isKeptAwake () { return tags.size > 0 } },
  async activateKeepAwakeAsync (tag = DEFAULT_TAG) { tags.add(tag) },
  async deactivateKeepAwake (tag = DEFAULT_TAG) { tags.delete(tag) }
}
