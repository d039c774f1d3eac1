import compact from 'lodash/compact'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Icon } from '@components/icon'
import { ItemProgress, progressOf } from '@components/item-progress'
import { SectionTitle } from '@components/section-title'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { pinnedList } from '@core/items'
import { kinds } from '@core/kinds'
import { colors, GUTTER, RADIUS } from '@styles'
import { useOpen } from '@views/hooks'
import { kindViews } from '@views/kinds'

const CARD_WIDTH = 164

const PinnedCard = ({ summary, width, onPress }) => (
  <Tappable
    label={compact([summary.title, progressOf(summary) ?? summary.preview, `pinned ${kinds[summary.type].label}`]).join(', ')}
    style={[styles.card, { width, borderLeftColor: summary.color }]}
    onPress={onPress}
  >
    <View style={styles.heading}>
      <Icon name={kindViews[summary.type].icon} size={20} color={summary.color} />
      <Text variant='label' numberOfLines={2} style={styles.title}>{summary.title}</Text>
    </View>
    {progressOf(summary) ? <ItemProgress summary={summary} /> : <Text variant='tiny' numberOfLines={1}>{summary.preview}</Text>}
  </Tappable>
)

export function PinnedStrip () {
  const dispatch = useDispatch()
  const open = useOpen()
  const { rows } = useSelector(pinnedList.getPages)
  const { width, fontScale } = useWindowDimensions()
  const cardWidth = Math.min(CARD_WIDTH * Math.max(1, fontScale), 0.75 * width)
  if (!rows.size) return null
  return (
    <>
      <SectionTitle title='Pinned' />
      <FlatList
        horizontal
        data={rows.toArray()}
        initialNumToRender={5}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.strip}
        onEndReached={() => dispatch(pinnedList.loadMore())}
        renderItem={({ item }) => <PinnedCard summary={item} width={cardWidth} onPress={() => open(['Item', { id: item.id }])} />}
      />
    </>
  )
}

const styles = StyleSheet.create({
  strip: { paddingLeft: GUTTER, paddingRight: GUTTER - 10 },
  card: {
    flexGrow: 1,
    minHeight: 84,
    justifyContent: 'space-between',
    gap: 6,
    marginRight: 10,
    padding: 10,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderLeftWidth: 4,
    borderColor: colors.rule
  },
  heading: { flexDirection: 'row', gap: 6 },
  title: { flex: 1 }
})
