import { useEffect, useLayoutEffect } from 'react'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

// Not a native modal: iOS cannot present a picker or the share sheet while one of those is closing.
export function ModalLayer ({ onClose, children }) {
  useLayoutEffect(() => Keyboard.dismiss(), [])

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  return (
    <Portal>
      <View style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onClose}>{children}</View>
    </Portal>
  )
}
