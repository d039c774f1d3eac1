import NativeSlider from '@react-native-community/slider'
import clamp from 'lodash/clamp'
import { useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { colors, TARGET } from '@styles'

const READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]
const READER_STEPS = 20

// VoiceOver cannot adjust the library's slider, so screen readers get the view around it.
export function Slider ({ label, valueText, value, max, onSlide, onRelease }) {
  // A keyboard changes the value with no start or end of a slide.
  const isHeld = useRef(false)
  const step = Math.ceil(max / READER_STEPS)
  return (
    <View
      accessible
      accessibilityRole='adjustable'
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={READER_ACTIONS}
      style={styles.frame}
      onAccessibilityAction={({ nativeEvent }) => onRelease(clamp(value + (nativeEvent.actionName === 'increment' ? step : -step), 0, max))}
    >
      <NativeSlider
        testID='slider'
        importantForAccessibility='no'
        maximumValue={max}
        value={value}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.accent}
        style={styles.slider}
        onSlidingStart={() => { isHeld.current = true }}
        onValueChange={changed => (isHeld.current ? onSlide : onRelease)(Math.round(changed))}
        onSlidingComplete={released => {
          isHeld.current = false
          onRelease(Math.round(released))
        }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  slider: { height: TARGET }
})
