// Builds the browser app into dist/, unless what is there is current.
const fs = require('fs')
const path = require('path')

const { root, run, whenChanged } = require('./run')

const INPUTS = ['src', 'public', 'patches', 'resources', 'app.json', 'package.json', 'babel.config.js', 'metro.config.js']
// pdf.js asks for these by file name, as a document needs them.
const PDFJS_FOLDERS = ['cmaps', 'iccs', 'standard_fonts', 'wasm']

whenChanged(INPUTS, 'dist/.built-from', () => {
  run(process.execPath, ['scripts/expo-cli.js', 'export', '--platform', 'web'])
  for (const folder of PDFJS_FOLDERS) {
    fs.cpSync(path.join(root, 'node_modules/pdfjs-dist', folder), path.join(root, 'dist/pdfjs', folder), { recursive: true })
  }
})
