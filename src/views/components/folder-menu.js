import { useCallback, useState } from 'react'
import { useDispatch } from 'react-redux'

import { exportActions } from '@core/export'
import { folderActions } from '@core/folders'
import { freshColor } from '@core/rules/folders'
import { useMenu } from '@views/hooks'

import { FolderSheet } from './folder-sheet'

// A folder's actions, for Home and for the folder itself. Render `sheet` beside the screen.
export function useFolderMenus () {
  const dispatch = useDispatch()
  const showMenu = useMenu()
  const [editing, setEditing] = useState(null)

  const rowsFor = useCallback(folder => ({
    edit: { icon: 'pencil-outline', onPress: () => setEditing({ folder }) },
    exportPdf: { icon: 'file-export-outline', label: 'Export PDF', onPress: () => dispatch(exportActions.exportFolder(folder.id)) },
    remove: { icon: 'trash-can-outline', onPress: () => dispatch(folderActions.remove(folder.id)) }
  }), [dispatch])

  const showCardMenu = useCallback(folder => {
    const { edit, exportPdf, remove } = rowsFor(folder)
    showMenu([{ ...edit, label: 'Rename/Recolour' }, exportPdf, { ...remove, label: 'Delete' }], { title: folder.name })
  }, [rowsFor, showMenu])

  function showHeaderMenu (folder, onDeleted) {
    const { edit, exportPdf, remove } = rowsFor(folder)
    const removeAndLeave = async () => (await remove.onPress()).value && onDeleted()
    showMenu([exportPdf, { ...edit, label: 'Edit folder' }, { ...remove, label: 'Delete folder', onPress: removeAndLeave }], { anchor: 'top' })
  }

  return {
    showCardMenu,
    showHeaderMenu,
    showNewFolder: others => setEditing({ folder: { name: '', color: freshColor(others) } }),
    sheet: editing && <FolderSheet folder={editing.folder} onClose={() => setEditing(null)} />
  }
}
