import isEqual from 'lodash/isEqual'

import { isSameEntry } from './entries'

const SEARCHED_FIELDS = ['type', 'title', 'body', 'url', 'tags']

const areAlike = (a, b, isAlike) => a === b || (a.length === b.length && a.every((value, index) => isAlike(value, b[index])))

export const changesSearchedText = (item, previous) =>
  SEARCHED_FIELDS.some(field => !isEqual(item[field], previous[field])) ||
  !areAlike(item.checklist, previous.checklist, (a, b) => a.text === b.text)

// Pinning and the choice of view are stored, but are not edits.
export const isEdit = (item, previous) =>
  item.folderId !== previous.folderId ||
  !areAlike(item.checklist, previous.checklist, isSameEntry) ||
  changesSearchedText(item, previous)

export const changesAnything = (item, previous) =>
  item.pinned !== previous.pinned || item.tickedToBottom !== previous.tickedToBottom || isEdit(item, previous)
