/* global TextEncoder */
import { TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs'
import { Platform } from 'react-native'
import { generatePDF } from 'react-native-html-to-pdf'

import { files } from '../files'
import { absolutePath, entriesOf, moveAbsolute, removeAbsolute } from '../files/disk'
import { newId } from '../ids'
import { MARGIN_STYLE, PAPER } from './paper'

// Android takes its margins from the style sheet, and iOS from `padding`.
export const PAGE_STYLE = Platform.select({ android: MARGIN_STYLE, ios: '' })

const OPTIONS = { width: PAPER.width, height: PAPER.height, padding: PAPER.margin, bgColor: '#FFFFFF' }

// iOS never answers when its web view fails. Android gives up by itself, after 30 seconds.
const PATIENCE_SECONDS = 60

// Android answers a moment before it is ready for the next call.
const REST_MS = Platform.select({ android: 50, ios: 0 })

// Android's WebView prints an empty page, with no error, for HTML that passes 20 MiB as base64.
const MAX_HTML_BYTES = Platform.select({ android: 15_000_000, ios: Infinity })

const tooSlow = () => new Error('the phone took too long to lay out the pages')

// Counts ticks, so that time spent suspended in the background does not count.
function withinPatience (work) {
  let timer
  const expiry = new Promise((resolve, reject) => {
    let seconds = 0
    timer = setInterval(() => ++seconds >= PATIENCE_SECONDS && reject(tooSlow()), 1000)
  })
  return Promise.race([work, expiry]).finally(() => clearInterval(timer))
}

// Android adds digits to the name, and leaves a partial file after a failure.
async function removeOutput (id) {
  for (const { name, path } of await entriesOf(TemporaryDirectoryPath)) {
    if (name.startsWith(id)) await removeAbsolute(path)
  }
}

async function takeBytes (output, id) {
  const path = `scratch/${id}.pdf`
  try {
    await moveAbsolute(output, absolutePath(path))
    const reader = await files.openReader(path)
    return await reader.read(0, reader.size).finally(reader.close)
  } finally {
    await files.remove(path)
  }
}

async function renderNow (html) {
  if (new TextEncoder().encode(html).length > MAX_HTML_BYTES) throw new Error('these photos are too large for the phone to lay out')
  const id = newId()
  const call = generatePDF({ ...OPTIONS, html, fileName: id })
  try {
    const { filePath, numberOfPages } = await withinPatience(call)
    return { bytes: await takeBytes(filePath, id), pageCount: Number(numberOfPages) }
  } catch (error) {
    await removeOutput(id)
    // iOS may still finish after the wait for it has ended.
    call.then(() => removeOutput(id)).catch(() => {})
    throw error.code === 'PDF_CONVERSION_TIMEOUT' ? tooSlow() : error
  }
}

const rest = () => new Promise(resolve => setTimeout(resolve, REST_MS))

let whenIdle = Promise.resolve()

// The library takes one call at a time and cannot stop one, so a new export waits for what a cancelled one left running.
// `checkWanted` throws if this export was itself cancelled meanwhile.
export function render (html, checkWanted) {
  const result = whenIdle.then(checkWanted).then(() => renderNow(html))
  whenIdle = result.then(rest, rest)
  return result
}
