// Follows index.js, PdfView.java and RNPDFPdfView.mm of react-native-pdf 7. pdf-lib stands in for the phone's PDF engine,
// and unlike that engine it refuses every encrypted file, also one that needs no password.
const { PDFDocument } = require('@cantoo/pdf-lib')
const fs = require('fs')
const { createElement, useEffect, useEffectEvent, useState } = require('react')
const { View } = require('react-native')

async function countPages (uri) {
  const bytes = fs.readFileSync(decodeURIComponent(uri.replace(/file:\/\//i, '')))
  // pdf-lib alone would accept a file that is cut short.
  if (!bytes.includes('%%EOF')) throw new Error('Load pdf failed')
  return (await PDFDocument.load(new Uint8Array(bytes), { parseSpeed: Infinity })).getPageCount()
}

// Once it has loaded, its test id is 'pdf of N pages'.
function Pdf ({ source: { uri }, accessibilityLabel, onLoadComplete, onError }) {
  const [pageCount, setPageCount] = useState(0)
  const fail = useEffectEvent(onError)
  const succeed = useEffectEvent(count => {
    setPageCount(count)
    onLoadComplete(count, uri)
    // The real view reports again whenever it is laid out anew.
    onLoadComplete(count, uri)
  })

  useEffect(() => {
    let isMounted = true
    countPages(uri).then(count => isMounted && succeed(count), error => isMounted && fail(error))
    return () => { isMounted = false }
  }, [uri])

  return createElement(View, { accessibilityLabel, testID: `pdf of ${pageCount} pages` })
}

module.exports = { __esModule: true, default: Pdf }
