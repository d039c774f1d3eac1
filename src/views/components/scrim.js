import { Pressable, StyleSheet } from 'react-native'

import { colors } from '@styles'

// Keyboards and screen readers close an overlay with Escape or Back, so they skip this.
export const Scrim = ({ onPress }) => (
  <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onPress} style={[StyleSheet.absoluteFill, styles.scrim]} />
)

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim, cursor: 'auto' }
})
