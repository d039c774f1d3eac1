import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { KeyboardStickyView } from 'react-native-keyboard-controller'

import { colors, GUTTER, RADIUS } from '@styles'

import { ADD_BUTTON_ROOM } from '../add-button'
import { Button } from '../button'
import { Icon } from '../icon'
import { Text } from '../text'

// It floats above the tab bar and clear of the add button, so that it never takes a tap meant for them.
const LIFT = 64

export function SnackbarView ({ notice, onAction }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <KeyboardStickyView style={[styles.place, { bottom: bottom + LIFT }]} offset={{ opened: bottom }}>
      <View role='status' aria-live='polite' style={styles.region}>
        {notice && (
          <View style={[styles.bar, !notice.actionLabel && styles.passive]}>
            {notice.isError && <Icon name='alert-circle-outline' size={20} color={colors.onDarkAccent} />}
            <Text variant='small' color={colors.onDark} style={styles.message}>{notice.message}</Text>
            {notice.actionLabel && <Button label={notice.actionLabel} textColor={colors.onDarkAccent} onPress={onAction} />}
          </View>
        )}
      </View>
    </KeyboardStickyView>
  )
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: GUTTER, right: ADD_BUTTON_ROOM, pointerEvents: 'box-none' },
  region: { pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 8,
    maxWidth: 420,
    paddingLeft: GUTTER,
    paddingRight: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.dark
  },
  passive: { paddingRight: GUTTER, pointerEvents: 'none' },
  message: { flexGrow: 1, flexBasis: '60%', paddingVertical: 14 }
})
