import { useEffect, useState } from 'react'
import { useStore } from 'react-redux'

import { watch } from '@core/utils'

// True once `select(state, id)` has held for `milliseconds` without a break. A shorter spell redraws nothing.
export function useHasLasted (select, id, milliseconds) {
  const store = useStore()
  const [hasLasted, setHasLasted] = useState(false)

  useEffect(() => {
    const holds = state => select(state, id)
    let timer
    function follow () {
      clearTimeout(timer)
      if (holds(store.getState())) timer = setTimeout(() => setHasLasted(true), milliseconds)
      else setHasLasted(false)
    }
    follow()
    const stop = watch(store, holds, follow)
    return () => {
      stop()
      clearTimeout(timer)
    }
  }, [store, select, id, milliseconds])

  return hasLasted
}
