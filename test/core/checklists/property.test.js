/* eslint-env jest */
import fc from 'fast-check'

import { getRows, getSession } from '@core/checklists'
import { draftActions } from '@core/drafts'

import { expectedAfter, knows, toTree } from './reference'
import { openList } from './support'

const RUNS = 70
const OPERATIONS_PER_RUN = 150
const NAMES = [
  'type', 'type', 'enter', 'split', 'paste', 'paste', 'join', 'toggle', 'toggle', 'remove', 'moveUp', 'moveDown', 'drop', 'drop',
  'indent', 'indent', 'outdent', 'add', 'untickAll', 'removeTicked', 'undo', 'redo', 'switchView'
]
const VIEW_BOUND = ['moveUp', 'moveDown', 'indent']

const operation = fc.record({ name: fc.constantFrom(...NAMES), row: fc.nat(999), other: fc.nat(999), isSaved: fc.nat(5).map(roll => roll === 0) })

const wordsOf = entries => entries.map(entry => entry.text).join('')
const sorted = values => [...values].sort()

// Every character written is new, so that a lost or doubled one shows.
function describeEdit ({ name, other }, entries, index, fresh) {
  const text = entries[index]?.text ?? ''
  const caret = other % (text.length + 1)
  const insert = inserted => ({ name: 'write', text: text.slice(0, caret) + inserted + text.slice(caret), added: inserted.replace(/[^一-龥]/g, '') })
  if (name === 'type') return insert(fresh())
  if (name === 'split') return insert('\n')
  if (name === 'paste') return insert(other % 2 ? `- ${fresh()}\n  - [x] ${fresh()}\n` : `${fresh()}\n\t${fresh()}\n${fresh()}`)
  if (name === 'enter') return { name: 'write', text: `${text}\n` }
  return { name, aboveId: entries[other % (entries.length + 1)]?.id }
}

async function applyAndCheck (list, step, fresh) {
  const before = list.entries()
  const index = step.row % before.length
  const isInPlace = !list.isSunkView
  const { name, added = '', ...details } = describeEdit(step, before, index, fresh)
  await list.edit(name, index, details)
  const after = list.entries()

  if (knows(step.name) && (isInPlace || !VIEW_BOUND.includes(name))) expect(toTree(after)).toEqual(expectedAfter(before, step.name, index, details))
  if (!name.startsWith('remove')) expect(sorted(wordsOf(after)).join('')).toBe(sorted(wordsOf(before) + added).join(''))
  if (step.name === 'split' || (name === 'join' && isInPlace)) expect(wordsOf(after)).toBe(wordsOf(before))
  if (name === 'drop') {
    const othersIn = entries => entries.filter(entry => !entry.depth && entry.id !== before[index].id).map(entry => entry.id)
    const childrenIn = entries => toTree(entries.slice(entries.findIndex(entry => entry.id === before[index].id)).map((entry, at) => at ? entry : { ...entry, depth: 0 }))[0].children
    expect(othersIn(after)).toEqual(othersIn(before))
    if (before[index + 1]?.depth > before[index].depth) expect(childrenIn(after)).toEqual(childrenIn(before))
  }
}

test(`${RUNS * OPERATIONS_PER_RUN} random operations lose nothing, undo completely and are stored as shown`, async () => {
  const list = await openList(['甲', '  x 乙', '  丙', 'x 丁'])
  const { app, id } = list
  const start = list.entries()
  const steps = from => app.select(getSession, id)[from].size
  const undoAll = async () => { while (steps('past')) await list.undo() }

  await fc.assert(fc.asyncProperty(fc.array(operation, { minLength: OPERATIONS_PER_RUN, maxLength: OPERATIONS_PER_RUN }), async operations => {
    let written = 0
    const fresh = () => String.fromCharCode(0x5000 + written++)
    for (const step of operations) {
      if (step.name === 'switchView') {
        list.isSunkView = !list.isSunkView
        app.dispatch(draftActions.changed({ id, patch: { tickedToBottom: list.isSunkView } }))
      } else if (step.name === 'undo' || step.name === 'redo') await list[step.name]()
      else await applyAndCheck(list, list.entries().length ? step : { ...step, name: 'add' }, fresh)

      const entries = list.entries()
      const ids = entries.map(entry => entry.id)
      expect(entries[0]?.depth ?? 0).toBe(0)
      expect(new Set(ids).size).toBe(ids.length)
      expect(sorted(app.select(getRows, id).filter(row => row !== 'ticked-heading'))).toEqual(sorted(ids))
      if (list.cursor()) expect(ids).toContain(list.cursor().entryId)
      if (step.isSaved) expect((await list.stored()).checklist).toEqual(entries)
    }
    const end = list.entries()
    const taken = steps('past')
    await undoAll()
    expect(list.entries()).toEqual(start)
    for (let count = 0; count < taken; count++) await list.redo()
    expect((await list.stored()).checklist).toEqual(end)
    await undoAll()
  }), { seed: 3, numRuns: RUNS, endOnFailure: true })
}, 180000)
