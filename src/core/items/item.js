import { List, Record } from 'immutable'

import { blankItem } from '@core/kinds'

// `tags` and `checklist` are plain arrays that are replaced and never changed in place.
const Item = Record(blankItem)

export const createItemRecord = fields => Item(fields)

const Summary = Record({
  id: null,
  folderId: null,
  type: null,
  title: '',
  preview: '',
  filePath: null,
  color: null,
  pinned: false,
  updatedAt: 0,
  entryCount: 0,
  doneCount: 0,
  tags: List()
})

export const createSummary = row => Summary({ ...row, tags: List(row.tags) })
