// The far end of pdf-tools.js.
const { PDFDocument, PDFName } = require('@cantoo/pdf-lib')
const { chromium } = require('playwright-core')

const { launchOptions } = require('../../scripts/chromium')

let launching = null

async function openPage () {
  launching ??= chromium.launch(launchOptions()).then(browser => browser.newContext())
  return (await launching).newPage()
}

// Sizes are in points. Without them, the document's own @page rule decides.
async function printHtml (html, { width, height, margin = 0 } = {}) {
  const page = await openPage()
  const inches = points => `${points / 72}in`
  const paper = width ? { width: inches(width), height: inches(height) } : { preferCSSPageSize: true }
  try {
    await page.setContent(html, { timeout: 0 })
    return await page.pdf({ ...paper, margin: { top: inches(margin), right: inches(margin), bottom: inches(margin), left: inches(margin) } })
  } finally {
    await page.close()
  }
}

// A JPEG of coloured grain, which compresses about as badly as a detailed photo.
async function paintJpeg (size) {
  const page = await openPage()
  await page.setViewportSize(size)
  await page.setContent(`<svg style="position: fixed; inset: 0; width: 100%; height: 100%">
    <filter id="grain"><feTurbulence baseFrequency=".08" numOctaves="4"/></filter><rect width="100%" height="100%" filter="url(#grain)"/></svg>`)
  return page.screenshot({ type: 'jpeg', quality: 80 }).finally(() => page.close())
}

async function stripLinks (bytes) {
  const pdf = await PDFDocument.load(bytes, { parseSpeed: Infinity })
  for (const page of pdf.getPages()) page.node.delete(PDFName.of('Annots'))
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity })
}

// Where each image is drawn, in points from the page's lower left corner.
function findImages ({ fnArray, argsArray }, { OPS, Util }) {
  const images = []
  const saved = []
  let matrix = [1, 0, 0, 1, 0, 0]
  fnArray.forEach((operator, index) => {
    if (operator === OPS.save) saved.push(matrix)
    if (operator === OPS.restore) matrix = saved.pop()
    if (operator === OPS.transform) matrix = Util.transform(matrix, argsArray[index])
    if (operator === OPS.paintImageXObject) images.push({ x: matrix[4], y: matrix[5], width: matrix[0], height: matrix[3] })
  })
  return images
}

async function readPage (page, pdfjs) {
  const { items } = await page.getTextContent()
  return {
    width: page.view[2],
    height: page.view[3],
    text: items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    runs: items.filter(item => item.str.trim()).map(({ str, width, transform }) => ({ text: str, x: transform[4], y: transform[5], width })),
    links: (await page.getAnnotations()).map(annotation => annotation.unsafeUrl),
    images: findImages(await page.getOperatorList(), pdfjs)
  }
}

async function readPdf (bytes) {
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs')
  const pdf = await pdfjs.getDocument({ data: new Uint8Array(bytes), stopAtErrors: true, verbosity: 0 }).promise
  const pages = []
  for (let number = 1; number <= pdf.numPages; number++) pages.push(await readPage(await pdf.getPage(number), pdfjs))
  const { info } = await pdf.getMetadata()
  await pdf.destroy()
  return { title: info.Title, pages }
}

const methods = { paintJpeg, printHtml, readPdf, stripLinks }

process.on('message', async ({ id, method, args }) => {
  const reply = await methods[method](...args).then(value => ({ value }), error => ({ error: error.message }))
  if (process.connected) process.send({ id, ...reply })
})

process.on('disconnect', async () => {
  await (await launching)?.browser().close()
  process.exit()
})
