import { useState } from 'react'
import { useStore } from 'react-redux'

import { IconButton } from '@components/icon-button'
import { MoveSheet } from '@components/move-sheet'
import { draftActions, getDraftItem } from '@core/drafts'
import { colors } from '@styles'
import { useDraftChange, useDraftField, useMenu } from '@views/hooks'
import { kindViews } from '@views/kinds'

export function ItemButtons ({ id, onDeleted }) {
  const { dispatch, getState } = useStore()
  const showMenu = useMenu()
  const change = useDraftChange(id)
  const pinned = useDraftField(id, 'pinned')
  const folderId = useDraftField(id, 'folderId')
  const [isMoving, setIsMoving] = useState(false)

  async function remove () {
    if ((await dispatch(draftActions.remove(id))).ok) onDeleted()
  }

  function showOptions () {
    const item = getDraftItem(getState(), id)
    showMenu([
      ...kindViews[item.type].menuRows?.({ item, dispatch }) ?? [],
      { label: 'Copy as text', icon: 'content-copy', onPress: () => dispatch(draftActions.copyText(id)) },
      { label: 'Move to folder', icon: 'folder-move-outline', onPress: () => setIsMoving(true) }
    ], { anchor: 'top' })
  }

  return (
    <>
      <IconButton
        role='switch'
        aria-checked={pinned}
        label='Pin'
        icon={pinned ? 'pin' : 'pin-outline'}
        color={pinned ? colors.accent : colors.text}
        onPress={() => change({ pinned: !pinned }, { isUrgent: true })}
      />
      <IconButton icon='trash-can-outline' label='Delete' onPress={remove} />
      <IconButton icon='dots-vertical' label='Item options' onPress={showOptions} />
      {isMoving && <MoveSheet folderId={folderId} onMove={folder => dispatch(draftActions.move({ id, folder }))} onClose={() => setIsMoving(false)} />}
    </>
  )
}
