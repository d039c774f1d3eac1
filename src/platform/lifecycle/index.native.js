import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { AppState } from 'react-native'

import { changesOnly } from './changes-only'

export const lifecycle = {
  // iOS can end an app from the switcher while it is only 'inactive'.
  subscribe (listener) {
    const report = changesOnly(listener)
    const subscription = AppState.addEventListener('change', state => report(state === 'active' ? 'foreground' : 'background'))
    return () => subscription.remove()
  },

  // The work goes on if the system refuses.
  keepAwake: isOn => (isOn ? activateKeepAwakeAsync : deactivateKeepAwake)('long work').catch(() => {}),

  warnBeforeExit () {}
}
