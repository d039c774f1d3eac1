import { unmarkLoose } from '@core/db/loose-files'
import { onEvery, service } from '@core/utils'

import { mediaActions } from './actions'

// A file that cannot be removed now stays marked, and the next launch tries again.
export function * removeLooseFiles (paths) {
  if (!paths.length) return
  try {
    for (const path of paths) yield service('files', 'remove', path)
    yield service('db', 'write', unmarkLoose, paths)
  } catch {}
}

function * locateFile (path) {
  return yield service('files', 'locate', path)
}

function * releaseFile (uri) {
  yield service('files', 'release', uri)
}

export const mediaSagas = [
  onEvery(mediaActions.locate, locateFile, { isQuiet: true }),
  onEvery(mediaActions.release, releaseFile, { isQuiet: true })
]
