const SURROGATE_PAIR = /[\ud800-\udbff][\udc00-\udfff]/g
const LONE_SURROGATE = /[\ud800-\udfff]/gu
// Direction marks, soft hyphens, the stand-in for a picture, and control codes other than spacing.
const INVISIBLE = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff\ufffc]|(?![\s\u0085])\p{Cc}/gu
// Joiners and fillers show only as part of other characters.
const VISIBLE = /(?!\u200c|\u200d|\ufe0e|\ufe0f)[^\s\u0085\u2800\u3164]/

// Characters are counted as code points.
export const countCharacters = text => text.length - (text.match(SURROGATE_PAIR)?.length ?? 0)

export const isLongerThan = (text, limit) => text.length > limit && countCharacters(text) > limit

export const shorten = (text, limit) => [...text.slice(0, limit * 2)].slice(0, limit).join('')

// SQLite ends text at a NUL, and UTF-8 cannot hold half of a surrogate pair.
export const storable = text => text.replace(/\0/g, '').replace(LONE_SURROGATE, '\ufffd')

export const oneLine = text => text.replace(/\s\s+|[^\S ]/g, ' ').trim()

// Copying from a page or a chat brings along marks that cannot be seen.
export const withoutInvisibles = text => text.replace(INVISIBLE, '')

export const isBlank = text => !VISIBLE.test(withoutInvisibles(text))

export const halfWidth = text => text.replace(/[！-～]+/g, wide => wide.normalize('NFKC'))

// A name, title or tag as it is stored. Apple's file names hold accents apart from their letters.
export const cleanLine = typed => isBlank(typed) ? '' : oneLine(withoutInvisibles(storable(typed)).replace(/\u0085/g, ' ')).normalize('NFC')
