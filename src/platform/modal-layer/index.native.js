import without from 'lodash/without'
import { createContext, use, useEffect, useEffectEvent, useId, useLayoutEffect, useState } from 'react'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { Portal } from 'react-native-paper'

// The ids of the open layers, lowest first, and their setter.
const LayersContext = createContext(null)

// Draws the layers over its children. Neither system keeps a screen reader out of what a mere view covers.
export function ModalHost ({ children }) {
  const layers = useState([])
  return (
    <LayersContext value={layers}>
      <Portal.Host>
        <View collapsable={false} aria-hidden={layers[0].length > 0} style={styles.fill}>{children}</View>
      </Portal.Host>
    </LayersContext>
  )
}

// Not a native modal: iOS cannot present a picker or the share sheet while one of those is closing.
export function ModalLayer ({ onClose, children }) {
  const id = useId()
  const [ids, setIds] = use(LayersContext)

  useLayoutEffect(() => {
    Keyboard.dismiss()
    setIds(lower => [...lower, id])
    return () => setIds(all => without(all, id))
  }, [id, setIds])

  // Android asks the newest listener first, so this one must keep its place under later layers.
  const close = useEffectEvent(onClose)
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      close()
      return true
    })
    return () => subscription.remove()
  }, [])

  // A view that React Native flattens away would not hear VoiceOver's escape gesture.
  return (
    <Portal>
      <View collapsable={false} aria-hidden={id !== ids.at(-1)} style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>{children}</View>
    </Portal>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 }
})
