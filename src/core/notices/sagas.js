import { call, delay, put, putResolve, race, take } from 'redux-saga/effects'

import { errorCodes, onEvery, onLatest, workFailed } from '@core/utils'

import { noticeActions } from './actions'

const SHOWN_MS = 6000

export const notify = message => put(noticeActions.show({ message }))

// Waits until the notice goes, and says whether its button was pressed.
export const offer = notice => call(function * () {
  return (yield putResolve(noticeActions.show(notice))).value === true
})

// A refusal is a whole sentence; any other error is a cause that follows the lead.
export const failureMessage = (lead, { code, message }) => code === errorCodes.REFUSED ? message : `${lead}: ${message}`

function * holdNotice () {
  const { closed } = yield race({ closed: take(noticeActions.closed), expired: delay(SHOWN_MS) })
  if (!closed) yield put(noticeActions.closed())
  return Boolean(closed?.payload?.wasPressed)
}

function * showFailure ({ lead, ...error }) {
  yield put(noticeActions.show({ message: failureMessage(lead, error), isError: true }))
}

export const noticeSagas = [onLatest(noticeActions.show, holdNotice), onEvery(workFailed, showFailure, { isQuiet: true })]
