import { useImperativeHandle, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'react-redux'

import { Problem } from '@components/problem'
import { GUTTER } from '@styles'
import { useDraftProblem, useWidgets } from '@views/hooks'

import { ControlsContext, createControls } from './controls'
import { EntryList } from './entry-list'
import { Progress } from './progress'
import { RowStore } from './row-store'
import { StandInInput } from './stand-in-input'
import { Toolbar } from './toolbar'

const ListProblem = ({ id }) => <Problem message={useDraftProblem(id, 'checklist')} style={styles.problem} />

export function ChecklistEditor ({ id, entryId, firstInput }) {
  const store = useStore()
  const { entryInput } = useWidgets()
  const controls = useMemo(() => createControls(store, id), [store, id])
  entryInput.useHistoryKeys(controls.run)
  useImperativeHandle(firstInput, () => ({ focus: () => controls.run('add') }), [controls])
  return (
    <ControlsContext value={controls}>
      <View style={styles.editor}>
        <StandInInput />
        <Progress />
        <RowStore id={id}><EntryList foundId={entryId} /></RowStore>
        <ListProblem id={id} />
        <Toolbar />
      </View>
    </ControlsContext>
  )
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  problem: { paddingHorizontal: GUTTER }
})
