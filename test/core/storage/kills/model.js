// A library as plain data, { folders: { name: color }, items: { title: item } }, and the steps that change it.
const { swatches } = require('../../../../src/core/rules/folders')
const { digest } = require('../inspect')

const EMPTY = { folders: {}, items: {} }
const TYPES = ['note', 'photo', 'voice', 'pdf', 'link', 'checklist']
const FILE_TYPES = { photo: 'jpg', voice: 'm4a', pdf: 'pdf' }
const MOST_FOLDERS = 4
const MOST_ITEMS = 30

const below = count => Math.floor(Math.random() * count)
const oneOf = values => values[below(values.length)]
const word = () => `w${below(2 ** 48).toString(36)}`

// Steps carry a recipe for each long text, so that they stay short.
const recipe = mostWords => ({ stem: word(), count: 1 + below(mostWords) })
const textOf = ({ stem, count }) => Array.from({ length: count }, (_, index) => stem + index % 97).join(' ')

const someTags = () => ['exam', 'home', word()].filter(() => below(2)).sort()
const someEntries = () => Array.from({ length: 1 + below(20) }, () => ({ id: word(), text: word(), done: !below(2), depth: 0 }))

const contentFor = type => ({ body: recipe(below(4) ? 100 : 5000), tags: someTags(), checklist: type === 'checklist' ? someEntries() : [] })

function newItem (folder) {
  const type = oneOf(TYPES)
  return { kind: 'add', title: word(), folder, type, ...contentFor(type), file: FILE_TYPES[type] ? recipe(20000) : null }
}

function chooseStep ({ folders, items }, lastDeleted) {
  const [names, titles] = [Object.keys(folders), Object.keys(items)]
  const [folder, title, { color }] = [oneOf(names), oneOf(titles), oneOf(swatches)]
  if (lastDeleted && below(2)) return { kind: 'undo', ...lastDeleted }
  const choices = [
    [names.length < MOST_FOLDERS ? 10 : 0, () => ({ kind: 'saveFolder', folder: word(), color })],
    [folder ? 3 : 0, () => ({ kind: 'saveFolder', folder, color })],
    [folder ? 2 : 0, () => ({ kind: 'deleteFolder', folder })],
    [folder && titles.length < MOST_ITEMS ? 40 : 0, () => newItem(folder)],
    [title ? 20 : 0, () => ({ kind: 'edit', title, ...contentFor(items[title].type) })],
    [title ? 5 : 0, () => ({ kind: 'pin', title, pinned: !items[title].pinned })],
    [title ? 5 : 0, () => ({ kind: 'move', title, folder })],
    [title ? 15 : 0, () => ({ kind: 'delete', title })],
    [5, () => ({ kind: 'cleanUp' })],
    [1, () => ({ kind: 'erase' })]
  ]
  return oneOf(choices.flatMap(([weight, make]) => Array(weight).fill(make)))()
}

const asContent = ({ body, tags, checklist }) => ({ body: digest(textOf(body)), tags, checklist })

const EFFECTS = {
  saveFolder ({ folders }, { folder, color }) { folders[folder] = color },
  deleteFolder ({ folders, items }, { folder }) {
    delete folders[folder]
    for (const title of Object.keys(items)) if (items[title].folder === folder) delete items[title]
  },
  add ({ items }, { title, folder, type, file, ...content }) {
    items[title] = { folder, type, pinned: false, file: file && digest(textOf(file)), ...asContent(content) }
  },
  edit ({ items }, { title, ...content }) { Object.assign(items[title], asContent(content)) },
  pin ({ items }, { title, pinned }) { items[title].pinned = pinned },
  move ({ items }, { title, folder }) { items[title].folder = folder },
  delete ({ items }, { title }) { delete items[title] },
  undo ({ items }, { title, item }) { items[title] = item },
  cleanUp () {},
  erase (model) { Object.assign(model, structuredClone(EMPTY)) }
}

function afterStep (model, step) {
  const next = structuredClone(model)
  EFFECTS[step.kind](next, step)
  return next
}

module.exports = { afterStep, below, chooseStep, EMPTY, FILE_TYPES, textOf }
