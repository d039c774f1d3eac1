import { lengthProblem, limits } from './limits'
import { oneLine, storable, withoutInvisibles } from './text'

// Commas of every keyboard, line breaks, and the gap in "#exam #week1".
const SEPARATOR = /[,，、،\r\n\t]|\s(?=[#＃]\S)/

export const hasTagSeparator = typed => SEPARATOR.test(typed)

export const cleanTag = typed =>
  oneLine(withoutInvisibles(storable(typed)).replace(/^[\s#＃]+/, '')).toLowerCase().normalize('NFC')

function tagProblem (name, tags) {
  if (tags.length >= limits.tagsPerItem) return `An item can have ${limits.tagsPerItem} tags. Remove one to add another.`
  return lengthProblem('A tag', name, limits.tag)
}

// Adds each typed tag that fits. `rest` is the text of those that did not, and `problem` says why.
export function withTypedTags (current, typed) {
  const tags = [...current]
  const refused = []
  let problem = null
  for (const part of typed.split(SEPARATOR)) {
    const name = cleanTag(part)
    if (!name || tags.includes(name)) continue
    const reason = tagProblem(name, tags)
    if (reason) refused.push(part.trim())
    else tags.push(name)
    problem ??= reason
  }
  return { tags: tags.sort(), rest: refused.join(', '), problem }
}
