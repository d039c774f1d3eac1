import { PDFHexString, PDFName, rgb } from '@cantoo/pdf-lib'
import chunk from 'lodash/chunk'

import { PAPER } from './paper'

const SIZE = 9
const LINE_HEIGHT = 13
const HEADING_HEIGHT = 36
const TOP = PAPER.height - PAPER.margin
const ACCENT = rgb(0.8, 0.176, 0.082)

export const linkedAddresses = page => (page.node.Annots()?.asArray() ?? [])
  .map(annotation => page.doc.context.lookup(annotation).lookup(PDFName.of('A'))?.lookup(PDFName.of('URI'))?.decodeText())
  .filter(Boolean)

// PDFString would not escape brackets or backslashes. An address is all ASCII.
const toHex = address => PDFHexString.of([...address].map(character => character.charCodeAt(0).toString(16)).join(''))

function addAnnotation (page, address, rectangle) {
  const { context } = page.doc
  const action = { S: 'URI', URI: toHex(address) }
  page.node.addAnnot(context.register(context.obj({ Type: 'Annot', Subtype: 'Link', Rect: rectangle, Border: [0, 0, 0], A: action })))
}

// `font` is monospaced.
export function appendLinkPages (pdf, addresses, font) {
  const characterWidth = font.widthOfTextAtSize('m', SIZE)
  const lineLength = Math.floor((PAPER.width - 2 * PAPER.margin) / characterWidth)
  const x = PAPER.margin
  let page
  let y = 0
  for (const address of addresses) {
    for (const line of chunk(address, lineLength)) {
      if (y < PAPER.margin) {
        page = pdf.addPage([PAPER.width, PAPER.height])
        page.setFont(font)
        page.drawText('Links', { x, y: TOP - LINE_HEIGHT, size: 14 })
        y = TOP - HEADING_HEIGHT
      }
      page.drawText(line.join(''), { x, y, size: SIZE, color: ACCENT })
      addAnnotation(page, address, [x, y - (LINE_HEIGHT - SIZE), x + line.length * characterWidth, y + SIZE])
      y -= LINE_HEIGHT
    }
    y -= LINE_HEIGHT
  }
}
