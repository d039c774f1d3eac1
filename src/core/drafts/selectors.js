import isEmpty from 'lodash/isEmpty'
import { createSelector, lruMemoize } from 'reselect'

import { findProblems, kinds } from '@core/kinds'

import { isUnsaved } from './draft'

// Only the newest result is kept, so that old versions of a long text are let go.
const LAST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize }

export const getDrafts = state => state.get('drafts')
export const getDraft = (state, id) => getDrafts(state).get(id)
export const getDraftItem = (state, id) => getDraft(state, id)?.item

export const getDraftProblems = createSelector([getDraftItem], item => item ? findProblems(item) : {}, LAST_ONLY)
export const getIsUnsaved = createSelector([getDraft], draft => Boolean(draft) && isUnsaved(draft), LAST_ONLY)
export const getHasUnsavedWork = state => getDrafts(state).some((_, id) => getIsUnsaved(state, id))

export function getSaveStatus (state, id) {
  const draft = getDraft(state, id)
  if (!getIsUnsaved(state, id)) return draft?.isStored ? 'saved' : 'new'
  const isHeldBack = draft.failure || kinds[draft.item.type].savesOnRequest || !isEmpty(getDraftProblems(state, id))
  return isHeldBack ? 'unsaved' : 'saving'
}
