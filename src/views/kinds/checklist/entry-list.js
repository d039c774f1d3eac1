import { useCallback, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import DraggableFlatList from 'react-native-draggable-flatlist'
import { useSelector } from 'react-redux'

import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { getRows } from '@core/checklists'
import { TICKED_HEADING } from '@core/rules/checklist/view'
import { colors, GUTTER, TARGET } from '@styles'

import { useControls } from './controls'
import { EntryRow } from './entry-row'
import { LINE_ROW } from './row-heights'
import { TickBox } from './tick-box'
import { TickedHeading } from './ticked-heading'
import { useScrolling } from './use-scrolling'

// In screens. A dragged row must stay drawn, so the window widens as the row travels.
const WINDOW = 3
const ROWS_PER_SCREEN = 5
// A list keeps its first rows drawn wherever it is scrolled to, unless their number is lowered again.
const FIRST_ROWS = 14
const HANDLE_COLUMN = { right: 0, width: TARGET + GUTTER }
const SPRING = { damping: 30, mass: 0.2, stiffness: 500, overshootClamping: true, energyThreshold: 1e-4 }
// Style rules of the browser's page key on this.
const PLAIN_ROWS = { plainRows: true }

const keyOf = row => row

function FirstEntry () {
  const { run } = useControls()
  return (
    <Tappable style={styles.first} onPress={() => run('add')}>
      <TickBox />
      <Text color={colors.secondary}>Type or paste a list</Text>
    </Tappable>
  )
}

export function EntryList ({ foundId }) {
  const { id, edit } = useControls()
  const rows = useSelector(state => getRows(state, id))
  const { list, listProps, onRowLayout, hasScrolled } = useScrolling(foundId)
  const [lifted, setLifted] = useState(null)
  const liftedId = lifted?.entryId

  const renderItem = useCallback(({ item: row, drag, isActive }) => (
    <View onLayout={event => onRowLayout(row, event.nativeEvent.layout.height)}>
      {row === TICKED_HEADING
        ? <TickedHeading />
        : <EntryRow entryId={row} drag={drag} isLifted={isActive} liftedId={liftedId} isFound={row === foundId} />}
    </View>
  ), [foundId, liftedId, onRowLayout])

  function widenWindow (index) {
    const screens = lifted && Math.floor(Math.abs(index - lifted.index) / ROWS_PER_SCREEN)
    if (screens > lifted?.screens) setLifted({ ...lifted, screens })
  }

  // An entry dropped in the ticked section goes to the end of the open one.
  function finishDrag ({ data, from, to }) {
    setLifted(null)
    const heading = data.indexOf(TICKED_HEADING)
    if (from !== to) edit('drop', data[to], { aboveId: data[(heading < 0 ? to : Math.min(to, heading)) - 1] })
  }

  return (
    <DraggableFlatList
      ref={list}
      testID='entry-list'
      dataSet={PLAIN_ROWS}
      data={rows}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListEmptyComponent={FirstEntry}
      initialNumToRender={hasScrolled ? 1 : FIRST_ROWS}
      windowSize={WINDOW + 2 * (lifted?.screens ?? 0)}
      keyboardShouldPersistTaps='always'
      containerStyle={styles.list}
      style={styles.scroller}
      contentContainerStyle={styles.content}
      activationDistance={4}
      dragHitSlop={HANDLE_COLUMN}
      autoscrollThreshold={LINE_ROW}
      animationConfig={SPRING}
      onDragBegin={index => setLifted({ entryId: rows[index], index, screens: 0 })}
      onPlaceholderIndexChange={widenWindow}
      onDragEnd={finishDrag}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  // A box of its own, so that a change in a row or around the list does not lay out the other again.
  scroller: { position: 'absolute', width: '100%', height: '100%', contain: 'strict' },
  content: { paddingBottom: LINE_ROW },
  first: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 13, minHeight: LINE_ROW, paddingHorizontal: GUTTER + 3 }
})
