import { StyleSheet, View } from 'react-native'

import { Icon } from '@components/icon'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { colors, hairline } from '@styles'
import { useWidgets } from '@views/hooks'

export function TabBar ({ state, descriptors, navigation, insets }) {
  const { BackStep } = useWidgets()
  return (
    <View role='tablist' style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.index > 0 && <BackStep onBack={() => navigation.goBack()} />}
      {state.routes.map(({ key, name }, index) => {
        const isSelected = index === state.index
        const color = isSelected ? colors.accentDeep : colors.secondary
        return (
          <Tappable key={key} role='tab' label={name} aria-selected={isSelected} style={styles.tab} onPress={() => navigation.navigate(name)}>
            <Icon name={descriptors[key].options.icon} color={color} />
            <Text variant='tiny' color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>{name}</Text>
          </Tappable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...hairline('Top'), flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.ground },
  tab: { flex: 1, maxWidth: 160, minHeight: 56, alignItems: 'center', gap: 2 }
})
