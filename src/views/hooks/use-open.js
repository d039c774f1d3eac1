import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'

// Gives open(...routes), which stacks each [name, params] in turn. The second tap of a double tap does nothing.
export function useOpen () {
  const navigation = useNavigation()
  return useCallback((...routes) => {
    if (navigation.isFocused()) routes.forEach(route => navigation.navigate(...route))
  }, [navigation])
}
