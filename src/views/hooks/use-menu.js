import { useCallback } from 'react'
import { useDispatch } from 'react-redux'

import { promptActions } from '@core/prompts'

// Gives showMenu(rows, { title, anchor }), where a row is { label, icon, onPress } or false.
// The store holds only what is drawn; the handlers stay here.
export function useMenu () {
  const dispatch = useDispatch()
  return useCallback(async (options, { title = '', anchor = 'bottom' } = {}) => {
    const rows = options.filter(Boolean)
    const choices = rows.map(({ label, icon }, key) => ({ key, label, icon }))
    const { value } = await dispatch(promptActions.ask({ style: 'menu', title, anchor, choices }))
    return rows[value]?.onPress()
  }, [dispatch])
}
