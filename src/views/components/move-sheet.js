import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import { useDispatch, useSelector } from 'react-redux'

import { folderList } from '@core/folders'
import { plural } from '@core/rules/wording'
import { useRefresh } from '@views/hooks'

import { ListRow } from './list-row'
import { SheetFrame, SheetHeader, useSheetContentStyle } from './sheet'
import { useFolderSort } from './sort-control'

const TITLE = 'Move to folder'

export function MoveSheet ({ folderId, onMove, onClose }) {
  const dispatch = useDispatch()
  const sort = useFolderSort()
  const { rows } = useSelector(folderList.getPages)
  useRefresh(() => folderList.load({ sort }), [sort])

  function choose ({ id, name }) {
    onClose()
    onMove({ id, name })
  }

  return (
    <SheetFrame title={TITLE} onClose={onClose}>
      <BottomSheetFlatList
        data={rows.filter(folder => folder.id !== folderId).toArray()}
        contentContainerStyle={useSheetContentStyle()}
        ListHeaderComponent={<SheetHeader title={TITLE} onClose={onClose} />}
        ListEmptyComponent={<ListRow title='There is no other folder yet' detail='Create one on Home.' />}
        onEndReached={() => dispatch(folderList.loadMore())}
        renderItem={({ item }) => (
          <ListRow icon='folder' iconColor={item.color} title={item.name} detail={plural(item.itemCount, 'item')} onPress={() => choose(item)} />
        )}
      />
    </SheetFrame>
  )
}
