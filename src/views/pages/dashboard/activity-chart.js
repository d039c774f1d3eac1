import { StyleSheet, View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { Text } from '@components/text'
import { formatDay } from '@core/rules/dates'
import { formatCount } from '@core/rules/wording'
import { colors, GUTTER, hairline } from '@styles'

const HEIGHT = 96
// A day with nothing still shows where it is.
const EMPTY_BAR = 2

function describe (days) {
  const active = days.slice(0, -1).filter(day => day.count).reverse()
  const words = [`today ${days.at(-1).count}`, ...active.map(day => `${formatDay(day.start)} ${day.count}`)]
  return `Items created or edited each day: ${words.join(', ')}${words.length < days.length ? ', other days 0' : ''}`
}

export function ActivityChart ({ days }) {
  const most = Math.max(...days.map(day => day.count))
  const step = 100 / days.length
  return (
    <View accessible role='img' aria-label={describe(days)} style={styles.chart}>
      <Text variant='meta' style={styles.scale}>{formatCount(most)}</Text>
      <Svg width='100%' height={HEIGHT}>
        {days.map(({ start, count }, index) => {
          const height = EMPTY_BAR + (count && (HEIGHT - EMPTY_BAR) * count / most)
          const fill = count ? colors.accent : colors.outline
          return <Rect key={start} x={`${(index + 0.15) * step}%`} y={HEIGHT - height} width={`${0.7 * step}%`} height={height} fill={fill} />
        })}
      </Svg>
      <View style={styles.axis}>
        <Text variant='meta'>{formatDay(days[0].start)}</Text>
        <Text variant='meta'>Today: {formatCount(days.at(-1).count)}</Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  chart: { paddingHorizontal: GUTTER },
  scale: hairline('Bottom'),
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: 6 }
})
