import { without } from './checklist/outline'
import { lengthProblem, limits } from './limits'
import { formatCount } from './wording'

// An entry is { id, text, done, depth }. A blank one is a line being typed: stored, but not counted or exported.
export const isFilled = entry => /\S/.test(entry.text)

export const filledEntries = entries => without(entries, entry => !isFilled(entry))

export function countProgress (entries) {
  const progress = { entryCount: 0, doneCount: 0 }
  for (const entry of entries) {
    if (!isFilled(entry)) continue
    progress.entryCount++
    if (entry.done) progress.doneCount++
  }
  return progress
}

export function entriesProblem (entries) {
  if (entries.length > limits.entriesPerList) {
    return `A checklist can have ${formatCount(limits.entriesPerList)} entries. This has ${formatCount(entries.length)}.`
  }
  for (const { text } of entries) {
    const problem = lengthProblem('An entry', text, limits.entry)
    if (problem) return problem
  }
  return null
}
