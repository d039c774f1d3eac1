import { StyleSheet, View } from 'react-native'

import { colors } from '@styles'

import { Icon } from './icon'
import { Text } from './text'

export const Problem = ({ message, style }) => message
  ? (
    <View role='alert' aria-live='polite' style={[styles.problem, style]}>
      <Icon name='alert-circle-outline' size={20} color={colors.accentDeep} />
      <Text variant='small' color={colors.accentDeep} style={styles.message}>{message}</Text>
    </View>
    )
  : null

const styles = StyleSheet.create({
  problem: { flexDirection: 'row', gap: 6, paddingVertical: 6 },
  message: { flex: 1 }
})
