import { StyleSheet } from 'react-native'

import { DraftField } from '@components/draft-field'
import { checklistActions } from '@core/checklists'
import { type } from '@styles'

import { newDraft } from './new-draft'

const NoteEditor = ({ id, firstInput }) => (
  <DraftField ref={firstInput} id={id} field='body' label='Note' placeholder='Write something' multiline style={styles.body} />
)

export const note = {
  icon: 'text-box-outline',
  Editor: NoteEditor,
  addOptions: [{ label: 'Note', start: newDraft('note') }],
  menuRows: ({ item, dispatch }) => [
    { label: 'Convert to checklist', icon: 'checkbox-marked-outline', onPress: () => dispatch(checklistActions.convert(item.id)) }
  ]
}

const styles = StyleSheet.create({
  body: { flex: 1, lineHeight: type.body.lineHeight, textAlignVertical: 'top' }
})
