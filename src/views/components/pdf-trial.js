import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { captureActions, getPdfOnTrial } from '@core/capture'
import { useWidgets } from '@views/hooks'

// Shows a PDF on its way in to the viewer, unseen. A phone's viewer opens nothing until it has a size.
export function PdfTrial () {
  const dispatch = useDispatch()
  const { PdfView } = useWidgets()
  const uri = useSelector(getPdfOnTrial)
  return uri && (
    <View aria-hidden style={styles.unseen}>
      <PdfView key={uri} uri={uri} onOpened={pageCount => dispatch(captureActions.pdfJudged(pageCount))} />
    </View>
  )
}

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 200, height: 200, opacity: 0, pointerEvents: 'none' }
})
