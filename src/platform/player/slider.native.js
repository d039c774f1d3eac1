import NativeSlider from '@react-native-community/slider'
import { useRef } from 'react'
import { StyleSheet } from 'react-native'

import { colors, TARGET } from '@styles'

export function Slider ({ label, valueText, value, max, onSlide, onRelease }) {
  // A screen reader changes the value with no start or end of a slide.
  const isHeld = useRef(false)
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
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
  )
}

const styles = StyleSheet.create({
  slider: { flex: 1, height: TARGET }
})
