import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { DraftField } from '@components/draft-field'
import { Text } from '@components/text'
import { draftActions, getStoredUrl } from '@core/drafts'
import { itemActions } from '@core/items'
import { parseLink } from '@core/rules/links'
import { GUTTER } from '@styles'
import { useDraftField } from '@views/hooks'

import { newDraft } from './new-draft'

function LinkEditor ({ id, firstInput }) {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const typed = useDraftField(id, 'url') ?? ''
  const storedUrl = useSelector(state => getStoredUrl(state, id))
  const [isNew] = useState(!typed)
  // A half-typed address is not yet a mistake.
  const [isJudged, setIsJudged] = useState(!isNew)

  async function save () {
    setIsJudged(true)
    if ((await dispatch(draftActions.save(id))).ok && navigation.isFocused()) navigation.goBack()
  }

  function openInBrowser () {
    setIsJudged(true)
    const { url } = parseLink(typed, storedUrl)
    if (url) dispatch(itemActions.openLink(url))
  }

  return (
    <ScrollView keyboardShouldPersistTaps='handled'>
      <Text variant='label' style={styles.label}>Web address</Text>
      <DraftField
        ref={firstInput}
        id={id}
        field='url'
        label='Web address'
        placeholder='example.org/page'
        isBoxed
        autoFocus={isNew}
        inputMode='url'
        autoCapitalize='none'
        autoCorrect={false}
        hidesProblem={!isJudged}
        onSubmitEditing={save}
      />
      <Text variant='label' style={styles.label}>Note</Text>
      <DraftField id={id} field='body' label='Note' placeholder='Optional' isBoxed grows style={styles.note} />
      <View style={styles.buttons}>
        <Button mode='outlined' label='Open' style={styles.button} onPress={openInBrowser} />
        <Button mode='contained' label='Save' style={styles.button} onPress={save} />
      </View>
    </ScrollView>
  )
}

export const link = {
  icon: 'link-variant',
  Editor: LinkEditor,
  takesFocus: true,
  addOptions: [{ label: 'Link', start: newDraft('link') }]
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 8 },
  note: { minHeight: 96, textAlignVertical: 'top' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: GUTTER },
  button: { flexGrow: 1 }
})
