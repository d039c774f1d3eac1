import times from 'lodash/times'
import { useEffect, useEffectEvent, useState } from 'react'

import { colors } from '@styles'

import { openPdf } from './open-pdf'
import { Page } from './page'

const STYLE = { position: 'absolute', inset: 0, overflowY: 'auto', background: colors.rule }

// Fills its parent. `onOpened` hears the page count, or 0 when the file cannot be opened. Links are only drawn.
export function PdfView ({ uri, onOpened }) {
  const [shown, setShown] = useState(null)
  const report = useEffectEvent(onOpened)

  useEffect(() => {
    let isWanted = true
    const { opened, close } = openPdf(uri)
    opened.catch(() => null).then(result => {
      if (!isWanted) return
      setShown(result)
      report(result?.pdf.numPages ?? 0)
    })
    return () => {
      isWanted = false
      close()
    }
  }, [uri])

  return (
    <div role='region' aria-label='Pages' tabIndex={0} style={STYLE}>
      {shown && times(shown.pdf.numPages, index => <Page key={index} pdf={shown.pdf} number={index + 1} likelyShape={shown.shape} />)}
    </div>
  )
}
