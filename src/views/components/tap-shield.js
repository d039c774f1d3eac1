// When a tap changes the screen, the second half of a double tap would press whatever is now under the finger.
// So that spot is covered for a moment, and the rest of the screen answers at once.
import { useSyncExternalStore } from 'react'
import { StyleSheet, View } from 'react-native'

import { TARGET } from '@styles'

const DOUBLE_TAP_MS = 400

const listeners = new Set()
let lastTouch = null
let covered = null
let expiry

function cover (spot) {
  covered = spot
  listeners.forEach(listener => listener())
}

function subscribe (listener) {
  listeners.add(listener)
  return () => listeners.delete(listener)
}

export const shieldLastTap = () => { if (lastTouch) cover(lastTouch) }

function noteTouch ({ nativeEvent: { pageX, pageY } }) {
  lastTouch = { left: pageX - TARGET / 2, top: pageY - TARGET / 2 }
  clearTimeout(expiry)
  expiry = setTimeout(() => {
    lastTouch = null
    if (covered) cover(null)
  }, DOUBLE_TAP_MS)
  if (covered) cover(null)
  return false
}

const keepFocus = event => event.preventDefault()

function Shield () {
  const spot = useSyncExternalStore(subscribe, () => covered)
  return spot && <View testID='tap-shield' collapsable={false} style={[styles.shield, spot]} onMouseDown={keepFocus} />
}

// Fills the window.
export const TapShield = ({ children }) => (
  <View style={styles.fill}>
    <View style={styles.fill} onStartShouldSetResponderCapture={noteTouch}>{children}</View>
    <Shield />
  </View>
)

const styles = StyleSheet.create({
  fill: { flex: 1 },
  shield: { position: 'absolute', width: TARGET, height: TARGET }
})
