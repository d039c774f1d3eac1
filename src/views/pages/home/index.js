import { FlatList, StyleSheet, useWindowDimensions } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { ADD_BUTTON_ROOM, AddButton } from '@components/add-button'
import { EmptyState } from '@components/empty-state'
import { useFolderMenus } from '@components/folder-menu'
import { SectionTitle } from '@components/section-title'
import { SortControl, useFolderSort } from '@components/sort-control'
import { folderList } from '@core/folders'
import { pinnedList } from '@core/items'
import { Screen } from '@layouts/screen'
import { GUTTER, MAX_WIDTH } from '@styles'
import { useOpen, useRefresh } from '@views/hooks'

import { CARD_GAP, FolderCard } from './folder-card'
import { PinnedStrip } from './pinned-strip'

const CARD_WIDTH = 155

const GridHeader = () => (
  <>
    <PinnedStrip />
    <SectionTitle title='Folders'><SortControl label='Sort folders by' /></SectionTitle>
  </>
)

function FolderGrid ({ folders, onMenu }) {
  const dispatch = useDispatch()
  const open = useOpen()
  const { width, fontScale } = useWindowDimensions()
  const columns = Math.max(1, Math.floor(Math.min(width, MAX_WIDTH) / (CARD_WIDTH * fontScale)))
  return (
    <FlatList
      key={columns}
      data={folders}
      numColumns={columns}
      initialNumToRender={6}
      windowSize={7}
      columnWrapperStyle={columns > 1 ? styles.row : undefined}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={GridHeader}
      onEndReached={() => dispatch(folderList.loadMore())}
      renderItem={({ item }) => <FolderCard folder={item} columns={columns} onOpen={open} onMenu={onMenu} />}
    />
  )
}

export function HomeScreen () {
  const sort = useFolderSort()
  const { filter, rows } = useSelector(folderList.getPages)
  const { showCardMenu, showNewFolder, sheet } = useFolderMenus()
  useRefresh(() => pinnedList.load({}), [])
  useRefresh(() => folderList.load({ sort }), [sort])
  const folders = rows.toArray()
  const create = () => showNewFolder(folders)

  return (
    <Screen isTab title='Home'>
      {rows.size > 0 && <FolderGrid folders={folders} onMenu={showCardMenu} />}
      {filter && !rows.size && <EmptyState icon='folder-outline' message='No folders yet' action='Create folder' onAction={create} />}
      <AddButton label='New Folder' onPress={create} />
      {sheet}
    </Screen>
  )
}

const styles = StyleSheet.create({
  grid: { paddingBottom: ADD_BUTTON_ROOM },
  row: { paddingHorizontal: GUTTER - CARD_GAP }
})
