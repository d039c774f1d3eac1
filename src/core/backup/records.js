// Turns what a backup holds into what the library stores, or throws a refusal that names the field.
import mapValues from 'lodash/mapValues'
import pickBy from 'lodash/pickBy'
import uniq from 'lodash/uniq'

import { blankItem, findProblems, kinds, normalise, shownTitle } from '@core/kinds'
import { folderNameProblem, folderSorts } from '@core/rules/folders'
import { limits } from '@core/rules/limits'
import { isBlank, isLongerThan, storable } from '@core/rules/text'
import { respellTag } from '@core/rules/tags'
import { refusal } from '@core/utils'

import { hasFile, SECTIONS } from './layout'

const LAST_TIME = Date.UTC(9999, 0)

// A rule is (value, fieldName) => the value to keep.
const rule = (isValid, clean = value => value) => (value, name) => {
  if (!isValid(value)) throw refusal(`“${name}” is missing or not valid.`)
  return clean(value, name)
}

const isText = value => typeof value === 'string'
const isCount = value => Number.isSafeInteger(value) && value >= 0

const text = rule(isText, storable)
const flag = rule(value => typeof value === 'boolean')
const count = rule(isCount)
const time = rule(value => isCount(value) && value <= LAST_TIME)
// Ids serve as keys of plain objects, so "constructor" is not one.
const id = rule(value => isText(value) && /^[\w.:-]{1,100}$/.test(value) && !(value in {}))
// What another version let the owner type is no reason to refuse a library.
const tagName = rule(value => isText(value) && /^[^,]+$/.test(respellTag(value)) && !isLongerThan(respellTag(value), limits.tag), respellTag)
const folderName = rule(isText, value => value.trim() && isBlank(value) ? 'Untitled' : storable(value))
const oneOf = values => rule(value => values.includes(value))
const optional = check => (value, name) => (value ?? null) === null ? null : check(value, name)
const listOf = (check, most = Infinity) =>
  rule(value => Array.isArray(value) && value.length <= most, (values, name) => values.map(value => check(value, name)))
const record = fields =>
  rule(value => typeof value === 'object' && value !== null, value => mapValues(fields, (check, name) => check(value[name], name)))

function refuseIf (problem) {
  if (problem) throw refusal(problem)
}

const folderFields = record({
  id,
  name: folderName,
  color: rule(value => isText(value) && /^#[\da-f]{6}$/i.test(value)),
  sortOrder: count,
  createdAt: time,
  updatedAt: time
})

function folder (value, name) {
  const fields = folderFields(value, name)
  refuseIf(folderNameProblem(fields.name))
  return fields
}

const ITEM_FIELDS = {
  id,
  folderId: id,
  type: oneOf(Object.keys(kinds)),
  title: text,
  hasDefaultTitle: flag,
  body: text,
  url: optional(text),
  file: optional(text),
  fileSize: optional(count),
  durationMs: optional(count),
  pageCount: optional(count),
  tags: listOf(tagName, limits.tagsPerItem),
  checklist: listOf(record({ id, text, done: flag, depth: oneOf([0, 1]) })),
  tickedToBottom: flag,
  pinnedAt: optional(time),
  createdAt: time,
  updatedAt: time
}
const itemFields = record(ITEM_FIELDS)

// `file` stays on the item, as its name in the backup.
function item (value, name) {
  const { hasDefaultTitle, title, tags, ...fields } = itemFields(value, name)
  const whole = { ...blankItem, ...fields, title: hasDefaultTitle ? '' : title, tags: uniq(tags).sort(), pinned: fields.pinnedAt !== null }
  const isMisplaced = (whole.file !== null && !hasFile(whole.type)) ||
    (whole.url !== null && whole.type !== 'link') || (whole.checklist.length > 0 && whole.type !== 'checklist')
  refuseIf(isMisplaced && 'An item has content that its type cannot hold.')
  refuseIf(Object.values(findProblems(whole, whole))[0])
  return normalise(whole, whole)
}

export function itemRecord (stored) {
  const fields = { ...stored, title: shownTitle(stored), hasDefaultTitle: !stored.title }
  return mapValues(ITEM_FIELDS, (_, name) => fields[name] ?? null)
}

// The other preferences belong to one device. An unknown value is left out, and is no reason to refuse a library.
const PREFERENCES = new Map([['sort', folderSorts.map(sort => sort.key)], ['audioRoute', ['speaker', 'earpiece']]])
export const portablePreferences = values => pickBy(values, (value, key) => PREFERENCES.get(key)?.includes(value))

export const records = {
  manifest: record({
    createdAt: time,
    parts: record(Object.fromEntries(SECTIONS.map(section => [section, count]))),
    preferences: portablePreferences,
    recentSearches: listOf(record({ query: text, at: time }), limits.recentSearches)
  }),
  folders: record({ folders: listOf(folder) }),
  items: record({ items: listOf(item), tags: listOf(record({ id, name: tagName, createdAt: time })) }),
  activity: record({
    events: listOf(record({ id, itemId: optional(id), folderId: id, kind: oneOf(['created', 'edited', 'deleted']), at: time }))
  })
}
