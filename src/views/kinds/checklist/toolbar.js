import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { Icon } from '@components/icon'
import { IconButton } from '@components/icon-button'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { getRowLookup, getSession } from '@core/checklists'
import { colors, hairline, RADIUS } from '@styles'
import { useWidgets } from '@views/hooks'

import { ENTRY_COMMANDS, useControls } from './controls'

function getToolbarState (state, id) {
  const { cursor, past, future } = getSession(state, id)
  const row = cursor && getRowLookup(state, id)(cursor.entryId)
  return { isEditing: Boolean(row), isNested: Boolean(row?.parentId), hasSunk: row?.hasSunk, canUndo: past.size > 0, canRedo: future.size > 0 }
}

// It sits on the keyboard, so that a list of any length is added to and arranged without scrolling.
export function Toolbar () {
  const { id, run } = useControls()
  const { entryInput } = useWidgets()
  const { isEditing, isNested, hasSunk, canUndo, canRedo } = useSelector(state => getToolbarState(state, id), shallowEqual)
  const button = (name, props) => <IconButton {...ENTRY_COMMANDS[name]} onPress={() => run(name)} {...props} />
  return (
    <View role='toolbar' aria-label='Checklist' style={styles.toolbar} {...entryInput.keepsFocus}>
      <Tappable label='Add entry' style={styles.add} onPress={() => run('add')}>
        <Icon name='plus' color={colors.accentDeep} />
        {!isEditing && <Text variant='strong' color={colors.accentDeep} numberOfLines={1} style={styles.addLabel}>Add entry</Text>}
      </Tappable>
      {isEditing && (
        <>
          {button(isNested ? 'outdent' : 'indent', { disabled: hasSunk })}
          {button('moveUp', { disabled: hasSunk })}
          {button('moveDown', { disabled: hasSunk })}
        </>
      )}
      <View style={styles.gap} />
      {button('undo', { label: 'Undo', icon: 'undo', disabled: !canUndo })}
      {button('redo', { label: 'Redo', icon: 'redo', disabled: !canRedo })}
      {isEditing && button('finish', { label: 'Stop editing', icon: 'keyboard-close-outline' })}
    </View>
  )
}

const styles = StyleSheet.create({
  toolbar: { ...hairline('Top'), flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6, paddingVertical: 2, backgroundColor: colors.field },
  add: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', paddingHorizontal: 10, borderRadius: RADIUS },
  addLabel: { flexShrink: 1, marginLeft: 10 },
  gap: { flex: 1 }
})
