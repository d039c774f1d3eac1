import escapeRegExp from 'lodash/escapeRegExp'

import { oneLine } from '../text'
import { compoundAt, followsStop, tokenise } from './tokens'

const LEAD = 30
const SNIPPET_LENGTH = 130
const LONGEST_SNIPPET = 4000
const LONGEST_WORD = 40
const ELLIPSIS = { text: '…', isMatch: false }

// The last token of the phrase's match that starts at tokens[index], or -1.
function matchPhrase (tokens, index, phrase) {
  const last = phrase.length - 1
  if (!last) {
    if (tokens[index].text.startsWith(phrase[0])) return index
    const compound = compoundAt(tokens, index)
    return compound?.text.startsWith(phrase[0]) ? compound.last : -1
  }
  if (index + last >= tokens.length) return -1
  for (let step = 0; step < last; step++) {
    if (tokens[index + step].text !== phrase[step] || followsStop(tokens[index + step + 1])) return -1
  }
  return tokens[index + last].text.startsWith(phrase[last]) ? index + last : -1
}

const isSpace = (text, at) => text.charCodeAt(at) <= 32
const isInsidePair = (text, at) => (text.charCodeAt(at) & 0xfc00) === 0xdc00

// The nearest place from `at`, in the direction `step`, that is between words, or else between characters.
function edge (text, at, step, reach) {
  for (let place = at; (place - at) * step <= reach; place += step) {
    if (place <= 0) return 0
    if (place >= text.length) return text.length
    if (isSpace(text, place)) return place
  }
  return isInsidePair(text, at) ? at + step : at
}

// Gives match(text, most): the first matched stretches, in order and apart, as [start, end].
// Folding a whole note would be slow. In plain ASCII a match must show a phrase's own letters, so a pattern
// skips to the next word that has them, or that has anything else, and only that word is folded.
function createMatcher (phrases) {
  const letters = phrases.map(([first]) => first.slice(0, LONGEST_WORD).split('').map(escapeRegExp).join("[',`-]*")).join('|')
  const candidate = new RegExp(`(?:\\b|_)(?:${letters})|[^\\0-\\x7f]`, 'gi')
  const overlap = Math.max(...phrases.map(phrase => phrase.length > 1 ? 4 * phrase.join(' ').length + LONGEST_WORD : 0))

  return (text, most = Infinity) => {
    const ranges = []
    candidate.lastIndex = 0
    for (let found; ranges.length < most && (found = candidate.exec(text));) {
      const wordEnd = edge(text, found.index + 1, 1, Infinity)
      const tokens = tokenise(text, edge(text, found.index, -1, Infinity), edge(text, wordEnd + overlap, 1, LONGEST_WORD))
      for (let index = 0; index < tokens.length && tokens[index].start < wordEnd; index++) {
        let last = -1
        for (let phrase = 0; phrase < phrases.length; phrase++) last = Math.max(last, matchPhrase(tokens, index, phrases[phrase]))
        if (last < 0) continue
        const previous = ranges[ranges.length - 1]
        if (previous?.[1] >= tokens[index].start) previous[1] = Math.max(previous[1], tokens[last].end)
        else ranges.push([tokens[index].start, tokens[last].end])
      }
      candidate.lastIndex = wordEnd
    }
    return ranges
  }
}

export function createHighlighter (terms) {
  const phrases = terms.flat()
  const matchAny = createMatcher(phrases)
  const matchers = terms.length > 1 ? terms.map(createMatcher) : [matchAny]

  // The text as [{ text, isMatch }].
  function mark (text) {
    const parts = []
    let done = 0
    for (const range of matchAny(text)) {
      if (range[0] > done) parts.push({ text: text.slice(done, range[0]), isMatch: false })
      parts.push({ text: text.slice(range[0], done = range[1]), isMatch: true })
    }
    if (done < text.length) parts.push({ text: text.slice(done), isMatch: false })
    return parts
  }

  // One marked line around a match.
  function snippetAt (text, range = [0, 0]) {
    const from = range[0] < 1.5 * LEAD ? 0 : Math.min(range[0], edge(text, range[0] - LEAD, 1, LEAD))
    const to = edge(text, Math.max(from + SNIPPET_LENGTH, Math.min(range[1], from + LONGEST_SNIPPET)), 1, LONGEST_WORD)
    const parts = mark(oneLine(text.slice(from, to)))
    if (from > 0) parts.unshift(ELLIPSIS)
    if (to < text.length) parts.push(ELLIPSIS)
    return parts
  }

  // The passage that best shows why an item was found, and the match in it. Passages are { text }.
  function locate (passages) {
    const hasAll = matchers.length > 1 && passages.length > 2 && passages.find(({ text }) => matchers.every(match => match(text, 1).length))
    for (const match of matchers) {
      for (const passage of hasAll ? [hasAll] : passages) {
        const range = match(passage.text, 1)[0]
        if (range) return { passage, range }
      }
    }
    return null
  }

  return { mark, snippetAt, locate }
}
