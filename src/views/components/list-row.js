import { StyleSheet, View } from 'react-native'

import { colors, GUTTER, hairline } from '@styles'

import { Icon } from './icon'
import { Tappable } from './tappable'
import { Text } from './text'

// A plain row with an icon, a title and an optional second line. Without onPress it only informs.
export function ListRow ({ icon, iconColor = colors.secondary, title, detail, endIcon, ...props }) {
  const Row = props.onPress ? Tappable : View
  return (
    <Row style={styles.row} {...props}>
      {icon && <Icon name={icon} color={iconColor} />}
      <View style={styles.words}>
        <Text numberOfLines={2}>{title}</Text>
        {detail && <Text variant='small'>{detail}</Text>}
      </View>
      {endIcon && <Icon name={endIcon} color={colors.secondary} />}
    </Row>
  )
}

const styles = StyleSheet.create({
  row: { ...hairline('Bottom'), flexDirection: 'row', alignItems: 'center', gap: GUTTER, minHeight: 60, paddingHorizontal: GUTTER, paddingVertical: 8 },
  words: { flex: 1, alignItems: 'flex-start' }
})
