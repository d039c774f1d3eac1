import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { colors, GUTTER, hairline, MAX_WIDTH, RADIUS } from '@styles'

import { IconButton } from './icon-button'
import { Overlay } from './overlay'
import { Scrim } from './scrim'
import { Text } from './text'

const Background = ({ style }) => <View style={[style, styles.background]} />

export const SheetHeader = ({ title, onClose }) => (
  <View style={styles.header}>
    <Text role='heading' aria-level={2} variant='heading' style={styles.title}>{title}</Text>
    <IconButton icon='close' label='Close' onPress={onClose} />
  </View>
)

// Open while mounted. `onClose` is only a request, so that a sheet with typed text can ask first.
// The child is one of the sheet library's scrolling views.
export function SheetFrame ({ title, onClose, children }) {
  return (
    <Overlay label={title} onClose={onClose}>
      <Scrim onPress={onClose} />
      <BottomSheet
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={useSafeAreaInsets().top + GUTTER}
        handleComponent={null}
        backgroundComponent={Background}
        enableContentPanningGesture={false}
        overDragResistanceFactor={0}
        keyboardBlurBehavior='restore'
        animationConfigs={{ duration: 180 }}
      >
        {children}
      </BottomSheet>
    </Overlay>
  )
}

export const useSheetContentStyle = () => [styles.content, { paddingBottom: useSafeAreaInsets().bottom + GUTTER }]

export const Sheet = ({ title, onClose, children }) => (
  <SheetFrame title={title} onClose={onClose}>
    <BottomSheetScrollView keyboardShouldPersistTaps='always' contentContainerStyle={useSheetContentStyle()}>
      <SheetHeader title={title} onClose={onClose} />
      <View style={styles.form}>{children}</View>
    </BottomSheetScrollView>
  </SheetFrame>
)

const styles = StyleSheet.create({
  background: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS, backgroundColor: colors.ground },
  content: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
  header: { ...hairline('Bottom'), flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingLeft: GUTTER, paddingRight: 6 },
  title: { flex: 1 },
  form: { gap: 8, paddingHorizontal: GUTTER, paddingTop: GUTTER }
})
