import { Text as NativeText, StyleSheet } from 'react-native'

import { type } from '@styles'

const variants = StyleSheet.create(type)

export const Text = ({ variant = 'body', color, style, ...props }) => (
  <NativeText {...props} style={[variants[variant], color && { color }, style]} />
)
