// The library's own mock, with an input that follows useTextInputStateSynchronization in React Native's TextInput.js.
const { useLayoutEffect, useState } = require('react')
const { TextInput } = require('react-native')

const { device } = require('./device')

// Each text that JavaScript has put in place of what the native input held.
const overwrites = []
device.onReset(() => { overwrites.length = 0 })

function BottomSheetTextInput ({ onChangeText, ...props }) {
  const [nativeText, setNativeText] = useState(props.value)
  useLayoutEffect(() => {
    if (props.value === undefined || props.value === nativeText) return
    overwrites.push(props.value)
    setNativeText(props.value)
  }, [props.value, nativeText])

  function change (text) {
    onChangeText(text)
    setNativeText(text)
  }

  return <TextInput {...props} onChangeText={change} />
}

module.exports = { __esModule: true, ...require('@gorhom/bottom-sheet/mock'), BottomSheetTextInput, overwrites }
