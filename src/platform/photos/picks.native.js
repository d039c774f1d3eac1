// A pick is the absolute path of the picker's copy.
import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'

import { refusal } from '@core/utils/errors'

import { blameFullDisk, entriesOf, moveAbsolute, pathFromUri, removeAbsolute } from '../files/disk'
import { permissions } from '../permissions'
import { cameraDenied } from './shared'

// Clearing the scratch folder spares this one.
const RECOVERED_FOLDER = `${CachesDirectoryPath}/recovered-photos`

// On iOS, swiping a sheet away can answer twice, and React Native ends the app at the second answer.
const OPTIONS = { mediaType: 'photo', presentationStyle: 'fullScreen' }

const unfinished = new Set()

const androidCopies = async () =>
  (await entriesOf(CachesDirectoryPath)).filter(({ name }) => name.startsWith('rn_image_picker_lib_temp_'))

// The system's library pickers hand over only what is chosen, and need no permission.
async function launch (source) {
  if (source === 'library') return launchImageLibrary({ ...OPTIONS, selectionLimit: 0, assetRepresentationMode: 'compatible' })
  if (!await permissions.request('camera')) throw cameraDenied()
  return launchCamera(OPTIONS)
}

async function describeFailure (source, errorCode) {
  if (errorCode === 'camera_unavailable') return refusal('This device has no camera')
  return blameFullDisk(refusal(source === 'camera' ? 'The camera could not be opened' : 'The photo library could not hand over these photos'))
}

export async function pick (source) {
  const { assets = [], errorCode } = await launch(source)
  const picks = assets.map(({ uri }) => pathFromUri(uri))
  picks.forEach(path => unfinished.add(path))
  // Android makes a second copy of each library photo, and tells no one its name.
  for (const { path } of await androidCopies()) {
    if (!unfinished.has(path)) await removeAbsolute(path)
  }
  if (errorCode) throw await describeFailure(source, errorCode)
  return picks
}

export async function discard (picks) {
  for (const path of picks) {
    unfinished.delete(path)
    await removeAbsolute(path)
  }
}

// The picker makes an empty .jpg before it opens the camera, and the camera app fills it.
export async function recoverPicks () {
  for (const { name, path, size } of await androidCopies()) {
    if (size > 0 && name.endsWith('.jpg') && !unfinished.has(path)) await moveAbsolute(path, `${RECOVERED_FOLDER}/${name}`)
  }
  return (await entriesOf(RECOVERED_FOLDER)).map(({ path }) => path)
}
