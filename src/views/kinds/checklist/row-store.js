import { createContext, useMemo } from 'react'
import { createSelectorHook, Provider, shallowEqual, useStore } from 'react-redux'

import { getRowLookup } from '@core/checklists'
import { watch } from '@core/utils'

const RowContext = createContext(null)
const useLookup = createSelectorHook(RowContext)

// A tick changes the store five times and the entries once. Through this, each drawn row hears only of that once.
export function RowStore ({ id, children }) {
  const store = useStore()
  const rowStore = useMemo(() => {
    const select = state => getRowLookup(state, id)
    return { getState: () => select(store.getState()), subscribe: listener => watch(store, select, listener) }
  }, [store, id])
  return <Provider store={rowStore} context={RowContext}>{children}</Provider>
}

export const useRow = entryId => useLookup(lookUp => lookUp(entryId), shallowEqual)
