import { entriesProblem, isFilled } from '../entries'
import { drop, indent, outdent, step } from './moves'
import { indexOfEntry, patched, without } from './outline'
import { readChange } from './text-change'
import { removeTicked, toggle, untickAll } from './ticks'
import { neighbourOf } from './view'
import { createEntry, join, paste, split } from './writing'

const caretIn = (entryId, { entries, caret }) => ({ entries, cursor: { entryId, caret } })

const atEndOf = entry => entry ? { entryId: entry.id, caret: entry.text.length } : null

function write ({ entries, index, entryId, text, newId }) {
  const change = readChange(entries[index].text, text)
  if (change.kind === 'split') return caretIn(entryId, split(entries, index, change, newId))
  if (change.kind === 'paste') return caretIn(entryId, paste(entries, index, change, newId))
  const isTyping = change.kind === 'type'
  // A key past the limit stays on screen beside the reason; more than that is a paste.
  return { entries: patched(entries, index, { text }), isTyping, mayPassLimit: change.inserted.length <= 2 }
}

function add ({ entries, newId }) {
  const last = entries.at(-1)
  const entry = last && !isFilled(last) && !last.done ? last : createEntry(newId())
  return { entries: entry === last ? entries : [...entries, entry], cursor: atEndOf(entry) }
}

function remove ({ entries, index, entryId, view }) {
  const heir = entries[neighbourOf(entries, index, -1, view)] ?? entries[neighbourOf(entries, index, 1, view)]
  return { entries: without(entries, entry => entry.id === entryId), nextCursor: atEndOf(heir) }
}

const ENTRY_EDITS = {
  write,
  remove,
  join: ({ entries, index, entryId, view }) => caretIn(entryId, join(entries, index, view)),
  toggle: ({ entries, index }) => ({ entries: toggle(entries, index) }),
  indent: ({ entries, index, view }) => ({ entries: indent(entries, index, view) }),
  outdent: ({ entries, index }) => ({ entries: outdent(entries, index) }),
  moveUp: ({ entries, index, view }) => ({ entries: step(entries, index, -1, view) }),
  moveDown: ({ entries, index, view }) => ({ entries: step(entries, index, 1, view) }),
  drop: ({ entries, index, aboveId, view }) => ({ entries: drop(entries, index, indexOfEntry(entries, aboveId), view) })
}

const LIST_EDITS = {
  add,
  untickAll: ({ entries }) => ({ entries: untickAll(entries) }),
  removeTicked: ({ entries }) => ({ entries: removeTicked(entries) })
}

// Applies { name, entryId, ...details } and gives the new `entries`, with `cursor` when the caret must move, and
// `nextCursor` for a caret whose entry is gone. An edit that would pass a limit gives only `problem`.
export function applyEdit (entries, edit, { view, newId }) {
  const index = indexOfEntry(entries, edit.entryId)
  const apply = LIST_EDITS[edit.name] ?? (index >= 0 && ENTRY_EDITS[edit.name])
  if (!apply) return { entries }
  const result = apply({ ...edit, entries, index, view, newId })
  const mayGrow = !result.mayPassLimit && (result.cursor || edit.name === 'write')
  if (!mayGrow) return result
  // A list that is already past a limit may still be shortened.
  const problem = entriesProblem(result.entries)
  const size = list => list.reduce((sum, { text }) => sum + text.length, 0)
  return problem && (!entriesProblem(entries) || size(result.entries) > size(entries)) ? { problem } : result
}
