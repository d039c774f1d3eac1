import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { useEffect, useLayoutEffect, useRef, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

// A sheet rises only for a keyboard that opens after it, and Android reports none that stays open throughout.
// So there the focus waits until the keyboard that the layer dismissed has gone.
function useAutoFocus (isWanted) {
  const ref = useRef(null)
  const [mustWait] = useState(() => isWanted && Platform.OS === 'android' && Keyboard.isVisible())
  useEffect(() => {
    if (!mustWait) return
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      subscription.remove()
      ref.current.focus()
    })
    return () => subscription.remove()
  }, [mustWait])
  return { ref, autoFocus: isWanted && !mustWait }
}

// A layer hands props on one commit late. Given its old value for that long, the input would take back each key,
// which moves the caret and breaks a word that is being composed.
function useTimelyValue (value, onChangeText) {
  const [typed, setTyped] = useState(null)
  useLayoutEffect(() => setTyped(null), [typed])
  return value !== undefined && {
    value: typed ?? value,
    onChangeText (text) {
      setTyped(text)
      onChangeText(text)
    }
  }
}

export const SheetInput = props => (
  <BottomSheetTextInput {...props} {...useAutoFocus(props.autoFocus)} {...useTimelyValue(props.value, props.onChangeText)} />
)
