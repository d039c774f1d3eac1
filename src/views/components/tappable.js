import { Pressable, StyleSheet } from 'react-native'

import { colors, TARGET } from '@styles'

// The base of every control: a role, a full-size target, and a visible press.
export const Tappable = ({ role = 'button', label, style, disabled, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    {...props}
  />
)

const styles = StyleSheet.create({
  target: { minWidth: TARGET, minHeight: TARGET, justifyContent: 'center' },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: 0.35 }
})
