import { useDispatch, useSelector } from 'react-redux'

import { getProgress, getQuestion, promptActions } from '@core/prompts'

import { Menu } from './menu'
import { Progress } from './progress'
import { Question } from './question'

// The app's one menu or dialog. A question that comes up during long work stands in for its progress.
export function Prompt () {
  const dispatch = useDispatch()
  const question = useSelector(getQuestion)
  const progress = useSelector(getProgress)

  if (question) {
    const Asking = question.style === 'menu' ? Menu : Question
    return <Asking {...question.toObject()} onAnswer={key => dispatch(promptActions.answered(key))} />
  }
  return progress && <Progress {...progress.toObject()} onCancel={() => dispatch(promptActions.progressCancelled())} />
}
