import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, GUTTER, MAX_WIDTH, RADIUS } from '@styles'

import { Icon } from '../icon'
import { Overlay } from '../overlay'
import { Scrim } from '../scrim'
import { Tappable } from '../tappable'
import { Text } from '../text'

export function Menu ({ title, anchor, choices, onAnswer }) {
  const { top, bottom } = useSafeAreaInsets()
  const dismiss = () => onAnswer(null)
  return (
    <Overlay label={title || 'Menu'} onClose={dismiss}>
      <Scrim onPress={dismiss} />
      <View style={[styles.place, anchor === 'bottom' && styles.low, { marginTop: top, marginBottom: bottom }]}>
        <ScrollView style={styles.menu}>
          {Boolean(title) && <Text variant='small' color={colors.onDarkSecondary} numberOfLines={2} style={styles.title}>{title}</Text>}
          <View role='menu' aria-label={title || 'Menu'}>
            {choices.map(({ key, label, icon }) => (
              <Tappable key={key} role='menuitem' style={styles.row} onPress={() => onAnswer(key)}>
                <Icon name={icon} size={20} color={colors.onDarkSecondary} />
                <Text color={colors.onDark} style={styles.label}>{label}</Text>
              </Tappable>
            ))}
          </View>
        </ScrollView>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  place: { flex: 1, alignSelf: 'center', alignItems: 'flex-end', width: '100%', maxWidth: MAX_WIDTH, padding: GUTTER, pointerEvents: 'box-none' },
  low: { justifyContent: 'flex-end' },
  menu: { flexGrow: 0, minWidth: 230, maxWidth: 288, borderRadius: RADIUS, backgroundColor: colors.dark },
  title: { paddingHorizontal: GUTTER, paddingTop: 14, paddingBottom: 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 14, minHeight: 48, paddingHorizontal: GUTTER, paddingVertical: 6 },
  label: { flexShrink: 1 }
})
