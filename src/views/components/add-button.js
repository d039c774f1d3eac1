import { StyleSheet, View } from 'react-native'

import { colors, GUTTER } from '@styles'

import { IconButton } from './icon-button'

const SIZE = 56

// The room that a list leaves so that its last row scrolls clear of the button.
export const ADD_BUTTON_ROOM = SIZE + 2 * GUTTER

export const AddButton = props => (
  <View style={styles.circle}>
    <IconButton icon='plus' size={28} color={colors.onDark} style={styles.button} {...props} />
  </View>
)

const styles = StyleSheet.create({
  circle: { position: 'absolute', right: GUTTER, bottom: GUTTER, borderRadius: SIZE / 2, backgroundColor: colors.accent },
  button: { width: SIZE, height: SIZE, borderRadius: SIZE / 2 }
})
