// Follows HtmlToPdf.mm and PdfConverter.kt of react-native-html-to-pdf 1.3. Chromium lays out the pages for both.
const fs = require('fs')
const path = require('path')

const { printHtml, stripLinks } = require('../../services/pdf-tools')
const { device } = require('./device')

const LETTER = { width: 612, height: 792 }

// `calls` holds each call's options. A test queues in `steps` what the next calls do instead: step(finish, file).
const renderer = { calls: [], steps: [] }
let current = null

device.onReset(() => {
  Object.assign(renderer, { calls: [], steps: [] })
  current = null
})

const nativeError = (code, message) => Object.assign(new Error(message), { code })

const countPages = bytes => bytes.toString('latin1').match(/\/Type \/Page\b/g).length

// Android's WebView takes the HTML as a base64 address, in lines of 76. It drops one over 20 MiB, and loads an empty page.
const isDropped = html => !device.isIos && Buffer.byteLength(html) * 4 / 3 * 77 / 76 > 20 * 2 ** 20

async function print ({ html, width = LETTER.width, height = LETTER.height, padding = 10 }, file) {
  const printed = await printHtml(isDropped(html) ? '' : html, { width, height, margin: device.isIos ? padding : 0 })
  const bytes = Buffer.from(device.isIos ? await stripLinks(printed) : printed)
  if (device.isDiskFull && !device.isIos) throw nativeError('PDF_WRITE_FAILED', 'Please retry, Error occurred generating the pdf')
  // iOS ignores the result of its write.
  if (!device.isDiskFull) fs.writeFileSync(file, bytes)
  return { filePath: file, numberOfPages: String(countPages(bytes)), base64: '' }
}

async function generatePDF (options) {
  if (current && !device.isIos) throw nativeError('CONVERSION_IN_PROGRESS', 'Another PDF conversion is currently in progress')
  renderer.calls.push(options)
  const call = current = {}
  const file = path.join(device.temporary, `${options.fileName}${device.isIos ? '' : Date.now()}.pdf`)
  if (!device.isIos) fs.writeFileSync(file, '')
  const step = renderer.steps.shift() ?? (finish => finish())
  try {
    const result = await step(() => print(options, file), file)
    // On iOS a newer call takes the web view, and the older one is never answered.
    return current === call ? result : await new Promise(() => {})
  } finally {
    if (current === call) current = null
  }
}

module.exports = { generatePDF, nativeError, renderer }
