import { lruMemoize } from 'reselect'

// Options for createSelector. Only the newest result is kept, so that old versions of a long text are let go.
export const LAST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize }

// Calls `listener` whenever `select` gives something new, and returns the function that stops it.
export function watch (store, select, listener) {
  let seen = select(store.getState())
  return store.subscribe(() => {
    const previous = seen
    seen = select(store.getState())
    if (seen !== previous) listener()
  })
}
