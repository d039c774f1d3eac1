import { PDFDocument, StandardFonts, grayscale } from '@cantoo/pdf-lib'
import differenceBy from 'lodash/differenceBy'

import { appendLinkPages, linkedAddresses } from './link-pages'
import { PAPER } from './paper'

// Saving needs twice this in memory. The limits keep an export far below it, unless a renderer inflates the photos.
const MAX_BYTES = 250_000_000

// pdf-lib lets the screen draw after this many objects, and each pause costs a frame.
const OBJECTS_PER_PAUSE = 1500

const NUMBER_STYLE = { size: 8, color: grayscale(0.42), y: PAPER.margin / 2 }

const incomplete = () => new Error('the phone wrote an incomplete PDF')

// pdf-lib accepts a file that was cut short.
async function loadWhole ({ bytes, pageCount }) {
  if (!String.fromCharCode(...bytes.subarray(-32)).includes('%%EOF')) throw incomplete()
  const part = await PDFDocument.load(bytes, { parseSpeed: OBJECTS_PER_PAUSE, updateMetadata: false })
  if (!pageCount || part.getPageCount() !== pageCount) throw incomplete()
  return part
}

// Renderers differ in which characters they percent-encode.
const comparable = address => address.replace(/%([\da-f]{2})/gi, (_, code) => String.fromCharCode(parseInt(code, 16)))

// Each batch counts its pages from one, so the style sheet cannot number them. The cover has no number.
function numberPages (pdf, font) {
  pdf.getPages().slice(1).forEach((page, index) => {
    const text = String(index + 2)
    page.drawText(text, { ...NUMBER_STYLE, font, x: (page.getWidth() - font.widthOfTextAtSize(text, NUMBER_STYLE.size)) / 2 })
  })
}

export async function createJoinedPdf (title) {
  const pdf = await PDFDocument.create({ updateMetadata: false })
  pdf.setTitle(title)
  const unlinked = new Set()
  let byteCount = 0

  return {
    // iOS makes no links, so `addresses` are those that the batch should have.
    async append (rendered, addresses) {
      byteCount += rendered.bytes.length
      if (byteCount > MAX_BYTES) throw new Error('the PDF is too large for the phone’s memory')
      const part = await loadWhole(rendered)
      const pages = await pdf.copyPages(part, part.getPageIndices())
      pages.forEach(page => pdf.addPage(page))
      differenceBy(addresses, pages.flatMap(linkedAddresses), comparable).forEach(address => unlinked.add(address))
    },

    async save () {
      const font = pdf.embedStandardFont(StandardFonts.Courier)
      appendLinkPages(pdf, unlinked, font)
      numberPages(pdf, font)
      return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_PAUSE })
    }
  }
}
