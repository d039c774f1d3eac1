import { blockEnd } from './outline'

// With "Ticked to bottom", a ticked entry sinks unless something under it is open.
export const isSunk = (entries, index, { tickedToBottom }) =>
  tickedToBottom && entries[index].done && entries.slice(index, blockEnd(entries, index)).every(entry => entry.done)

// The nearest entry before (-1) or after (1) this one that is shown in the same section, or -1.
export function neighbourOf (entries, index, direction, view) {
  const section = isSunk(entries, index, view)
  for (let at = index + direction; entries[at]; at += direction) {
    if (isSunk(entries, at, view) === section) return at
  }
  return -1
}

export const TICKED_HEADING = 'ticked-heading'

// The ids of the rows from top to bottom. The stored order is left as it is.
export function arrangeRows (entries, view) {
  const open = []
  const sunk = []
  entries.forEach(({ id }, index) => (isSunk(entries, index, view) ? sunk : open).push(id))
  return sunk.length ? open.concat(TICKED_HEADING, view.isFolded ? [] : sunk) : open
}
