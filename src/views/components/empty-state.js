import { ScrollView, StyleSheet } from 'react-native'

import { colors, GUTTER } from '@styles'

import { Button } from './button'
import { Icon } from './icon'
import { Text } from './text'

export const EmptyState = ({ icon, message, detail, action, onAction, children }) => (
  <ScrollView contentContainerStyle={styles.state} keyboardShouldPersistTaps='handled'>
    {icon && <Icon name={icon} size={48} color={colors.outline} />}
    <Text variant='empty'>{message}</Text>
    {detail && <Text variant='small' style={styles.detail}>{detail}</Text>}
    {action && <Button mode='contained' label={action} onPress={onAction} />}
    {children}
  </ScrollView>
)

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GUTTER, padding: 2 * GUTTER },
  detail: { textAlign: 'center', maxWidth: 320 }
})
