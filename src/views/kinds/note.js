import { StyleSheet } from 'react-native'

import { DraftField } from '@components/draft-field'
import { type } from '@styles'

import { newDraft } from './new-draft'

const NoteEditor = ({ id, firstInput }) => (
  <DraftField ref={firstInput} id={id} field='body' label='Note' placeholder='Write something' multiline style={styles.body} />
)

export const note = {
  icon: 'text-box-outline',
  Editor: NoteEditor,
  addOptions: [{ label: 'Note', start: newDraft('note') }]
}

const styles = StyleSheet.create({
  body: { flex: 1, lineHeight: type.body.lineHeight, textAlignVertical: 'top' }
})
