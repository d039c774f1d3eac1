import { useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable'

import { Icon } from '@components/icon'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { colors } from '@styles'

const ACTION_WIDTH = 76

// One row is open at a time.
let lastSwiped = null

// `children` is a function of guard(handler), which keeps the end of a swipe from counting as a tap.
// The row's menu has the same actions, so keyboards and screen readers skip these.
export function SwipeRow ({ actions, children }) {
  const swipeable = useRef(null)
  const state = useRef('closed')
  // Most rows only scroll by, so the buttons are not drawn before a swipe.
  const [wasSwiped, setWasSwiped] = useState(false)

  const guard = handler => () => {
    if (state.current === 'closed') handler()
    else if (state.current === 'open') swipeable.current.close()
  }

  function run (onPress) {
    swipeable.current.close()
    onPress()
  }

  const renderActions = () => (
    <View aria-hidden style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {wasSwiped && actions.map(({ label, icon, color, onPress }) => (
        <Tappable key={label} tabIndex={-1} style={[styles.action, { backgroundColor: color }]} onPress={() => run(onPress)}>
          <Icon name={icon} color={colors.onDark} />
          <Text variant='tiny' color={colors.onDark} maxFontSizeMultiplier={1.5}>{label}</Text>
        </Tappable>
      ))}
    </View>
  )

  const becomes = next => () => { state.current = next }

  function startOpening () {
    if (lastSwiped !== swipeable) lastSwiped?.current?.close()
    lastSwiped = swipeable
    state.current = 'moving'
    setWasSwiped(true)
  }

  return (
    <ReanimatedSwipeable
      ref={swipeable}
      overshootRight={false}
      childrenContainerStyle={styles.row}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={startOpening}
      onSwipeableCloseStartDrag={becomes('moving')}
      onSwipeableOpen={becomes('open')}
      onSwipeableClose={becomes('closed')}
    >
      {children(guard)}
    </ReanimatedSwipeable>
  )
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.ground },
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: 2 }
})
