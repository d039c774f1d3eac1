import { createItem } from '@core/db/item-writes'
import { markLoose } from '@core/db/loose-files'
import { MEDIA_FOLDER } from '@core/media'
import { newId, service, write } from '@core/utils'

// Makes an item of the file at `sourcePath`, and gives its id. The file is in place before the row commits,
// and is marked loose until then, so after a failure, or the launch that follows a kill, it is back at `sourcePath`.
export function * addFileItem (sourcePath, fields) {
  const id = fields.id ?? (yield newId())
  const filePath = `${MEDIA_FOLDER}/${id}.${sourcePath.split('.').pop()}`
  const fileSize = yield service('files', 'size', sourcePath)
  yield service('db', 'write', markLoose, [filePath], sourcePath)
  yield service('files', 'move', sourcePath, filePath)
  try {
    yield write(createItem, { ...fields, id, filePath, fileSize })
  } catch (error) {
    yield service('files', 'move', filePath, sourcePath)
    throw error
  }
  return id
}
