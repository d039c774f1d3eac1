import { createReducer, event } from './actions'

// The two ways in which news travels back to a feature that may not import its sender.
export const libraryChanged = event('library/changed')
export const workFailed = event('work/failed')

export const revisionReducer = createReducer(0, { [libraryChanged]: revision => revision + 1 })
export const getRevision = state => state.get('revision')
