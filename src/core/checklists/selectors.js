import { createSelector } from 'reselect'

import { getDraftItem } from '@core/drafts'
import { familyStart, indexOfEntry } from '@core/rules/checklist/outline'
import { arrangeRows, isSunk } from '@core/rules/checklist/view'
import { countProgress } from '@core/rules/entries'
import { LAST_ONLY } from '@core/utils'

import { Session } from './reducer'

const NO_SESSION = Session()
const NO_ENTRIES = []

export const getSession = (state, id) => state.get('checklists').get(id, NO_SESSION)
export const getCursor = (state, id) => getSession(state, id).cursor
export const getEntries = (state, id) => getDraftItem(state, id)?.checklist ?? NO_ENTRIES

export const getView = createSelector(
  [(state, id) => Boolean(getDraftItem(state, id)?.tickedToBottom), (state, id) => getSession(state, id).isFolded],
  (tickedToBottom, isFolded) => ({ tickedToBottom, isFolded }),
  LAST_ONLY
)

export const getListProgress = createSelector([getEntries], countProgress, LAST_ONLY)

const keptWhileAlike = {
  ...LAST_ONLY,
  memoizeOptions: { resultEqualityCheck: (a, b) => a.length === b.length && a.every((id, index) => id === b[index]) }
}

// The same array until a row comes, goes or moves, so that a tick or a key does not redraw the list.
export const getRows = createSelector([getEntries, getView], arrangeRows, keptWhileAlike)

const getIds = createSelector([getEntries], entries => entries.map(entry => entry.id), keptWhileAlike)
const getIndexes = createSelector([getIds], ids => new Map(ids.map((id, index) => [id, index])), LAST_ONLY)

// Gives lookUp(entryId): what a row draws, or undefined.
export const getRowLookup = createSelector([getEntries, getIndexes, getView, getCursor], (entries, indexes, view, cursor) => entryId => {
  const index = indexes.get(entryId)
  if (index === undefined) return undefined
  const { text, done, depth } = entries[index]
  const parent = familyStart(entries, index)
  const hasSunk = isSunk(entries, index, view)
  // A sub-entry that sank without its parent must not seem to belong to the row above it.
  const isDetached = hasSunk && !isSunk(entries, parent, view)
  return {
    text,
    done,
    hasSunk,
    depth: isDetached ? 0 : depth,
    parentId: depth ? entries[parent].id : null,
    cursor: cursor?.entryId === entryId ? cursor : null
  }
}, LAST_ONLY)

export const findEntry = (entries, entryId) => entries[indexOfEntry(entries, entryId)]
