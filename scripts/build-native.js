// Compiles both phone bundles to Hermes bytecode, and checks what went into them.
const { exportBundles } = require('./native/bundles')
const { LICENCES_FILE, shippedPackages, unlistedPackages } = require('./native/licences')
const { PHONES, findFiles, readJson } = require('./native/project')

const NOT_FOR_PHONES = ['@sqlite.org/sqlite-wasm', 'better-sqlite3', 'pdfjs-dist', 'react-dom', 'react-native-web']

function refuse (names, reason) {
  if (!names.length) return
  console.error(`${reason}: ${names.join(', ')}`)
  process.exitCode = 1
}

const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64'
if (!hasHermesCompiler) console.warn('Hermes has no compiler for this kind of Linux, so the bundles stay JavaScript.')

const folder = exportBundles('native', PHONES, hasHermesCompiler ? [] : ['--no-bytecode'])
const shipped = shippedPackages(folder)
const bundleOf = phone => new RegExp(`/${phone}/.*\\.${hasHermesCompiler ? 'hbc' : 'js'}$`)

refuse(PHONES.filter(phone => !findFiles(folder, bundleOf(phone)).length), 'No bundle was written for')
refuse(NOT_FOR_PHONES.filter(name => shipped.some(entry => entry.name === name)), 'These must stay out of the phone bundles')
refuse(unlistedPackages(shipped, readJson(LICENCES_FILE)), 'Run "npm run build:licences", since the Licences screen lacks')

if (!process.exitCode) console.log(`Both phone bundles are built, and the licences of their ${shipped.length} packages are listed.`)
