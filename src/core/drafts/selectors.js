import isEmpty from 'lodash/isEmpty'
import { createSelector } from 'reselect'

import { findProblems, kinds } from '@core/kinds'
import { LAST_ONLY } from '@core/utils'

import { isUnsaved } from './draft'

export const getDrafts = state => state.get('drafts')
export const getDraft = (state, id) => getDrafts(state).get(id)
export const getDraftItem = (state, id) => getDraft(state, id)?.item
export const getStoredUrl = (state, id) => getDraft(state, id)?.baseline.url

// It follows the stored address and not the whole baseline, so that a save does not check a long list again.
export const getDraftProblems = createSelector([getDraftItem, getStoredUrl], (item, url) => item ? findProblems(item, { url }) : {}, LAST_ONLY)
export const getIsUnsaved = createSelector([getDraft], draft => Boolean(draft) && isUnsaved(draft), LAST_ONLY)
export const getHasUnsavedWork = state => getDrafts(state).some((_, id) => getIsUnsaved(state, id))

export const getRestingStatus = (state, id) => getDraft(state, id)?.isStored ? 'saved' : 'new'

export function getSaveStatus (state, id) {
  if (!getIsUnsaved(state, id)) return getRestingStatus(state, id)
  const draft = getDraft(state, id)
  const isHeldBack = draft.failure || kinds[draft.item.type].savesOnRequest || !isEmpty(getDraftProblems(state, id))
  return isHeldBack ? 'unsaved' : 'saving'
}
