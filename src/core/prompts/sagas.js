import { call, putResolve, take } from 'redux-saga/effects'

import { onLatest } from '@core/utils'

import { promptActions } from './actions'

// Shows a dialog and gives the chosen key, or null. The last choice is the main one.
export const choose = question => call(function * () {
  return (yield putResolve(promptActions.ask(question))).value ?? null
})

export const confirm = ({ verb, ...question }) => call(function * () {
  const choices = [{ key: 'cancel', label: 'Cancel' }, { key: 'confirm', label: verb }]
  return (yield choose({ ...question, choices })) === 'confirm'
})

export const inform = question => choose({ ...question, choices: [{ key: 'close', label: 'Close' }] })

function * awaitAnswer () {
  return (yield take(promptActions.answered)).payload ?? null
}

export const promptSagas = [onLatest(promptActions.ask, awaitAnswer)]
