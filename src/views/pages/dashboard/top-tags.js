import { StyleSheet, View } from 'react-native'

import { Text } from '@components/text'
import { plural } from '@core/rules/wording'
import { GUTTER, hairline, TARGET } from '@styles'

export const TopTags = ({ tags }) => tags.map(({ name, count }) => (
  <View key={name} accessible style={styles.row}>
    <Text style={styles.name}>{name}</Text>
    <Text variant='meta'>{plural(count, 'item')}</Text>
  </View>
))

const styles = StyleSheet.create({
  row: { ...hairline('Top'), flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 8, minHeight: TARGET, marginHorizontal: GUTTER },
  name: { flexShrink: 1 }
})
