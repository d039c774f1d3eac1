import { StyleSheet, View } from 'react-native'
import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconButton } from '@components/icon-button'
import { Text } from '@components/text'
import { colors, GUTTER, hairline, MAX_WIDTH } from '@styles'

function Header ({ title, subtitle, stripe, onBack, actions }) {
  return (
    <View testID='header' style={[styles.header, stripe && { borderBottomColor: stripe, borderBottomWidth: 4 }]}>
      {onBack && <IconButton icon='arrow-left' label='Back' onPress={() => onBack()} />}
      <View style={[styles.titles, !onBack && styles.inset]}>
        <Text role='heading' aria-level={1} variant={onBack ? 'heading' : 'title'} numberOfLines={2} maxFontSizeMultiplier={1.3}>
          {title || ' '}
        </Text>
        {subtitle}
      </View>
      {actions}
    </View>
  )
}

// The frame of every screen: safe areas, the header, and room for the keyboard.
// A tab's screen passes `isTab`, since the tab bar keeps clear of the home bar for it.
export function Screen ({ isTab, header, children, ...headerProps }) {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const paddingBottom = isTab ? 0 : bottom
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom }]}>
      <KeyboardAvoidingView behavior='padding' style={styles.column}>
        {header ?? <Header {...headerProps} />}
        <View style={styles.content}>{children}</View>
      </KeyboardAvoidingView>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  content: { flex: 1 },
  header: { ...hairline('Bottom'), flexDirection: 'row', alignItems: 'center', minHeight: 58, paddingHorizontal: 6 },
  titles: { flex: 1, alignItems: 'flex-start', paddingHorizontal: 4, paddingVertical: 6 },
  inset: { paddingLeft: GUTTER - 6 }
})
