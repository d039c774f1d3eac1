import { StyleSheet } from 'react-native'

import { RADIUS } from '@styles'

import { Icon } from './icon'
import { Tappable } from './tappable'

export const IconButton = ({ icon, color, size, style, ...props }) => (
  <Tappable style={[styles.button, style]} {...props}>
    <Icon name={icon} color={color} size={size} />
  </Tappable>
)

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS }
})
