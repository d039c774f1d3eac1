import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@components/icon-button'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { placeCursor } from '@core/checklists'
import { isFilled } from '@core/rules/entries'
import { colors, hairline, type } from '@styles'
import { useWidgets } from '@views/hooks'

import { ENTRY_COMMANDS, useControls } from './controls'
import { DragHandle } from './drag-handle'
import { EntryField } from './entry-field'
import { INDENT, LINE_ROW, TEXT_PADDING } from './row-heights'
import { useRow } from './row-store'
import { TickBox } from './tick-box'

const READER_ACTIONS = Object.entries(ENTRY_COMMANDS).map(([name, { label }]) => ({ name, label }))

// A row reads its own entry, so that a tick or a key redraws no other.
export const EntryRow = memo(function EntryRow ({ entryId, drag, isLifted, liftedId, isFound }) {
  const { id, run, dispatch } = useControls()
  const { entryInput } = useWidgets()
  const row = useRow(entryId)
  if (!row) return null

  const { text, done, depth, hasSunk, parentId, cursor } = row
  const name = isFilled(row) ? text : 'Blank entry'
  const readerProps = { accessibilityActions: READER_ACTIONS, onAccessibilityAction: event => run(event.nativeEvent.actionName, entryId) }
  const startEditing = press => dispatch(placeCursor(id, { entryId, caret: Math.min(text.length, entryInput.caretAt(press) ?? Infinity) }))
  const isCarried = Boolean(parentId) && parentId === liftedId
  return (
    <View
      testID={isFound ? 'found-entry' : 'entry'}
      style={[styles.row, depth && styles.nested, cursor && styles.edited, isFound && styles.found, isLifted && styles.lifted, isCarried && styles.carried]}
      {...entryInput.rowProps(command => run(command, entryId))}
    >
      <Tappable
        role='checkbox'
        aria-checked={done}
        label={depth ? `${name}, sub-entry` : name}
        style={styles.box}
        onPress={() => run('toggle', entryId)}
        {...readerProps}
        {...entryInput.keepsFocus}
        {...entryInput.neverDrags}
      >
        <TickBox isTicked={done} />
      </Tappable>
      {cursor
        ? <EntryField entryId={entryId} text={text} cursor={cursor} style={[styles.words, styles.field, done && styles.done]} />
        : (
          <Tappable label={`Edit ${name}`} style={styles.words} onPress={startEditing} {...readerProps} {...entryInput.keepsFocus}>
            <Text style={done && styles.done}>{text || ' '}</Text>
          </Tappable>
          )}
      {cursor && (
        <IconButton {...ENTRY_COMMANDS.remove} size={20} color={colors.secondary} style={styles.box} onPress={() => run('remove', entryId)} {...entryInput.keepsFocus} />
      )}
      <DragHandle entryId={entryId} name={name} drag={hasSunk ? null : drag} />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { ...hairline('Bottom'), flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: 6, backgroundColor: colors.ground },
  nested: { paddingLeft: 6 + INDENT },
  edited: { backgroundColor: colors.field },
  found: { backgroundColor: colors.accentWash },
  lifted: { backgroundColor: colors.rule },
  carried: { opacity: 0.35 },
  box: { minHeight: LINE_ROW, alignItems: 'center' },
  words: { flex: 1, paddingVertical: TEXT_PADDING },
  field: { lineHeight: type.body.lineHeight, textAlignVertical: 'top' },
  done: { color: colors.secondary, textDecorationLine: 'line-through' }
})
