import { StyleSheet, View } from 'react-native'
import { shallowEqual, useSelector } from 'react-redux'

import { ProgressLine } from '@components/progress-line'
import { Text } from '@components/text'
import { getListProgress } from '@core/checklists'
import { formatProgress } from '@core/rules/wording'
import { GUTTER } from '@styles'

import { useControls } from './controls'

export function Progress () {
  const { id } = useControls()
  const progress = useSelector(state => getListProgress(state, id), shallowEqual)
  return (
    <View style={styles.progress}>
      <Text variant='meta' aria-live='polite'>{formatProgress(progress)}</Text>
      <ProgressLine fraction={progress.doneCount / (progress.entryCount || 1)} style={styles.line} />
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 8 },
  line: { flex: 1 }
})
