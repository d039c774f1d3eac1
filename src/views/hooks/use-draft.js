import { useCallback } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { draftActions, getDraftItem, getDraftProblems } from '@core/drafts'

// One field at a time, so that typing in one part of an editor redraws no other.
export const useDraftField = (id, field) => useSelector(state => getDraftItem(state, id)?.get(field))

export const useDraftProblem = (id, field) => useSelector(state => getDraftProblems(state, id)[field])

export function useDraftChange (id) {
  const dispatch = useDispatch()
  return useCallback((patch, { isUrgent = false } = {}) => dispatch(draftActions.changed({ id, patch, isUrgent })), [dispatch, id])
}
