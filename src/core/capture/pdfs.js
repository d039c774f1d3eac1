import { call, delay, put, race, take } from 'redux-saga/effects'

import { withProgress } from '@core/prompts'
import { limits } from '@core/rules/limits'
import { cleanLine, shorten } from '@core/rules/text'
import { formatSize } from '@core/rules/wording'
import { createReducer, newId, quietly, refusal, service } from '@core/utils'

import { captureActions } from './actions'
import { addFileItem } from './file-items'

export const UNREADABLE_PDF = "This PDF can't be opened"

// A viewer can also hang on a damaged file.
const PATIENCE_MS = 60000

// The viewer is the judge of an import, and a phone's viewer works only while it is mounted. This is the URI to show it.
export const pdfOnTrialReducer = createReducer(null, { [captureActions.pdfTried]: (_, uri) => uri })

export const getPdfOnTrial = state => state.get('pdfOnTrial')

const titleOf = fileName => shorten(cleanLine(fileName ?? '').replace(/\.pdf$/i, ''), limits.title).trim()

function checkSize (size) {
  if (size === 0) throw refusal(UNREADABLE_PDF)
  if (size > limits.pdfBytes) throw refusal(`This PDF is larger than the limit of ${formatSize(limits.pdfBytes)}`)
}

function * countPages (path, cancelled) {
  const uri = yield service('files', 'locate', path)
  try {
    yield put(captureActions.pdfTried(uri))
    const { verdict } = yield race({ verdict: take(captureActions.pdfJudged), late: delay(PATIENCE_MS), cancelled })
    if (!verdict?.payload) throw refusal(UNREADABLE_PDF)
    return verdict.payload
  } finally {
    yield put(captureActions.pdfTried(null))
    yield quietly(service('files', 'release', uri))
  }
}

export function * addPdf (place) {
  const pick = yield service('documents', 'pick', 'pdf')
  if (!pick) return null
  const path = `scratch/${yield newId()}.pdf`
  try {
    checkSize(pick.size)
    return yield withProgress({ title: 'Importing PDF' }, function * ({ report, cancelled }) {
      yield service('documents', 'copyIn', pick, path)
      // Some providers do not tell the size beforehand.
      checkSize(yield service('files', 'size', path))
      report(0.5)
      const pageCount = yield call(countPages, path, cancelled)
      return yield call(addFileItem, path, { ...place, type: 'pdf', title: titleOf(pick.name), pageCount })
    })
  } finally {
    yield quietly(service('documents', 'discard', pick))
    yield quietly(service('files', 'remove', path))
  }
}
