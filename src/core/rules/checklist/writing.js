import { isFilled } from '../entries'
import { isBlank } from '../text'
import { outdent } from './moves'
import { hasChildren, patched, spliced, withParentReopened } from './outline'
import { LINE_BREAK, parseList } from './text-form'
import { neighbourOf } from './view'

// Each of these gives { entries, caret }. The entry that holds the caret afterwards keeps the id of the one that
// held it before, so its input stays mounted and the keyboard never has to move.

export const createEntry = (id, { text = '', done = false, depth = 0 } = {}) => ({ id, text, done, depth })

function replaceWith (entries, index, lines, newId) {
  const made = lines.map((line, at) => createEntry(at === lines.length - 1 ? entries[index].id : newId(), line))
  return spliced(entries, index, index + 1, made)
}

// What follows a parent's words goes under it, or it would take the parent's sub-entries away.
const depthAfter = (entries, index) => hasChildren(entries, index) ? 1 : entries[index].depth

export function split (entries, index, { before, after }, newId) {
  const entry = entries[index]
  const endsFamily = entry.depth && !entries[index + 1]?.depth
  if (endsFamily && !before && !after) return { entries: outdent(patched(entries, index, { text: '' }), index), caret: 0 }
  const lines = !before && after
    ? [{ depth: entry.depth }, { ...entry, text: after }]
    : [{ ...entry, text: before }, { text: after, done: entry.done && Boolean(after), depth: depthAfter(entries, index) }]
  return { entries: withParentReopened(replaceWith(entries, index, lines, newId), index), caret: 0 }
}

export function join (entries, index, view) {
  const at = neighbourOf(entries, index, -1, view)
  if (at < 0) return { entries, caret: 0 }
  const [above, entry] = [entries[at], entries[index]]
  const joined = {
    id: entry.id,
    text: above.text + entry.text,
    done: isFilled(entry) ? entry.done && (above.done || !isFilled(above)) : above.done,
    depth: isFilled(above) || !isFilled(entry) ? above.depth : Math.min(above.depth, entry.depth)
  }
  return { entries: withParentReopened(patched(spliced(entries, index, index + 1, []), at, joined), at), caret: above.text.length }
}

// Plain lines run on from the text around the caret, as in any editor. A line with a bullet or box stands alone.
export function paste (entries, index, { before, inserted, after }, newId) {
  const entry = entries[index]
  const pasted = parseList(inserted)
  if (!pasted.length) return { entries: patched(entries, index, { text: before + after }), caret: before.length }
  const rawLines = inserted.split(LINE_BREAK)
  const runsOn = (line, raw) => !line.isMarked && !isBlank(raw)
  const leastDepth = isBlank(before) ? entry.depth : depthAfter(entries, index)
  const lines = pasted.map(line => ({ ...line, depth: Math.max(line.depth, leastDepth) }))

  if (!isBlank(before)) {
    const continuation = runsOn(pasted[0], rawLines[0]) ? rawLines[0].match(/^\s*/)[0] + lines.shift().text : ''
    lines.unshift({ ...entry, text: before + continuation })
  }
  let caret = lines.at(-1).text.length
  if (!isBlank(after) && runsOn(pasted.at(-1), rawLines.at(-1))) {
    const last = lines.at(-1)
    last.text += rawLines.at(-1).slice(rawLines.at(-1).trimEnd().length)
    caret = last.text.length
    last.text += after
  } else if (!isBlank(after)) {
    lines.push({ text: after, done: entry.done, depth: leastDepth })
    caret = 0
  }
  const result = replaceWith(entries, index, lines, newId)
  return { entries: leastDepth ? withParentReopened(result, index) : result, caret }
}
