import { useEffect, useEffectEvent, useLayoutEffect } from 'react'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

// Not a native modal: iOS cannot present a picker or the share sheet while one of those is closing.
export function ModalLayer ({ onClose, children }) {
  useLayoutEffect(() => Keyboard.dismiss(), [])

  // Android asks the newest listener first, so this one must keep its place under later layers.
  const close = useEffectEvent(onClose)
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close()
      return true
    })
    return () => subscription.remove()
  }, [])

  return (
    <Portal>
      <View style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onClose}>{children}</View>
    </Portal>
  )
}
