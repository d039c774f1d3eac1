import { memo } from 'react'
import { StyleSheet, View } from 'react-native'

import { Icon } from '@components/icon'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { kinds } from '@core/kinds'
import { colors, families, GUTTER, hairline } from '@styles'
import { kindViews } from '@views/kinds'

const Highlighted = ({ parts, variant, lines }) => (
  <Text variant={variant} numberOfLines={lines} style={styles.fitted}>
    {parts.map(({ text, isMatch }, index) => isMatch
      ? <Text key={index} testID='match' variant={variant} style={styles.match}>{text}</Text>
      : text)}
  </Text>
)

const DescribedRow = ({ result, onOpen }) => (
  <Tappable testID='search-result' style={styles.row} onPress={() => onOpen(result)}>
    <Icon name={kindViews[result.type].icon} color={result.color} />
    <View style={styles.words}>
      <Highlighted variant='strong' lines={2} parts={result.titleParts} />
      {result.snippet.length > 0 && <Highlighted variant='small' lines={2} parts={result.snippet} />}
      <View style={styles.place}>
        <Text variant='meta' numberOfLines={1} style={styles.folder}>{result.folderName}</Text>
        <Text variant='meta' style={styles.type}> · {kinds[result.type].label}</Text>
      </View>
    </View>
  </Tappable>
)

// A row that scrolls in fast has only its title for a moment.
export const ResultRow = memo(({ result, onOpen }) => result.id
  ? <DescribedRow result={result} onOpen={onOpen} />
  : <View style={[styles.row, styles.waiting]}><Text variant='strong' numberOfLines={2}>{result.title}</Text></View>)

const styles = StyleSheet.create({
  row: { ...hairline('Bottom'), flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 66, paddingHorizontal: GUTTER, paddingVertical: 10 },
  waiting: { minHeight: 103, paddingLeft: GUTTER + 38 },
  words: { flex: 1, gap: 2 },
  fitted: { alignSelf: 'flex-start', maxWidth: '100%' },
  match: { fontFamily: families.medium, color: colors.accentDeep, backgroundColor: colors.accentWash },
  place: { flexDirection: 'row' },
  folder: { flexShrink: 1 },
  type: { flexShrink: 0 }
})
