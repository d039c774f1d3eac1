import { Record } from 'immutable'

import { createReducer } from '@core/utils'

import { noticeActions } from './actions'

const Notice = Record({ message: '', actionLabel: null, isError: false })

export const noticesReducer = createReducer(null, {
  [noticeActions.show]: (_, notice) => Notice(notice),
  [noticeActions.closed]: () => null
})

export const getNotice = state => state.get('notice')
