import { StyleSheet } from 'react-native'
import { Button as PaperButton } from 'react-native-paper'

import { GUTTER, TARGET, type } from '@styles'

// `mode` is 'contained' for a screen's main action, and otherwise 'outlined' or 'text'.
export const Button = ({ label, mode = 'text', ...props }) => (
  <PaperButton mode={mode} contentStyle={styles.content} labelStyle={styles.label} {...props}>{label}</PaperButton>
)

const styles = StyleSheet.create({
  content: { minHeight: TARGET },
  label: { fontSize: type.label.fontSize, lineHeight: type.label.lineHeight, letterSpacing: 0, marginHorizontal: GUTTER }
})
