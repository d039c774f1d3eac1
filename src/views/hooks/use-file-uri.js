import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import { mediaActions } from '@core/media'

// Undefined while the file is looked for, and null when it is gone.
export function useFileUri (path) {
  const dispatch = useDispatch()
  const [uri, setUri] = useState()

  useEffect(() => {
    const located = dispatch(mediaActions.locate(path)).then(({ value }) => value ?? null)
    located.then(setUri)
    return () => { located.then(found => found && dispatch(mediaActions.release(found))) }
  }, [dispatch, path])

  return uri
}
