import escapeRegExp from 'lodash/escapeRegExp'

import { compoundAt, tokenise } from './tokens'

const LEAD = 30
const SNIPPET_LENGTH = 130
const LONGEST_WORD = 40

// The last token of the phrase's match that starts at tokens[index], or -1.
function matchPhrase (tokens, index, phrase) {
  const last = phrase.length - 1
  if (!last) {
    if (tokens[index].text.startsWith(phrase[0])) return index
    const compound = compoundAt(tokens, index)
    return compound?.text.startsWith(phrase[0]) ? compound.last : -1
  }
  for (let step = 0; step < last; step++) if (tokens[index + step]?.text !== phrase[step]) return -1
  return tokens[index + last]?.text.startsWith(phrase[last]) ? index + last : -1
}

// The matched stretches, in order and apart, as [start, end].
function findRanges (tokens, phrases) {
  const ranges = []
  for (let index = 0; index < tokens.length; index++) {
    let last = -1
    for (const phrase of phrases) last = Math.max(last, matchPhrase(tokens, index, phrase))
    if (last < 0) continue
    const previous = ranges[ranges.length - 1]
    if (previous?.[1] >= tokens[index].start) previous[1] = Math.max(previous[1], tokens[last].end)
    else ranges.push([tokens[index].start, tokens[last].end])
  }
  return ranges
}

const isSpace = (text, at) => text.charCodeAt(at) <= 32
const isInsidePair = (text, at) => (text.charCodeAt(at) & 0xfc00) === 0xdc00

// The nearest place from `at`, in the direction `step`, that is between words, or else between characters.
function edge (text, at, step, reach = LONGEST_WORD) {
  for (let place = at; Math.abs(place - at) <= reach; place += step) {
    if (place <= 0) return 0
    if (place >= text.length) return text.length
    if (isSpace(text, place)) return place
  }
  return isInsidePair(text, at) ? at + step : at
}

// Folding a whole note would be slow. In plain ASCII a match must show the term's own letters, so a
// pattern skips to the next place that has them, or that has anything else.
function createFinder (term) {
  const letters = [...term[0][0].slice(0, LONGEST_WORD)].map(escapeRegExp).join("['`-]*")
  const candidate = new RegExp(`\\b${letters}|_${letters}|[^\\0-\\x7f]`, 'gi')
  const overlap = 4 * term[0].join(' ').length + LONGEST_WORD

  return text => {
    candidate.lastIndex = 0
    for (let found; (found = candidate.exec(text));) {
      const from = edge(text, found.index, -1, Infinity)
      // Text with no spaces is taken in one piece, so that no token is cut.
      const scannedTo = edge(text, found.index + 1, 1, Infinity)
      const to = term[0].length > 1 ? edge(text, scannedTo + overlap, 1) : scannedTo
      const [range] = findRanges(tokenise(text, from, to), term)
      if (range) return range[0]
      candidate.lastIndex = scannedTo
    }
    return -1
  }
}

export function createHighlighter (terms) {
  const phrases = terms.flat()
  const finders = terms.map(createFinder)

  // text[from, to) as [{ text, isMatch }], on one line.
  function mark (text, from = 0, to = text.length) {
    const parts = []
    let done = from
    const take = (end, isMatch) => {
      if (end > done) parts.push({ text: text.slice(done, end).replace(/\s\s+|[^\S ]/g, ' '), isMatch })
      done = end
    }
    for (const [start, end] of findRanges(tokenise(text, from, to), phrases)) {
      take(start, false)
      take(end, true)
    }
    take(to, false)
    return parts
  }

  function snippetAt (text, at) {
    let from = Math.min(at, edge(text, at - LEAD, 1, LEAD))
    while (from < at && isSpace(text, from)) from++
    const longestMatch = Math.max(...phrases.map(phrase => phrase.join(' ').length))
    const to = edge(text, from + Math.max(SNIPPET_LENGTH, LEAD + 2 * longestMatch), 1)
    const ellipsis = isCut => isCut ? [{ text: '…', isMatch: false }] : []
    return [...ellipsis(from > 0), ...mark(text, from, to), ...ellipsis(to < text.length)]
  }

  // The passage that best shows why an item was found, and the place in it. Passages are { text }.
  function locate (passages) {
    const hasAll = finders.length > 1 && passages.length > 2 && passages.find(({ text }) => finders.every(find => find(text) >= 0))
    for (const find of finders) {
      for (const passage of hasAll ? [hasAll] : passages) {
        const at = find(passage.text)
        if (at >= 0) return { passage, at }
      }
    }
    return null
  }

  return { mark, snippetAt, locate }
}
