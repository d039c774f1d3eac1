import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

import { colors, RADIUS } from '@styles'

import { IconButton } from './icon-button'

// A long screenshot is a thin strip when it fits the screen, so the limit is high.
const MAX_SCALE = 24

function clamp (value, low, high) {
  'worklet'
  return Math.min(high, Math.max(low, value))
}

// Scales by `factor` about the point (x, y), then moves by (dx, dy), never uncovering the frame's edges.
function adjust (view, frame, { factor = 1, x = frame.width / 2, y = frame.height / 2, dx = 0, dy = 0 }) {
  'worklet'
  const scale = clamp(view.scale * factor, 1, MAX_SCALE)
  const shift = (offset, point, delta, length) => {
    const fromCentre = point - length / 2
    const reach = length * (scale - 1) / 2
    return clamp(fromCentre - (fromCentre - offset) * scale / view.scale + delta, -reach, reach)
  }
  return { scale, x: shift(view.x, x, dx, frame.width), y: shift(view.y, y, dy, frame.height) }
}

export function Zoomable ({ children, extraButton }) {
  const [frame, setFrame] = useState({ width: 0, height: 0 })
  const view = useSharedValue({ scale: 1, x: 0, y: 0 })

  const apply = change => {
    'worklet'
    view.value = adjust(view.value, frame, change)
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => apply({ factor: scaleChange, x: focalX, y: focalY })),
    Gesture.Pan().averageTouches(true).onChange(({ changeX, changeY }) => apply({ dx: changeX, dy: changeY })),
    Gesture.Tap().numberOfTaps(2).maxDistance(20).onEnd(({ x, y }) => apply({ factor: view.value.scale > 1 ? 0 : 3, x, y }))
  )

  const transform = useAnimatedStyle(() => ({
    transform: [{ translateX: view.value.x }, { translateY: view.value.y }, { scale: view.value.scale }]
  }))

  return (
    <View style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <View style={styles.frame} onLayout={({ nativeEvent: { layout } }) => setFrame({ width: layout.width, height: layout.height })}>
          <Animated.View style={[styles.fill, transform]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        <IconButton icon='magnify-minus-outline' label='Zoom out' color={colors.onDark} onPress={() => apply({ factor: 0.5 })} />
        <IconButton icon='magnify-plus-outline' label='Zoom in' color={colors.onDark} onPress={() => apply({ factor: 2 })} />
        {extraButton}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.rule },
  buttons: { position: 'absolute', right: 8, bottom: 8, flexDirection: 'row', borderRadius: RADIUS, backgroundColor: colors.dark }
})
