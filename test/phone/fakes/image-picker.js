// Follows ImagePickerManager.mm and Utils.java of react-native-image-picker 8.3. Cancels and errors resolve.
const { randomUUID } = require('crypto')
const fs = require('fs')
const path = require('path')
const { pathToFileURL } = require('url')

const { device } = require('./device')

const EXTENSIONS = { 0x89: 'png', 0x47: 'gif' }

// Both systems ignore a failed copy: iOS leaves no file, and Android an empty one. Null is a photo that cannot be downloaded.
function writeCopy (bytes) {
  const name = device.isIos ? randomUUID().toUpperCase() : `rn_image_picker_lib_temp_${randomUUID()}`
  const file = path.join(device.temporary, `${name}.${EXTENSIONS[bytes?.[0]] ?? 'jpg'}`)
  if (bytes && !device.isDiskFull) fs.writeFileSync(file, bytes)
  else if (!device.isIos) fs.writeFileSync(file, '')
  return { uri: pathToFileURL(file).href, fileName: path.basename(file) }
}

const respond = chosen => chosen.length ? { assets: chosen.map(writeCopy) } : { didCancel: true }

async function launchCamera () {
  if (!device.hasCamera) return { errorCode: 'camera_unavailable' }
  // Android makes the photo's file first.
  if (!device.isIos && device.isDiskFull) return { errorCode: 'others' }
  // Without access, iOS shows a black viewfinder that can only be cancelled.
  if (device.isIos && device.denied.has('camera')) return { didCancel: true }
  return respond(device.takePick().slice(0, 1))
}

async function launchImageLibrary ({ selectionLimit = 1, presentationStyle = 'pageSheet' }) {
  const chosen = device.takePick().slice(0, selectionLimit || undefined)
  // A sheet can be swiped away, which reports a cancel on top of the picker's own answer. React Native then ends the app.
  if (device.isIos && !chosen.length && presentationStyle.endsWith('Sheet')) throw new Error('Callback arg cannot be called more than once')
  // getOriginalFilePath makes a second copy and drops its name.
  if (!device.isIos) chosen.forEach(writeCopy)
  return respond(chosen)
}

module.exports = { launchCamera, launchImageLibrary }
