import { useState } from 'react'
import { StyleSheet, View } from 'react-native'

import { EmptyState } from '@components/empty-state'
import { MissingFile } from '@components/missing-file'
import { Text } from '@components/text'
import { captureActions, UNREADABLE_PDF } from '@core/capture'
import { kinds } from '@core/kinds'
import { GUTTER } from '@styles'
import { useDraftField, useFileUri, useWidgets } from '@views/hooks'

function PdfEditor ({ id }) {
  const { PdfView } = useWidgets()
  const uri = useFileUri(useDraftField(id, 'filePath'))
  const facts = kinds.pdf.preview({ pageCount: useDraftField(id, 'pageCount'), fileSize: useDraftField(id, 'fileSize') })
  const [isUnreadable, setIsUnreadable] = useState(false)
  return (
    <>
      <Text variant='meta' style={styles.facts}>{facts}</Text>
      <View style={styles.fill}>
        {uri === null && <MissingFile />}
        {isUnreadable && <EmptyState icon='file-alert-outline' message={UNREADABLE_PDF} />}
        {uri && !isUnreadable && <PdfView uri={uri} onOpened={pageCount => setIsUnreadable(!pageCount)} />}
      </View>
    </>
  )
}

async function start ({ dispatch, open, place }) {
  const { value: id } = await dispatch(captureActions.addPdf(place))
  if (id) open(['Item', { id }])
}

export const pdf = { icon: 'file-pdf-box', Editor: PdfEditor, addOptions: [{ label: 'PDF', start }] }

const styles = StyleSheet.create({
  fill: { flex: 1 },
  facts: { paddingHorizontal: GUTTER, paddingVertical: 8 }
})
