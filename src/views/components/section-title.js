import { StyleSheet, View } from 'react-native'

import { GUTTER, TARGET } from '@styles'

import { Text } from './text'

export const SectionTitle = ({ title, children }) => (
  <View style={styles.section}>
    <Text role='heading' aria-level={2} variant='label'>{title}</Text>
    {children}
  </View>
)

const styles = StyleSheet.create({
  section: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: TARGET,
    marginTop: 8,
    paddingHorizontal: GUTTER
  }
})
