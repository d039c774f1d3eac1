import { Map } from 'immutable'

import { createReducer } from '@core/utils'

import { draftActions } from './actions'
import { createDraft } from './draft'

const updating = change => (drafts, payload) =>
  drafts.has(payload.id) ? drafts.update(payload.id, draft => change(draft, payload)) : drafts

export const draftsReducer = createReducer(Map(), {
  [draftActions.opened]: (drafts, { item, isStored }) => drafts.set(item.id, createDraft(item, isStored)),
  [draftActions.changed]: updating((draft, { patch }) => draft.set('item', draft.item.merge(patch))),
  [draftActions.saveBegan]: updating(draft => draft.set('isSaving', true)),
  [draftActions.saved]: updating((draft, { baseline, isStored }) => draft.merge({ baseline, isStored, isSaving: false, failure: null })),
  [draftActions.saveFailed]: updating((draft, { failure }) => draft.merge({ isSaving: false, failure })),
  [draftActions.dropped]: (drafts, id) => drafts.delete(id)
})
