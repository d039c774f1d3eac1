// A family is a top-level entry and the sub-entries that follow it.
export const indexOfEntry = (entries, id) => entries.findIndex(entry => entry.id === id)

export function familyStart (entries, index) {
  while (entries[index].depth) index--
  return index
}

// The index after an entry and its sub-entries.
export function blockEnd (entries, index) {
  let end = index + 1
  if (!entries[index].depth) while (entries[end]?.depth) end++
  return end
}

export const hasChildren = (entries, index) => blockEnd(entries, index) > index + 1

export const spliced = (entries, start, end, inserted) => entries.slice(0, start).concat(inserted, entries.slice(end))

export const patched = (entries, index, fields) => spliced(entries, index, index + 1, [{ ...entries[index], ...fields }])

// The sub-entries of a removed parent move up a level, so that no other parent adopts them.
export function without (entries, isRemoved) {
  let hasParent = false
  return entries.flatMap(entry => {
    const isKept = !isRemoved(entry)
    if (!entry.depth) hasParent = isKept
    if (!isKept) return []
    return entry.depth && !hasParent ? { ...entry, depth: 0 } : entry
  })
}

// A parent is not done while something under it is open.
export function withParentReopened (entries, index) {
  const parent = familyStart(entries, index)
  const isStale = entries[parent].done && entries.slice(parent, blockEnd(entries, parent)).some(entry => !entry.done)
  return isStale ? patched(entries, parent, { done: false }) : entries
}
