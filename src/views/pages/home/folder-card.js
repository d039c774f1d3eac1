import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@components/icon'
import { IconButton } from '@components/icon-button'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { swatches } from '@core/rules/folders'
import { plural } from '@core/rules/wording'
import { colors, GUTTER, RADIUS } from '@styles'

export const CARD_GAP = 5

export const FolderCard = memo(({ folder, columns, onOpen, onMenu }) => {
  const count = plural(folder.itemCount, 'item')
  const colourName = swatches.find(swatch => swatch.color === folder.color)?.name.toLowerCase()
  return (
    <View style={[styles.cell, columns > 1 ? { width: `${100 / columns}%` } : styles.alone]}>
      <Tappable
        label={[folder.name, count, colourName].filter(Boolean).join(', ')}
        style={styles.card}
        onPress={() => onOpen(['Folder', { folderId: folder.id }])}
        onLongPress={() => onMenu(folder)}
      >
        <View testID='folder-colour' style={[styles.block, { backgroundColor: folder.color }]}>
          <Icon name='folder' color={colors.onDark} />
        </View>
        <View style={styles.words}>
          <Text variant='strong'>{folder.name}</Text>
          <Text variant='meta'>{count}</Text>
        </View>
      </Tappable>
      <IconButton icon='dots-vertical' color={colors.onDark} label={`Options for ${folder.name}`} style={styles.menu} onPress={() => onMenu(folder)} />
    </View>
  )
})

const styles = StyleSheet.create({
  cell: { padding: CARD_GAP },
  alone: { marginHorizontal: GUTTER - CARD_GAP },
  card: { flexGrow: 1, justifyContent: 'flex-start', borderRadius: RADIUS, backgroundColor: colors.field, borderWidth: 1, borderColor: colors.rule },
  block: { height: 56, justifyContent: 'center', margin: -1, paddingHorizontal: 12, borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  words: { flexGrow: 1, justifyContent: 'space-between', gap: 4, padding: 12 },
  menu: { position: 'absolute', top: CARD_GAP + 6, right: CARD_GAP }
})
