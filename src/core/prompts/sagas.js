import { call, put, putResolve, take } from 'redux-saga/effects'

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

const closable = news => ({ ...news, choices: [{ key: 'close', label: 'Close' }] })

export const inform = news => choose(closable(news))

// Like inform, for an owner who may not be looking: nothing waits for the dialog to close.
export const announce = (title, message) => put(promptActions.ask(closable({ title, message })))

function * awaitAnswer () {
  return (yield take(promptActions.answered)).payload ?? null
}

export const promptSagas = [onLatest(promptActions.ask, awaitAnswer)]
