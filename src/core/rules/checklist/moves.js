import { blockEnd, familyStart, hasChildren, patched, spliced, withParentReopened } from './outline'
import { isSunk, neighbourOf } from './view'

// Puts an entry and its sub-entries before the one now at `target`.
function relocate (entries, index, target, depth = entries[index].depth) {
  const end = blockEnd(entries, index)
  if (target >= index && target <= end) return entries
  const at = target > index ? target - (end - index) : target
  const block = patched(entries.slice(index, end), 0, { depth })
  return withParentReopened(spliced(spliced(entries, index, end, []), at, at, block), at)
}

function stepUp (entries, index, view) {
  const above = neighbourOf(entries, index, -1, view)
  if (above < 0) return entries
  if (!entries[index].depth) return relocate(entries, index, familyStart(entries, above))
  if (entries[above].depth) return relocate(entries, index, above)
  const earlier = neighbourOf(entries, above, -1, view)
  return earlier < 0 ? entries : relocate(entries, index, blockEnd(entries, familyStart(entries, earlier)))
}

function stepDown (entries, index, view) {
  const end = blockEnd(entries, index)
  let below = neighbourOf(entries, index, 1, view)
  while (below >= 0 && below < end) below = neighbourOf(entries, below, 1, view)
  if (below < 0) return entries
  return relocate(entries, index, entries[index].depth ? below + 1 : blockEnd(entries, below))
}

// A parent passes a whole family. A sub-entry passes one sibling, or crosses into the next family.
export function step (entries, index, direction, view) {
  if (isSunk(entries, index, view)) return entries
  return (direction < 0 ? stepUp : stepDown)(entries, index, view)
}

// Drops an entry under the row `above`, which is -1 for the top. A lone entry dropped among sub-entries
// becomes one; a parent goes on past them.
export function drop (entries, index, above, view) {
  if (above < 0) return relocate(entries, index, 0, 0)
  if (above >= index && above < blockEnd(entries, index)) return entries
  if (entries[index].depth) return relocate(entries, index, above + 1)
  const family = familyStart(entries, above)
  const isAmongChildren = entries[neighbourOf(entries, above, 1, view)]?.depth === 1
  if (isAmongChildren && !hasChildren(entries, index)) return relocate(entries, index, above + 1, 1)
  return relocate(entries, index, isAmongChildren && above < index ? family : blockEnd(entries, family))
}

// An indented entry goes under the row that is shown above it, and its own sub-entries become its siblings.
export function indent (entries, index, view) {
  const above = neighbourOf(entries, index, -1, view)
  if (above < 0 || entries[index].depth || isSunk(entries, index, view)) return entries
  const target = blockEnd(entries, familyStart(entries, above))
  return withParentReopened(patched(relocate(entries, index, target), target, { depth: 1 }), target)
}

export const outdent = (entries, index) =>
  entries[index].depth ? withParentReopened(patched(entries, index, { depth: 0 }), index) : entries
