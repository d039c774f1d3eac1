import { StyleSheet, View } from 'react-native'

import { colors } from '@styles'

// Drawn beside words that say the same, so screen readers skip it.
export const ProgressLine = ({ fraction, color = colors.accent, style }) => (
  <View aria-hidden style={[styles.track, style]}>
    <View style={[styles.fill, { width: `${Math.round(fraction * 100)}%`, backgroundColor: color }]} />
  </View>
)

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: 2, backgroundColor: colors.rule, overflow: 'hidden' },
  fill: { height: 4, borderRadius: 2 }
})
