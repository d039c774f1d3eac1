import { piecesOf, roles } from './characters'

const { LETTER, SYLLABLE, SYMBOL, FLAG_HALF, MARK, MODIFIER, JOINER, LINK, GAP, STOP } = roles

// й, ў, ї and voiced kana are letters of their own. On any other letter these marks are accents.
const MODIFIED = /[иу]\u0306|і\u0308|[\u3099\u309a]/
// Keeps C++ and C# apart from C.
const LANGUAGE_SUFFIX = /\+\+|#/y
const THOUSANDS = /\d,\d{3}(?!\d)/y
// Stands for a stop in scripts without spaces. No query can hold it as a token.
const BARRIER = '#'

function matchAt (pattern, text, at) {
  pattern.lastIndex = at
  return pattern.exec(text)?.[0] ?? ''
}

function modify (token, mark) {
  const last = token.text.slice(-1)
  // The mark goes first, so that the plain letter is no prefix of the modified one.
  if (MODIFIED.test(last + mark)) token.text = token.text.slice(0, -1) + mark + last
}

// Splits text[from, to) into folded tokens: { text, start, end, role, gap }. `start` and `end` are places in the
// original text, and `gap` is the role of what parts the token from the one before, or null when nothing does.
export function tokenise (text, from = 0, to = text.length) {
  const tokens = []
  let open = null
  let gap = GAP
  for (let start = from, end; start < to; start = end) {
    const codePoint = text.codePointAt(start)
    end = start + (codePoint > 0xffff ? 2 : 1)
    const pieces = piecesOf(codePoint)
    for (let index = 0; index < pieces.length; index++) {
      const { role, text: piece } = pieces[index]
      if (role >= JOINER) {
        if (role === LINK && open?.role === LETTER && open.text.slice(-1) > '9') {
          const suffix = matchAt(LANGUAGE_SUFFIX, text, start)
          open.text += suffix
          if (suffix) open.end = end = start + suffix.length
        }
        gap = Math.max(gap, role === STOP && open && matchAt(THOUSANDS, text, start - 1) ? JOINER : role)
        open = null
      } else if (role === MARK || role === MODIFIER) {
        if (!open) continue
        if (role === MARK) open.text += piece
        else modify(open, piece)
        open.end = end
      } else if (open?.role === role && (role === LETTER || role === FLAG_HALF)) {
        open.text += piece
        open.end = end
        if (role === FLAG_HALF) open.role = SYMBOL
      } else {
        tokens.push(open = { text: piece, start, end, role, gap })
        gap = null
      }
    }
  }
  return tokens
}

// The whole of the joined word that starts at tokens[index], as { text, last }, or null when none does.
export function compoundAt (tokens, index) {
  if (tokens[index].gap === JOINER || tokens[index + 1]?.gap !== JOINER) return null
  let text = tokens[index].text
  let last = index
  while (tokens[last + 1]?.gap === JOINER) text += tokens[++last].text
  return { text, last }
}

export const followsStop = token => token.gap === STOP && token.role === SYLLABLE

// What the index holds for a text. Joined forms come last, so that they break no phrase.
export function indexedText (tokens) {
  const words = tokens.map(token => followsStop(token) ? `${BARRIER} ${token.text}` : token.text)
  tokens.forEach((_, index) => {
    const compound = compoundAt(tokens, index)
    if (compound) words.push(compound.text)
  })
  return words.join(' ')
}

export const continuesPhrase = (previous, token) => token.gap === null
  ? token.role === previous.role && (token.role === SYLLABLE || token.role === SYMBOL)
  : token.gap < GAP
