// Finds a Chromium for the browser tests and benchmarks, and installs one when there is none.
const fs = require('fs')

const { findOnPath, installFromDebian, succeeds } = require('./programs')

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const QUIET_FLAGS = [
  '--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic',
  // An emulated GPU would only slow each test.
  '--disable-gpu', '--disable-software-rasterizer'
]

const findChromium = () => process.env.CHROMIUM_PATH ?? findOnPath(NAMES) ??
  [require('playwright-core').chromium.executablePath()].find(file => fs.existsSync(file))

function ensureChromium () {
  if (findChromium()) return
  if (!installFromDebian(['chromium'])) succeeds(process.execPath, [require.resolve('@playwright/test/cli'), 'install', 'chromium'])
  if (!findChromium()) throw new Error('Chromium could not be installed. Install it, or set CHROMIUM_PATH to its program.')
}

const launchOptions = (flags = []) => ({ executablePath: findChromium(), args: [...QUIET_FLAGS, ...flags] })

module.exports = { ensureChromium, launchOptions }
