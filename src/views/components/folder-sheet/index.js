import { useState } from 'react'
import { useDispatch } from 'react-redux'

import { folderActions } from '@core/folders'
import { failureMessage } from '@core/notices'
import { folderNameProblem } from '@core/rules/folders'
import { errorCodes } from '@core/utils'
import { useWidgets } from '@views/hooks'

import { Button } from '../button'
import { Field } from '../field'
import { Problem } from '../problem'
import { Sheet } from '../sheet'
import { Text } from '../text'
import { Swatches } from './swatches'

export function FolderSheet ({ folder, onClose }) {
  const dispatch = useDispatch()
  const { SheetInput } = useWidgets()
  const [name, setName] = useState(folder.name)
  const [color, setColor] = useState(folder.color)
  const [failure, setFailure] = useState(null)

  async function save () {
    const { ok, error } = await dispatch(folderActions.save({ id: folder.id, name, color }))
    if (ok) onClose()
    else if (error.code !== errorCodes.CANCELLED) setFailure(failureMessage('Not saved', error))
  }

  async function leave () {
    if (name.trim() === folder.name || (await dispatch(folderActions.confirmDiscard())).value) onClose()
  }

  function rename (text) {
    setName(text)
    setFailure(text.trim() ? folderNameProblem(text) : null)
  }

  return (
    <Sheet title={folder.id ? 'Edit Folder' : 'New Folder'} onClose={leave}>
      <Text variant='label'>Name</Text>
      <Field
        as={SheetInput}
        isBoxed
        autoFocus={!folder.id}
        label='Folder name'
        defaultValue={folder.name}
        enterKeyHint='done'
        onChangeText={rename}
        onSubmitEditing={save}
      />
      <Problem message={failure} />
      <Text variant='label'>Colour</Text>
      <Swatches value={color} onChange={setColor} />
      <Button mode='contained' label='Save' onPress={save} />
    </Sheet>
  )
}
