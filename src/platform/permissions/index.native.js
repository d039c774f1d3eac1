import { Platform } from 'react-native'
import { PERMISSIONS, RESULTS, openSettings, request } from 'react-native-permissions'

// Android takes photos through the camera app, which needs no permission of ours.
const NEEDED = Platform.select({
  ios: { camera: PERMISSIONS.IOS.CAMERA, microphone: PERMISSIONS.IOS.MICROPHONE },
  android: { microphone: PERMISSIONS.ANDROID.RECORD_AUDIO }
})

export const permissions = {
  // Only a refusal is false. A missing device is for its user to explain.
  request: async name => !NEEDED[name] || ![RESULTS.DENIED, RESULTS.BLOCKED].includes(await request(NEEDED[name])),

  openSettings: () => openSettings('application').then(() => true, () => false)
}
