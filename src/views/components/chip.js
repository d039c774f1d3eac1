import { ScrollView, StyleSheet, View } from 'react-native'

import { colors, GUTTER } from '@styles'

import { Icon } from './icon'
import { Tappable } from './tappable'
import { Text } from './text'

export function Chip ({ text, icon, isSelected, isPlain, ...props }) {
  const tint = isPlain ? colors.secondary : colors.accentDeep
  const color = isSelected ? colors.onDark : tint
  return (
    <Tappable style={styles.target} {...props}>
      <View style={[styles.pill, isPlain && styles.plain, isSelected && styles.selected]}>
        <Text variant='small' color={color} numberOfLines={1} style={styles.text}>{text}</Text>
        {icon && <Icon name={icon} size={16} color={color} />}
      </View>
    </Tappable>
  )
}

export const ChipRow = ({ children, style }) => (
  <ScrollView
    horizontal
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps='handled'
    style={[styles.row, style]}
    contentContainerStyle={styles.rowContent}
  >
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({
  target: { padding: 3, borderRadius: 22, maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: 99,
    borderWidth: 1,
    borderColor: colors.accent
  },
  text: { flexShrink: 1 },
  plain: { borderColor: colors.outline },
  selected: { backgroundColor: colors.accentDeep, borderColor: colors.accentDeep },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { paddingHorizontal: GUTTER - 3, paddingVertical: 2 }
})
