import { StyleSheet, TextInput } from 'react-native'

import { colors, RADIUS, TARGET, type } from '@styles'

// A browser grows a field with its text by a style rule that keys on this; phones do so by themselves.
const GROWING = { multiline: true, dataSet: { grows: true } }

// Never give a field maxLength: it cuts a paste without saying so.
export function Field ({ as: Input = TextInput, label, grows, isBoxed, style, ...props }) {
  return (
    <Input
      aria-label={label}
      placeholder={label}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      autoComplete='off'
      {...(grows && GROWING)}
      style={[styles.field, isBoxed && styles.boxed, style]}
      {...props}
    />
  )
}

// iOS misplaces the text of a one-line field that has a line height.
const { lineHeight, ...font } = type.body

const styles = StyleSheet.create({
  field: { ...font, minHeight: TARGET, paddingHorizontal: 0, paddingVertical: 12 },
  boxed: { paddingHorizontal: 12, borderWidth: 1, borderColor: colors.outline, borderRadius: RADIUS, backgroundColor: colors.field }
})
