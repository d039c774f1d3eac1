// Jest's global set-up. All that a run puts in the temporary folder goes with it, even what a tool or a failed test leaves.
const fs = require('fs')
const os = require('os')
const path = require('path')

let folder = null

module.exports = () => {
  if (folder) return
  folder = fs.mkdtempSync(path.join(os.tmpdir(), 'organizer-'))
  Object.assign(process.env, { TMPDIR: folder, TEMP: folder })
  process.once('exit', () => fs.rmSync(folder, { recursive: true, force: true }))
}
