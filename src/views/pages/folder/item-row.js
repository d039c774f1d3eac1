import compact from 'lodash/compact'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { Icon } from '@components/icon'
import { IconButton } from '@components/icon-button'
import { ItemProgress, progressOf } from '@components/item-progress'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { itemActions } from '@core/items'
import { kinds } from '@core/kinds'
import { formatRecent } from '@core/rules/dates'
import { colors, GUTTER, hairline } from '@styles'
import { useMenu } from '@views/hooks'
import { kindViews } from '@views/kinds'

import { SwipeRow } from './swipe-row'

const Summary = ({ summary, time }) => (
  <View style={styles.words}>
    <View style={styles.line}>
      <View style={styles.title}><Text variant='strong' numberOfLines={2} style={styles.fitted}>{summary.title}</Text></View>
      <View style={styles.facts}>
        {summary.pinned && <Icon name='pin' size={18} color={colors.accent} />}
        <Text variant='meta'>{time}</Text>
      </View>
    </View>
    {Boolean(summary.preview) && <Text variant='small' numberOfLines={1} style={styles.fitted}>{summary.preview}</Text>}
    <ItemProgress summary={summary} />
    {summary.tags.size > 0 && (
      <View style={styles.tags}>
        {summary.tags.toArray().map(name => (
          <Text key={name} variant='tiny' color={colors.accentDeep} numberOfLines={1} style={styles.tag}>{name}</Text>
        ))}
      </View>
    )}
  </View>
)

export const ItemRow = memo(({ summary, onOpen, onMove }) => {
  const dispatch = useDispatch()
  const showMenu = useMenu()
  const { id, title, type, pinned, tags } = summary
  const { icon, Thumbnail } = kindViews[type]
  const time = formatRecent(summary.updatedAt, Date.now())

  const pin = {
    label: pinned ? 'Unpin' : 'Pin',
    icon: pinned ? 'pin-off-outline' : 'pin-outline',
    color: colors.dark,
    onPress: () => dispatch(itemActions.pin({ id, pinned: !pinned }))
  }
  const remove = { label: 'Delete', icon: 'trash-can-outline', color: colors.accentDeep, onPress: () => dispatch(itemActions.remove(id)) }
  const move = { label: 'Move to folder', icon: 'folder-move-outline', onPress: () => onMove(id) }
  const showOptions = () => showMenu([pin, move, remove], { title })
  // What is shown comes first and in order, so that voice control can name the row.
  const spoken = [title, time, summary.preview, progressOf(summary), ...tags, kinds[type].label, pinned && 'pinned']

  return (
    <SwipeRow actions={[pin, remove]}>
      {guard => (
        <View style={styles.row}>
          <Tappable
            testID='item-row'
            label={compact(spoken).join(', ')}
            style={styles.main}
            onPress={guard(() => onOpen(['Item', { id }]))}
            onLongPress={guard(showOptions)}
          >
            <Icon name={icon} color={summary.color} />
            {Thumbnail && <Thumbnail path={summary.filePath} />}
            <Summary summary={summary} time={time} />
          </Tappable>
          <IconButton icon='dots-vertical' size={20} color={colors.secondary} label={`Options for ${title}`} onPress={guard(showOptions)} />
        </View>
      )}
    </SwipeRow>
  )
})

const styles = StyleSheet.create({
  row: { ...hairline('Bottom'), flexDirection: 'row' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 66, paddingLeft: GUTTER, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
  // The time goes under the title when large text would leave the title no room.
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexGrow: 1, flexBasis: '60%' },
  facts: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fitted: { alignSelf: 'flex-start', maxWidth: '100%' },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 2 },
  tag: { maxWidth: '100%', paddingHorizontal: 8, paddingVertical: 1, borderRadius: 99, borderWidth: 1, borderColor: colors.accent }
})
