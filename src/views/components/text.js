import { Text as NativeText, StyleSheet } from 'react-native'

import { type } from '@styles'

const variants = StyleSheet.create(type)

// A phone's Text, unlike its View, ignores aria-live.
export const Text = ({ variant = 'body', color, style, ...props }) => (
  <NativeText accessibilityLiveRegion={props['aria-live']} {...props} style={[variants[variant], color && { color }, style]} />
)
