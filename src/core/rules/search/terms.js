import sortBy from 'lodash/sortBy'
import uniqBy from 'lodash/uniqBy'

import { roles } from './characters'
import { continuesPhrase, tokenise } from './tokens'

// A term is a list of phrases, any of which may match. A phrase is a list of tokens, and its last is a prefix.
function toTerm (tokens) {
  const phrase = tokens.map(token => token.text)
  const isCompound = tokens.length > 1 && tokens.slice(1).every(token => token.gap === roles.JOINER)
  return isCompound ? [phrase, [phrase.join('')]] : [phrase]
}

// Every term must match. The longest comes first, as the likeliest to be what the owner is after.
export function parseQuery (query) {
  const groups = []
  for (const token of tokenise(query)) {
    if (groups.length && continuesPhrase(groups.at(-1).at(-1), token)) groups.at(-1).push(token)
    else groups.push([token])
  }
  return sortBy(uniqBy(groups.map(toTerm), String), ([phrase]) => -phrase.join('').length)
}

// Tokens hold no quotation mark, so quoting makes all typed text literal.
export const toMatchExpression = terms =>
  terms.map(term => `(${term.map(phrase => `"${phrase.join(' ')}"*`).join(' OR ')})`).join(' AND ')
