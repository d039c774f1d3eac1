import deburr from 'lodash/deburr'

// Raise this whenever text would fold to other tokens, and every library rebuilds its index.
export const FOLDING_VERSION = 1

// What a character does in a word.
export const roles = {
  LETTER: 0,
  // A token by itself, since its script has no spaces between words.
  SYLLABLE: 1,
  SYMBOL: 2,
  FLAG_HALF: 3,
  // Belongs to the character before it: a vowel sign or tone that is kept, or an accent that is dropped.
  MARK: 4,
  // Makes another letter of the one before it, as the breve does in й.
  MODIFIER: 5,
  // Joins two words that are also found as one: e-mail, don't.
  JOINER: 6,
  // Holds a typed phrase together: 3.14, 10:30, name@example.org.
  LINK: 7,
  GAP: 8,
  // Ends a clause, so that no phrase runs across it.
  STOP: 9
}

const JOINER = /['‘’ʼʻ`´′\-‐‑־׳״·\u200b\u200c]/
const MODIFIER = /[\u0306\u0308\u3099\u309a]/
const DROPPED = /[\u0300-\u036f]|[\u0483-\u0489]|[\u1ab0-\u1aff]|[\u1dc0-\u1dff]|[\u20d0-\u20ff]|[\ufe00-\ufe2f]|[\u{e0100}-\u{e01ef}]|[\u{1f3fb}-\u{1f3ff}]|\u0640|\p{Cf}/u
// Hebrew, Arabic and Syriac are mostly written without their vowel marks.
const SEMITIC = /[\u0590-\u08ff]/
const HANGUL_TAIL = /[\u1160-\u11ff]/
// Thai, Lao, Tibetan, Myanmar, Hangul, Khmer, kana, Yi and Han.
const UNSPACED = /[\u0e01-\u115f]|[\u1780-\u17ff]|[\u2e80-\ua4cf]|[\u{20000}-\u{3ffff}]/u
const GEORGIAN = /[\u10a0-\u10ff]/
const KATAKANA = /[ァ-ヶ]/
const KATAKANA_OFFSET = 0x60
const ARABIC_DIGIT = /[٠-٩۰-۹]/

// Letters that one keyboard types for another.
const SAME_LETTER = { ς: 'σ', ی: 'ي', ى: 'ي', ک: 'ك', ٱ: 'ا', ة: 'ه', ہ: 'ه', ە: 'ه' }

function foldLetter (letter) {
  if (ARABIC_DIGIT.test(letter)) return String(letter.charCodeAt(0) % 16)
  return SAME_LETTER[letter] ?? deburr(letter)
}

function classify (character) {
  const as = (role, text = character) => ({ role, text })
  if (JOINER.test(character)) return as(roles.JOINER)
  if (MODIFIER.test(character)) return as(roles.MODIFIER)
  if (DROPPED.test(character)) return as(roles.MARK, '')
  if (/\p{M}/u.test(character)) return as(roles.MARK, SEMITIC.test(character) ? '' : character)
  if (HANGUL_TAIL.test(character)) return as(roles.MARK)
  if (KATAKANA.test(character)) return as(roles.SYLLABLE, String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET))
  if (/[\p{L}\p{N}]/u.test(character)) {
    return UNSPACED.test(character) && !GEORGIAN.test(character) ? as(roles.SYLLABLE) : as(roles.LETTER, foldLetter(character))
  }
  if (/[.:@/_=&+#⁄–]/.test(character)) return as(roles.LINK)
  if (/[,;!?。、]/.test(character)) return as(roles.STOP)
  if (/[\u{1f1e6}-\u{1f1ff}]/u.test(character)) return as(roles.FLAG_HALF)
  // The emoji blocks are named too, for emoji that are newer than the phone's tables.
  const isSymbol = character > '\x7f' && /[\p{S}\u{1f000}-\u{1faff}]/u.test(character)
  return as(isSymbol ? roles.SYMBOL : roles.GAP)
}

// Normalising is slow on Android, so each character is folded once.
const folded = []

// The pieces, as { role, text }, that a code point stands for: "ﬃ" is three letters, and "é" a letter and a dropped mark.
export function piecesOf (codePoint) {
  if (folded[codePoint]) return folded[codePoint]
  const character = String.fromCodePoint(codePoint)
  const parts = JOINER.test(character) ? [character] : [...character.normalize('NFKD').toLowerCase()]
  return (folded[codePoint] = parts.map(classify))
}
