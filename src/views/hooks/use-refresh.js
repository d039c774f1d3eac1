import { useFocusEffect } from '@react-navigation/native'
import { useCallback } from 'react'
import { useStore } from 'react-redux'

import { getRevision, watch } from '@core/utils'

// Dispatches `createAction()` when the screen comes into view, and whenever the library changes while it is there.
// A covered screen neither reads nor draws.
export function useRefresh (createAction, dependencies) {
  const store = useStore()
  useFocusEffect(useCallback(() => {
    const refresh = () => store.dispatch(createAction())
    refresh()
    return watch(store, getRevision, refresh)
  }, dependencies))
}
