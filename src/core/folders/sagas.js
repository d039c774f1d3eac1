import { call } from 'redux-saga/effects'

import { deleteFolder, readFolder, saveFolder } from '@core/db/folders'
import { removeLooseFiles } from '@core/media'
import { confirm, withProgress } from '@core/prompts'
import { plural } from '@core/rules/wording'
import { free, isFull, onFirst, read, refusal, write } from '@core/utils'

import { folderActions } from './actions'
import { folderList } from './list'

// Fewer go too quickly for a dialog to be read.
const MANY_ITEMS = 200

function * storeFolder (folder) {
  return yield write(saveFolder, folder)
}

function * confirmDiscard () {
  return yield confirm({ title: 'Discard this name?', message: 'It has not been saved.', verb: 'Discard' })
}

function * deleteWhole (id) {
  try {
    return yield free(deleteFolder, id)
  } catch (error) {
    throw isFull(error) ? refusal('Storage is too full to delete this folder at once. Delete some of its items first.') : error
  }
}

function * removeFolder (id) {
  const { name, itemCount } = yield read(readFolder, id)
  const isConfirmed = yield confirm({
    title: `Delete “${name}”?`,
    message: `It holds ${plural(itemCount, 'item')}. This cannot be undone.`,
    verb: 'Delete'
  })
  if (!isConfirmed) return false
  const paths = yield itemCount < MANY_ITEMS ? call(deleteWhole, id) : withProgress({ title: 'Deleting', canCancel: false }, () => deleteWhole(id))
  yield call(removeLooseFiles, paths)
  return true
}

export const folderSagas = [
  ...folderList.sagas,
  onFirst(folderActions.save, storeFolder, { isQuiet: true }),
  onFirst(folderActions.confirmDiscard, confirmDiscard),
  onFirst(folderActions.remove, removeFolder, { lead: 'Not deleted' })
]
