import pickBy from 'lodash/pickBy'

import { lengthProblem, limits } from '@core/rules/limits'
import { cleanLine, oneLine, shorten, storable } from '@core/rules/text'

import { checklist } from './checklist'
import { link } from './link'
import { note } from './note'
import { pdf } from './pdf'
import { photo } from './photo'
import { voice } from './voice'

const PREVIEW_LENGTH = 140

export const kinds = { note, photo, voice, pdf, link, checklist }

// Every field of an item. `title` is as typed, and blank when the type's default title applies.
export const blankItem = {
  id: null,
  folderId: null,
  type: 'note',
  title: '',
  body: '',
  url: null,
  filePath: null,
  fileSize: null,
  durationMs: null,
  pageCount: null,
  pinned: false,
  pinnedAt: null,
  tickedToBottom: false,
  createdAt: null,
  updatedAt: null,
  tags: [],
  // The entries. Immutable keeps the name `entries` for itself.
  checklist: []
}

export const shownTitle = item => item.title || shorten(kinds[item.type].defaultTitle(item), limits.title)

export const previewOf = item =>
  shorten(oneLine(storable(shorten(kinds[item.type].preview(item).trimStart(), PREVIEW_LENGTH * 4))), PREVIEW_LENGTH)

// Why the item cannot be stored, by field. Empty when it can. `stored` is the item as it is stored now, if it is.
export const findProblems = (item, stored) => pickBy({
  title: lengthProblem('A title', cleanLine(item.title), limits.title),
  body: lengthProblem(kinds[item.type].bodyName, item.body, limits.body),
  ...kinds[item.type].problems(item, stored)
})

// The item as it is stored. It must have no problems.
export const normalise = (item, stored) => ({
  ...blankItem,
  ...item,
  title: cleanLine(item.title ?? ''),
  body: storable(item.body ?? ''),
  ...kinds[item.type].normalise(item, stored)
})
