import { Record } from 'immutable'

import { changesAnything } from '@core/db/item-changes'
import { createItemRecord } from '@core/items'
import { isFilled } from '@core/rules/entries'

// `item` is what the editor shows, and `baseline` what was last saved, or how a new item began.
// `failure` is the error of the last save, until one succeeds.
const Draft = Record({ item: null, baseline: null, isStored: false, isSaving: false, failure: null })

export function createDraft (fields, isStored) {
  const item = createItemRecord(fields)
  return Draft({ item, baseline: item, isStored })
}

// Blank lines and the choice of view do not make a new item worth keeping.
const asContent = item => item.merge({
  title: item.title.trim(),
  body: item.body.trim(),
  url: item.url?.trim() || null,
  checklist: item.checklist.filter(isFilled),
  tickedToBottom: false
})

export function isUnsaved ({ item, baseline, isStored, isSaving }) {
  // Undo can bring the item back to its baseline while a save is replacing that.
  if (isSaving) return true
  if (item === baseline) return false
  return isStored ? changesAnything(item, baseline) : changesAnything(asContent(item), asContent(baseline))
}
