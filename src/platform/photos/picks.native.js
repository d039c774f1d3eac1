// A pick is the absolute path of the picker's copy.
import { CachesDirectoryPath, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs'
import { launchCamera, launchImageLibrary } from 'react-native-image-picker'

import { refusal } from '@core/utils/errors'

import { absolutePath, blameFullDisk, entriesOf, moveAbsolute, pathFromUri, removeAbsolute, sizeOf } from '../files/disk'
import { permissions } from '../permissions'
import { cameraDenied } from './shared'

// Clearing the scratch folder spares this one.
const RECOVERED_FOLDER = `${CachesDirectoryPath}/recovered-photos`
const HELD_FOLDER = 'scratch/picks'

// As Android and iOS name it.
const CAMERA_FILE = /^(?:rn_image_picker_lib_temp_.*|[\dA-F-]{36})\.jpg$/

// On iOS, swiping a sheet away can answer twice, and React Native ends the app at the second answer.
const OPTIONS = { mediaType: 'photo', presentationStyle: 'fullScreen' }

const unfinished = new Set()

const heldPath = picked => `${HELD_FOLDER}/${picked.split('/').pop()}.original`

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

// Moves the pick to where the files adapter can read it, and gives that path, or null when there is no photo.
// One that was just taken exists nowhere else, so it stays there until it is discarded.
export async function hold (picked) {
  const held = heldPath(picked)
  if (await sizeOf(picked)) await moveAbsolute(picked, absolutePath(held))
  return await sizeOf(absolutePath(held)) ? held : null
}

export async function discard (picks) {
  for (const path of picks) {
    unfinished.delete(path)
    await removeAbsolute(path)
    await removeAbsolute(absolutePath(heldPath(path)))
  }
}

// What a killed app had not yet saved. On Android the picker makes an empty file before it opens the camera app.
export async function recoverPicks () {
  const taken = (await entriesOf(TemporaryDirectoryPath)).filter(({ name }) => CAMERA_FILE.test(name))
  for (const { name, path, size } of [...taken, ...await entriesOf(absolutePath(HELD_FOLDER))]) {
    if (size > 0 && !unfinished.has(path)) await moveAbsolute(path, `${RECOVERED_FOLDER}/${name}`)
  }
  return (await entriesOf(RECOVERED_FOLDER)).map(({ path }) => path)
}
