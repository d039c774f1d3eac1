import { StyleSheet, View } from 'react-native'

import { colors, RADIUS } from '@styles'

import { Tappable } from './tappable'
import { Text } from './text'

export const Segments = ({ label, options, value, onChange }) => (
  <View role='radiogroup' aria-label={label} style={styles.group}>
    {options.map(({ key, label }) => (
      <Tappable key={key} role='radio' aria-checked={key === value} onPress={() => onChange(key)}>
        <View style={[styles.segment, key === value && styles.selected]}>
          <Text variant='label' color={key === value ? colors.onDark : colors.secondary}>{label}</Text>
        </View>
      </Tappable>
    ))}
  </View>
)

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1 },
  segment: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS },
  selected: { backgroundColor: colors.dark }
})
