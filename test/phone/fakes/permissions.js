// Follows RNPermissions.mm and RNPermissionsModuleImpl.kt of react-native-permissions 5.6.
const { device } = require('./device')

const RESULTS = { UNAVAILABLE: 'unavailable', BLOCKED: 'blocked', DENIED: 'denied', GRANTED: 'granted', LIMITED: 'limited' }

const IOS = { CAMERA: 'ios.permission.CAMERA', MICROPHONE: 'ios.permission.MICROPHONE' }
const ANDROID = { CAMERA: 'android.permission.CAMERA', RECORD_AUDIO: 'android.permission.RECORD_AUDIO' }

const DECLARED = { [IOS.CAMERA]: 'camera', [IOS.MICROPHONE]: 'microphone', [ANDROID.RECORD_AUDIO]: 'microphone' }

async function request (permission) {
  const name = DECLARED[permission]
  // Android refuses what the manifest does not declare, without asking.
  if (!name) return device.isIos ? RESULTS.UNAVAILABLE : RESULTS.BLOCKED
  const isFirstTime = !device.asked.includes(name)
  device.asked.push(name)
  if (!device.denied.has(name)) return RESULTS.GRANTED
  return !device.isIos && isFirstTime ? RESULTS.DENIED : RESULTS.BLOCKED
}

module.exports = {
  RESULTS,
  // The other system's table is empty.
  PERMISSIONS: device.isIos ? { IOS, ANDROID: {} } : { IOS: {}, ANDROID },
  request,
  async openSettings () { device.settingsOpened++ }
}
