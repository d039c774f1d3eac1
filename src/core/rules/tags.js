import { lengthProblem, limits } from './limits'
import { cleanLine, halfWidth, storable } from './text'

// Commas and semicolons of every keyboard, and line breaks. "tl;dr" is one tag.
const SEPARATOR = /[,，、،；؛\t\n\v\f\r\u0085\u2028\u2029]|;\s/
// "#️⃣" is a picture.
const MARKER = /^(?:\s|#(?!\ufe0f)|[-*•]\s)+/
const QUOTED = /^["“„«]([^"“”«»]*)["”“»]$/

export const hasTagSeparator = typed => SEPARATOR.test(typed)

// Keyboards differ in their apostrophes and in the width of their letters, and "İ" keeps its dot in lower case.
export function cleanTag (typed) {
  const name = halfWidth(cleanLine(typed)).toLowerCase().replace(/[‘’]/g, "'").replace(/i\u0307+/g, 'i').replace(MARKER, '')
  return QUOTED.test(name) ? cleanTag(name.slice(1, -1)) : cleanLine(name)
}

// A stored name as it would be typed now. One that cleaning would empty is kept.
export const respellTag = name => cleanTag(name) || storable(name).trim()

// Only once the typing is over, as "#exam #w" may go on. "week #1" and "c#" are one tag each.
const splitHashtags = part => part.split(/^\s*[#＃]/.test(part) ? /(?=[#＃][^\s#＃])/ : /\s(?=[#＃]\p{L})/u)

function tagProblem (name, tags) {
  if (tags.length >= limits.tagsPerItem) return `An item can have ${limits.tagsPerItem} tags. Remove one to add another.`
  return lengthProblem('A tag', name, limits.tag)
}

// Adds each typed tag that fits. `rest` is the text of those that did not, and `problem` says why.
export function withTypedTags (current, typed) {
  const tags = [...current]
  const refused = []
  let problem = null
  for (const part of typed.split(SEPARATOR).flatMap(splitHashtags)) {
    const name = cleanTag(part)
    if (!name || tags.includes(name)) continue
    const reason = tagProblem(name, tags)
    if (reason) refused.push(part.trim())
    else tags.push(name)
    problem ??= reason
  }
  return { tags: tags.sort(), rest: refused.join(', '), problem }
}
