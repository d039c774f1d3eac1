import { StyleSheet } from 'react-native'
import Pdf from 'react-native-pdf'

import { colors } from '@styles'

const FIT_WIDTH = 0

const nothing = () => null

// Both systems hand a tapped link to onPressLink and open nothing themselves. The callbacks may repeat.
export const PdfView = ({ uri, onOpened }) => (
  <Pdf
    source={{ uri }}
    accessibilityLabel='Pages'
    fitPolicy={FIT_WIDTH}
    maxScale={5}
    style={styles.pages}
    renderActivityIndicator={nothing}
    onLoadComplete={pageCount => onOpened(pageCount)}
    onError={() => onOpened(0)}
    onPressLink={nothing}
  />
)

const styles = StyleSheet.create({
  pages: { flex: 1, backgroundColor: colors.rule }
})
