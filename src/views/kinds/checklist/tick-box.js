import { StyleSheet, View } from 'react-native'

import { Icon } from '@components/icon'
import { colors, RADIUS } from '@styles'

const SIDE = 18

// Only its colours change. A change of glyph would lay out the list again.
export const TickBox = ({ isTicked }) => (
  <View style={[styles.box, isTicked && styles.ticked]}>
    <Icon name='check-bold' size={SIDE - 4} color={isTicked ? colors.ground : 'transparent'} />
  </View>
)

const styles = StyleSheet.create({
  box: { width: SIDE, height: SIDE, alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: RADIUS, borderColor: colors.secondary },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent }
})
