import { isBlank } from '../text'
import { LINE_BREAK, parseList } from './text-form'

// No key, swipe or suggestion puts in more than this at once.
const LONGEST_WORD = 24

export function sharedEnding (a, b, most = Math.min(a.length, b.length)) {
  let length = 0
  while (length < most && a[a.length - 1 - length] === b[b.length - 1 - length]) length++
  return length
}

function difference (old, text) {
  let start = 0
  while (start < old.length && old[start] === text[start]) start++
  const end = text.length - sharedEnding(old, text, Math.min(old.length, text.length) - start)
  return { before: text.slice(0, start), inserted: text.slice(start, end), after: text.slice(end) }
}

// Says whether an input's new text came from typing, Enter or a paste. The text is the only witness that every
// keyboard gives: phones report no paste, and may correct a word and break the line in one change.
export function readChange (old, text) {
  const change = difference(old, text)
  const { before, inserted, after } = change
  const [first, ...others] = inserted.split(LINE_BREAK)
  const startsList = isBlank(before + after) && first.length > 2 && parseList(first).some(line => line.text !== first.trimEnd())
  if (startsList || others.length > 1 || others[0]) return { kind: 'paste', ...change }
  if (others.length) return { kind: 'split', before: before + first, after }
  return { kind: inserted.length > LONGEST_WORD ? 'insert' : 'type', ...change }
}
