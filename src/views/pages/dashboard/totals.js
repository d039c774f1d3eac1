import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Text } from '@components/text'
import { formatCount, formatSize } from '@core/rules/wording'
import { colors, GUTTER, RADIUS } from '@styles'

const CARD_WIDTH = 130

function Card ({ label, value }) {
  const { fontScale } = useWindowDimensions()
  return (
    <View accessible role='img' aria-label={`${label}: ${value}`} style={[styles.card, { minWidth: CARD_WIDTH * Math.min(fontScale, 2) }]}>
      <Text variant='figure'>{value}</Text>
      <Text variant='small'>{label}</Text>
    </View>
  )
}

export const Totals = ({ dashboard }) => (
  <View style={styles.cards}>
    <Card label='Folders' value={formatCount(dashboard.folderCount)} />
    <Card label='Items' value={formatCount(dashboard.itemCount)} />
    <Card label='Pinned' value={formatCount(dashboard.pinnedCount)} />
    <Card label='Storage used' value={formatSize(dashboard.fileBytes)} />
  </View>
)

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, paddingHorizontal: GUTTER, paddingTop: GUTTER },
  card: { flexGrow: 1, flexBasis: '45%', padding: 12, borderRadius: RADIUS, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.field }
})
