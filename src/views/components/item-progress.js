import { StyleSheet, View } from 'react-native'

import { formatProgress } from '@core/rules/wording'

import { ProgressLine } from './progress-line'
import { Text } from './text'

export const progressOf = summary => summary.entryCount ? formatProgress(summary) : null

export const ItemProgress = ({ summary }) => progressOf(summary) && (
  <View style={styles.progress}>
    <Text variant='meta'>{progressOf(summary)}</Text>
    <ProgressLine fraction={summary.doneCount / summary.entryCount} style={styles.line} />
  </View>
)

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  line: { flex: 1, maxWidth: 96 }
})
