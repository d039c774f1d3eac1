import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffectEvent, useRef } from 'react'
import { StyleSheet, View } from 'react-native'

import { Field } from '@components/field'
import { Icon } from '@components/icon'
import { IconButton } from '@components/icon-button'
import { colors, GUTTER, hairline } from '@styles'

export function SearchField ({ query, onChange, onSubmit }) {
  const input = useRef(null)

  // Coming back to results leaves the keyboard down.
  const focusIfEmpty = useEffectEvent(() => { if (!query) input.current.focus() })
  useFocusEffect(useCallback(() => focusIfEmpty(), []))

  function clear () {
    onChange('')
    input.current.focus()
  }

  return (
    <View style={styles.bar}>
      <Icon name='magnify' color={colors.secondary} />
      <Field
        ref={input}
        role='searchbox'
        label='Search all folders'
        value={query}
        autoCapitalize='none'
        autoCorrect={false}
        enterKeyHint='search'
        style={styles.field}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {Boolean(query) && <IconButton icon='close' label='Clear search' color={colors.secondary} onPress={clear} />}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { ...hairline('Bottom'), flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 58, paddingLeft: GUTTER, paddingRight: 6 },
  field: { flex: 1, minWidth: 0, minHeight: 48 }
})
