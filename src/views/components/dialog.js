import { ScrollView, StyleSheet, View } from 'react-native'

import { colors, GUTTER, RADIUS } from '@styles'

import { Overlay } from './overlay'
import { Scrim } from './scrim'
import { Text } from './text'

const stayOpen = () => {}

export function Dialog ({ title, buttons, onClose = stayOpen, children }) {
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.centre}>
        <Scrim onPress={onClose} />
        <View style={styles.dialog}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role='heading' aria-level={2} aria-live='polite' variant='heading'>{title}</Text>
            {children}
            <View style={styles.buttons}>{buttons}</View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  )
}

const styles = StyleSheet.create({
  centre: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: { width: '100%', maxWidth: 400, maxHeight: '85%', borderRadius: RADIUS, backgroundColor: colors.ground },
  content: { gap: 12, padding: 20, paddingBottom: GUTTER },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: 8, marginTop: 4 }
})
