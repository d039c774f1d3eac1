import compact from 'lodash/compact'
import { call, put } from 'redux-saga/effects'

import { deleteItem, undoDeletion } from '@core/db/item-writes'
import { kinds } from '@core/kinds'
import { removeLooseFiles } from '@core/media'
import { failureMessage, offer } from '@core/notices'
import { describeError, free, write } from '@core/utils'

import { itemActions } from './actions'

export function * removeItem (id) {
  yield put(itemActions.removed(yield free(deleteItem, id)))
}

export function * offerUndo (deletion) {
  let notice = { message: `${kinds[deletion.item.type].label} deleted`, actionLabel: 'Undo' }
  while (yield offer(notice)) {
    try {
      return yield write(undoDeletion, deletion)
    } catch (error) {
      notice = { message: failureMessage('Not restored', describeError(error)), actionLabel: 'Retry', isError: true }
    }
  }
  yield call(removeLooseFiles, compact([deletion.item.filePath]))
}
