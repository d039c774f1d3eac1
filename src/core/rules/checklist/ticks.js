import { blockEnd, spliced, without, withParentReopened } from './outline'

const marked = (entries, done) => entries.map(entry => entry.done === done ? entry : { ...entry, done })

export function toggle (entries, index) {
  const end = blockEnd(entries, index)
  return withParentReopened(spliced(entries, index, end, marked(entries.slice(index, end), !entries[index].done)), index)
}

export const untickAll = entries => marked(entries, false)

export const removeTicked = entries => without(entries, entry => entry.done)
