import sumBy from 'lodash/sumBy'
import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { Text } from '@components/text'
import { kinds } from '@core/kinds'
import { formatCount } from '@core/rules/wording'
import { colors, GUTTER } from '@styles'

const BAR_HEIGHT = 16
// Shades of the accent and the text colour, since other colours belong to folders.
const SHADES = [colors.accent, colors.dark, '#FFAFA3', '#7d7d7d', '#9E2310', colors.outline]

export function Breakdown ({ shares }) {
  const words = shares.map(({ type, percent }) => `${kinds[type].label} ${percent}%`).join(', ')
  return (
    <View style={styles.breakdown}>
      <View accessible role='img' aria-label={`Content breakdown: ${words}`} style={styles.bar}>
        <Svg width='100%' height={BAR_HEIGHT}>
          {shares.map(({ type, percent }, index) => (
            <Rect key={type} x={`${sumBy(shares.slice(0, index), 'percent')}%`} width={`${percent}%`} height={BAR_HEIGHT} fill={SHADES[index]} />
          ))}
        </Svg>
      </View>
      {shares.map(({ type, count, percent }, index) => (
        <View key={type} accessible style={styles.row}>
          <View style={[styles.key, { backgroundColor: SHADES[index] }]} />
          <Text variant='small' color={colors.text} style={styles.name}>{kinds[type].label}</Text>
          <Text variant='meta'>{formatCount(count)}</Text>
          <Text variant='meta' color={colors.text} style={styles.percent}>{percent}%</Text>
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  breakdown: { gap: 6, paddingHorizontal: GUTTER },
  bar: { marginBottom: 6, borderRadius: 2, overflow: 'hidden' },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  key: { width: 12, height: 12, borderRadius: 2 },
  name: { flex: 1 },
  percent: { minWidth: 44, textAlign: 'right' }
})
