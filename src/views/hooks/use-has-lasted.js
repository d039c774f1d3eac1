import { useEffect, useState } from 'react'

// True once `condition` has held for `milliseconds` without a break, and false as soon as it ends.
export function useHasLasted (condition, milliseconds) {
  const [hasLasted, setHasLasted] = useState(false)
  if (hasLasted && !condition) setHasLasted(false)

  useEffect(() => {
    if (!condition) return
    const timer = setTimeout(() => setHasLasted(true), milliseconds)
    return () => clearTimeout(timer)
  }, [condition, milliseconds])

  return hasLasted
}
