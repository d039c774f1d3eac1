import { filledEntries } from '../entries'
import { isBlank, storable, withoutInvisibles } from '../text'
import { createMarkerReader } from './markers'

// Word and Apple's apps end lines with more than CR and LF.
export const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/

const DIVIDER = /^(?:(?:[-*_=–—─] ?){3,}|```\w*)$/
const QUOTE = /^(?:> ?)+/
const TICK_CELL = /^(TRUE|FALSE)\t|\t(TRUE|FALSE)\s*$/
// One stray space is not an indent.
const LEAST_INDENT = 2

const widthOf = margin => margin.replace(/[\t\u2003\u3000]/g, '    ').length

const holdsForAll = (lines, pattern) => {
  const filled = lines.filter(line => line.trim())
  return filled.length > 1 && filled.every(line => pattern.test(line))
}

// A reply puts ">" before each line, though "> 5 kg" is an amount. A spreadsheet gives its boxes as a column of words.
function linesOf (text) {
  const lines = withoutInvisibles(storable(text)).split(LINE_BREAK)
  if (holdsForAll(lines, /^>(?! ?\d+(?:\.\d+)?(?![\d.)]))/)) return lines.map(line => line.replace(QUOTE, ''))
  if (!holdsForAll(lines, TICK_CELL) || lines[0].startsWith('- [')) return lines
  return lines.map(line => `- [${TICK_CELL.exec(line)?.includes('TRUE') ? 'x' : ' '}] ${line.replace(TICK_CELL, '')}`)
}

// Reads any list as { text, done, depth, isMarked }. Blank lines and dividers are skipped, and deeper levels become sub-entries.
export function parseList (text) {
  const lines = linesOf(text).map(line => {
    const [margin] = /^\s*/.exec(line)
    return { indent: widthOf(margin), words: line.slice(margin.length).trimEnd() }
  })
  const readMarker = createMarkerReader(lines.map(line => line.words))
  let parentIndent = Infinity
  return lines.flatMap(({ indent, words }) => {
    const line = readMarker(words)
    if (isBlank(line.text) || DIVIDER.test(words)) return []
    const depth = indent >= parentIndent + LEAST_INDENT ? 1 : 0
    if (!depth) parentIndent = indent
    return { ...line, depth }
  })
}

// A Markdown task list. Every line has a bullet and a box, so words that look like either survive parseList.
export const formatList = entries =>
  filledEntries(entries).map(({ text, done, depth }) => `${'  '.repeat(depth)}- [${done ? 'x' : ' '}] ${text.trim()}`).join('\n')
