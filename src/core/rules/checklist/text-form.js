import { filledEntries } from '../entries'
import { isBlank, storable, withoutInvisibles } from '../text'
import { createMarkerReader } from './markers'

// Word and Apple's apps end lines with more than CR and LF.
export const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/

const MARGIN = /^[\s\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]*/
// One stray space is not an indent.
const LEAST_INDENT = 2

const widthOf = margin => withoutInvisibles(margin).replace(/[\t\u2003\u3000]/g, '    ').length

// Reads any list as { text, done, depth, isMarked }. Blank lines are skipped, and deeper levels become sub-entries.
export function parseList (text) {
  const lines = storable(text).split(LINE_BREAK).map(line => {
    const [margin] = MARGIN.exec(line)
    return { indent: widthOf(margin), words: line.slice(margin.length).trimEnd() }
  })
  const readMarker = createMarkerReader(lines.map(line => line.words))
  let parentIndent = Infinity
  return lines.flatMap(({ indent, words }) => {
    const line = readMarker(words)
    if (isBlank(line.text)) return []
    const depth = indent >= parentIndent + LEAST_INDENT ? 1 : 0
    if (!depth) parentIndent = indent
    return { ...line, depth }
  })
}

// A Markdown task list. Every line has a bullet and a box, so words that look like either survive parseList.
export const formatList = entries =>
  filledEntries(entries).map(({ text, done, depth }) => `${'  '.repeat(depth)}- [${done ? 'x' : ' '}] ${text.trim()}`).join('\n')
