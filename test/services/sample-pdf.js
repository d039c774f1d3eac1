const { PDFDocument, PDFName, PDFString } = require('@cantoo/pdf-lib')

// Each page has a line of text, and is one large link. `security` holds pdf-lib's passwords.
async function samplePdf (pageCount, security) {
  const pdf = await PDFDocument.create()
  for (let number = 1; number <= pageCount; number++) {
    const page = pdf.addPage([595, 842])
    page.drawText(`Page ${number}`, { x: 60, y: 700, size: 60 })
    const link = { Subtype: 'Link', Rect: [0, 0, 595, 842], A: { S: 'URI', URI: PDFString.of('https://example.invalid/') } }
    page.node.set(PDFName.of('Annots'), pdf.context.obj([link]))
  }
  if (security) pdf.encrypt(security)
  return Buffer.from(await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity }))
}

module.exports = { samplePdf }
