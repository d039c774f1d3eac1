import { useEffect, useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { ADD_BUTTON_ROOM, AddButton } from '@components/add-button'
import { EmptyState } from '@components/empty-state'
import { useFolderMenus } from '@components/folder-menu'
import { IconButton } from '@components/icon-button'
import { MoveSheet } from '@components/move-sheet'
import { Text } from '@components/text'
import { getBrowsing, itemActions, itemList } from '@core/items'
import { limits } from '@core/rules/limits'
import { plural } from '@core/rules/wording'
import { Screen } from '@layouts/screen'
import { useMenu, useOpen, useRefresh } from '@views/hooks'
import { kindViews } from '@views/kinds'

import { ItemRow } from './item-row'
import { TagFilter } from './tag-filter'

function Items ({ folderId, onMove, onClearFilter }) {
  const dispatch = useDispatch()
  const open = useOpen()
  const { filter, rows } = useSelector(itemList.getPages)
  if (filter?.folderId !== folderId) return null
  if (!rows.size) {
    return filter.tags.length
      ? <EmptyState icon='tag-outline' message='No items with these tags' action='Clear' onAction={onClearFilter} />
      : <EmptyState icon='folder-open-outline' message='Add your first item' />
  }
  return (
    <FlatList
      key={filter.tags.join()}
      data={rows.toArray()}
      windowSize={7}
      maxToRenderPerBatch={4}
      contentContainerStyle={styles.list}
      onEndReached={() => dispatch(itemList.loadMore())}
      renderItem={({ item }) => <ItemRow summary={item} onOpen={open} onMove={onMove} />}
    />
  )
}

function AddItemButton ({ place }) {
  const dispatch = useDispatch()
  const open = useOpen()
  const showMenu = useMenu()
  const rows = Object.values(kindViews).flatMap(({ icon, addOptions }) =>
    addOptions.map(({ start, ...row }) => ({ icon, ...row, onPress: () => start({ dispatch, open, place }) })))
  return <AddButton label='Add item' onPress={() => showMenu(rows)} />
}

export function FolderScreen ({ navigation: { goBack }, route: { params: { folderId } } }) {
  const dispatch = useDispatch()
  const { folder, tags, selectedTags } = useSelector(getBrowsing)
  const { showHeaderMenu, sheet } = useFolderMenus()
  const [movingId, setMovingId] = useState(null)
  const selectTags = names => dispatch(itemActions.selectTags(names))

  useRefresh(() => itemActions.browse(folderId), [folderId])
  useEffect(() => () => { dispatch(itemActions.browsingEnded(folderId)) }, [dispatch, folderId])

  if (folder?.id !== folderId) return <Screen onBack={goBack} />
  return (
    <Screen
      title={folder.name}
      subtitle={<Text variant='meta'>{plural(folder.itemCount, 'item')}</Text>}
      stripe={folder.color}
      onBack={goBack}
      actions={<IconButton icon='dots-vertical' label='Folder options' onPress={() => showHeaderMenu(folder, goBack)} />}
    >
      {tags.length > 0 && <TagFilter tags={tags} selectedTags={selectedTags} onChange={selectTags} />}
      <Items folderId={folderId} onMove={setMovingId} onClearFilter={() => selectTags([])} />
      <AddItemButton place={{ folderId, tags: selectedTags.slice(0, limits.tagsPerItem).sort() }} />
      {sheet}
      {movingId && (
        <MoveSheet folderId={folderId} onMove={folder => dispatch(itemActions.move({ id: movingId, folder }))} onClose={() => setMovingId(null)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  list: { paddingBottom: ADD_BUTTON_ROOM }
})
