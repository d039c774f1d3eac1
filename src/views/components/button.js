import { StyleSheet } from 'react-native'
import { Button as PaperButton } from 'react-native-paper'

import { TARGET } from '@styles'

// `mode` is 'contained' for a screen's main action, and otherwise 'outlined' or 'text'.
export const Button = ({ label, mode = 'text', ...props }) => (
  <PaperButton mode={mode} contentStyle={styles.content} {...props}>{label}</PaperButton>
)

const styles = StyleSheet.create({
  content: { minHeight: TARGET }
})
