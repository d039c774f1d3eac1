import { Record } from 'immutable'

import { createReducer } from '@core/utils'

import { promptActions } from './actions'

const Question = Record({ style: 'dialog', title: '', message: '', choices: [], anchor: null })
const Progress = Record({ title: '', detail: '', fraction: 0, canCancel: true, isCancelling: false })
const Prompts = Record({ question: null, progress: null })

export const promptsReducer = createReducer(Prompts(), {
  [promptActions.ask]: (state, question) => state.set('question', Question(question)),
  [promptActions.answered]: state => state.delete('question'),
  [promptActions.progressChanged]: (state, fields) => state.set('progress', (state.progress ?? Progress()).merge(fields)),
  [promptActions.progressCancelled]: state => state.progress ? state.setIn(['progress', 'isCancelling'], true) : state,
  [promptActions.progressEnded]: state => state.delete('progress')
})

export const getQuestion = state => state.get('prompts').question
export const getProgress = state => state.get('prompts').progress
