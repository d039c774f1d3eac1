import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Text } from '@components/text'
import { getMeter } from '@core/recorder'
import { formatDuration } from '@core/rules/wording'
import { colors } from '@styles'

export function Elapsed () {
  const elapsed = useSelector(state => formatDuration(getMeter(state).elapsedMs))
  return <Text role='timer' variant='figure' maxFontSizeMultiplier={1.3} style={styles.elapsed}>{elapsed}</Text>
}

export function Level () {
  const percent = useSelector(state => Math.round(getMeter(state).level * 100))
  return (
    <View accessible role='meter' aria-label='Sound level' aria-valuemin={0} aria-valuemax={100} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.level, { width: `${percent}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  elapsed: { fontSize: 48, lineHeight: 60 },
  track: { width: '100%', maxWidth: 260, height: 6, borderRadius: 3, backgroundColor: colors.rule },
  level: { height: 6, borderRadius: 3, backgroundColor: colors.accent }
})
