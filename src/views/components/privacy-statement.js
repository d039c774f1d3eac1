import { StyleSheet, View } from 'react-native'

import { GUTTER } from '@styles'

import { Text } from './text'

export const PrivacyStatement = () => (
  <View style={styles.statement}>
    <Text>Everything is stored locally, on this device. Nothing is collected or sent, and there is no account.</Text>
    <Text variant='small'>
      Your phone’s own backup may copy this data. Android’s cloud backup stops at 25 MB, so keep a backup of your own.
      Uninstalling the app erases everything.
    </Text>
  </View>
)

const styles = StyleSheet.create({
  statement: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 }
})
