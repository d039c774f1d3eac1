import { call, put, putResolve, select } from 'redux-saga/effects'

import { findFolder } from '@core/db/folders'
import { patchItem } from '@core/db/item-writes'
import { listFolderTags, suggestTags } from '@core/db/tags'
import { notify } from '@core/notices'
import { linkHref } from '@core/rules/links'
import { cleanTag } from '@core/rules/tags'
import { onEvery, onFirst, onLatest, read, service, write } from '@core/utils'

import { itemActions } from './actions'
import { offerUndo, removeItem } from './deletion'
import { itemList, pinnedList } from './lists'
import { getBrowsing } from './reducer'

function * loadItems () {
  const { folder, selectedTags } = yield select(getBrowsing)
  yield putResolve(itemList.load({ folderId: folder.id, tags: selectedTags }))
}

function * browseFolder (folderId) {
  const folder = yield read(findFolder, folderId)
  if (!folder) return
  yield put(itemActions.browsed({ folder, tags: yield read(listFolderTags, folderId) }))
  yield call(loadItems)
}

function * pinItem ({ id, pinned }) {
  yield write(patchItem, id, { pinned })
}

function * moveItem ({ id, folder }) {
  yield write(patchItem, id, { folderId: folder.id })
  yield notify(`Moved to ${folder.name}`)
}

function * findTags ({ typed, except }) {
  return yield read(suggestTags, { text: cleanTag(typed), except })
}

function * openLink (url) {
  yield service('links', 'open', linkHref(url))
}

export const itemSagas = [
  ...itemList.sagas,
  ...pinnedList.sagas,
  onLatest(itemActions.browse, browseFolder),
  onLatest(itemActions.selectTags, loadItems),
  onEvery(itemActions.pin, pinItem, { lead: 'Not saved' }),
  onEvery(itemActions.move, moveItem, { lead: 'Not moved' }),
  onEvery(itemActions.remove, removeItem, { lead: 'Not deleted' }),
  onEvery(itemActions.removed, offerUndo),
  onLatest(itemActions.suggestTags, findTags),
  onFirst(itemActions.openLink, openLink, { lead: 'The link did not open' })
]
