import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { ListRow } from '@components/list-row'
import { Text } from '@components/text'
import { formatSize, plural } from '@core/rules/wording'
import { getSpace, storageActions } from '@core/storage'
import { colors, GUTTER } from '@styles'
import { useRefresh } from '@views/hooks'

const LINES = {
  mediaBytes: 'Photos, voice notes and PDFs',
  databaseBytes: 'Text and search index',
  reserveBytes: 'Reserve, for deleting when full',
  freeBytes: 'Free on this device'
}

export function SpaceUsed () {
  useRefresh(storageActions.measure, [])
  const space = useSelector(getSpace)
  return Object.entries(LINES).map(([key, label]) => (
    <View key={key} accessible testID='space-line' style={styles.line}>
      <Text variant='small' color={colors.text} style={styles.label}>{label}</Text>
      <Text variant='meta'>{space ? formatSize(space[key]) : '…'}</Text>
    </View>
  ))
}

export function SetAsideRow () {
  const dispatch = useDispatch()
  const space = useSelector(getSpace)
  return space?.setAsideCount > 0 && (
    <ListRow
      icon='archive-remove-outline'
      title='Delete set-aside files'
      detail={`${plural(space.setAsideCount, 'file')} (${formatSize(space.setAsideBytes)}) of a library that did not open`}
      onPress={() => dispatch(storageActions.removeSetAside())}
    />
  )
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: GUTTER, paddingHorizontal: GUTTER, paddingVertical: 6 },
  label: { flex: 1 }
})
