import { buffers, channel } from 'redux-saga'
import { call, cancel, delay, fork, put, take } from 'redux-saga/effects'

import { AppError, errorCodes } from '@core/utils'

import { promptActions } from './actions'

const REDRAW_MS = 100

// Runs `work(progress)`, an async function or a saga, under the progress dialog.
// `progress.report(fraction, detail)` moves the bar, and throws once Cancel was pressed, so that the work
// unwinds through its own clean-up. `progress.cancelled` rejects at that moment, for racing a long call.
export const withProgress = ({ title, canCancel = true }, work) => call(function * () {
  const reports = channel(buffers.sliding(1))
  let cancellation = null
  let announceCancel
  const cancelled = new Promise((resolve, reject) => { announceCancel = reject })
  cancelled.catch(() => {})

  function report (fraction, detail = '') {
    if (cancellation) throw cancellation
    reports.put({ fraction, detail })
  }

  yield put(promptActions.progressChanged({ title, canCancel }))
  const watchers = [
    yield fork(function * () {
      while (true) {
        yield put(promptActions.progressChanged(yield take(reports)))
        yield delay(REDRAW_MS)
      }
    }),
    yield fork(function * () {
      yield take(promptActions.progressCancelled)
      cancellation = new AppError(errorCodes.CANCELLED, 'Cancelled')
      announceCancel(cancellation)
    })
  ]
  try {
    return yield call(work, { report, cancelled })
  } finally {
    yield cancel(watchers)
    yield put(promptActions.progressEnded())
  }
})
