import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { Text } from '@components/text'
import { getPosition } from '@core/playback'
import { formatDuration } from '@core/rules/wording'
import { useWidgets } from '@views/hooks'

const wholeSeconds = ms => Math.floor(ms / 1000)

// The only part that draws again as the sound plays, once a second.
export function Timeline ({ durationMs, onSeek }) {
  const { Slider } = useWidgets()
  const played = useSelector(state => wholeSeconds(Math.min(getPosition(state), durationMs)))
  const [held, setHeld] = useState(null)
  const seconds = held ?? played
  const [position, duration] = [seconds * 1000, durationMs].map(formatDuration)

  function release (released) {
    onSeek(released * 1000)
    setHeld(null)
  }

  return (
    <View style={styles.timeline}>
      <Text variant='meta' testID='position'>{position}</Text>
      <Slider label='Position' valueText={`${position} of ${duration}`} value={seconds} max={wholeSeconds(durationMs)} onSlide={setHeld} onRelease={release} />
      <Text variant='meta' testID='duration'>{duration}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  timeline: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 10 }
})
