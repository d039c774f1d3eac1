import { memo, useRef } from 'react'
import { StyleSheet } from 'react-native'

import { IconButton } from '@components/icon-button'
import { colors } from '@styles'
import { useMenu } from '@views/hooks'

import { ENTRY_COMMANDS, useControls } from './controls'
import { LINE_ROW } from './row-heights'

const TAP_SLOP = 8

// Dragging it moves the entry, and a tap offers the same moves as a menu.
export const DragHandle = memo(function DragHandle ({ entryId, name, drag }) {
  const { run, wouldChange } = useControls()
  const showMenu = useMenu()
  const startY = useRef()

  function lift ({ nativeEvent: { pageY } }) {
    startY.current = pageY
    // A key press has no place on the screen, and no release that would end the drag.
    if (pageY !== undefined) drag?.()
  }

  function showOptions ({ nativeEvent: { pageY } = {} } = {}) {
    const hasMoved = Math.abs(pageY - startY.current) > TAP_SLOP
    startY.current = undefined
    if (hasMoved) return
    showMenu(Object.entries(ENTRY_COMMANDS).map(([command, row]) =>
      wouldChange(command, entryId) && { ...row, onPress: () => run(command, entryId) }), { title: name })
  }

  return (
    <IconButton
      label={`Options for ${name}`}
      icon={drag ? 'drag-horizontal-variant' : 'dots-horizontal'}
      size={20}
      color={colors.secondary}
      delayPressIn={0}
      style={[styles.button, drag && styles.handle]}
      onPressIn={lift}
      onPress={showOptions}
    />
  )
})

const styles = StyleSheet.create({
  button: { minHeight: LINE_ROW },
  // The list turns touches off for its rows during a drag, which would swallow the end of a tap.
  handle: { touchAction: 'none', pointerEvents: 'auto' }
})
