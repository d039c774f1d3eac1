import { useState } from 'react'

import { Chip, ChipRow } from '@components/chip'
import { TagSheet } from '@components/tag-sheet'
import { hairline } from '@styles'
import { useDraftChange, useDraftField } from '@views/hooks'

export function TagBar ({ id }) {
  const tags = useDraftField(id, 'tags')
  const change = useDraftChange(id)
  const [isEditing, setIsEditing] = useState(false)
  const edit = () => setIsEditing(true)
  return (
    <>
      <ChipRow style={hairline('Bottom')}>
        <Chip isPlain text='Tags' icon='plus' label='Edit tags' onPress={edit} />
        {tags.map(name => <Chip key={name} text={name} label={`Tag ${name}`} onPress={edit} />)}
      </ChipRow>
      {isEditing && <TagSheet tags={tags} onChange={tags => change({ tags }, { isUrgent: true })} onClose={() => setIsEditing(false)} />}
    </>
  )
}
