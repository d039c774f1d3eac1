import { draftActions } from '@core/drafts'

export const newDraft = type => async ({ dispatch, open, place }) => {
  const { value: id } = await dispatch(draftActions.begin({ ...place, type }))
  open(['Item', { id }])
}
