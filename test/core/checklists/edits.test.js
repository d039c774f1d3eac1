/* eslint-env jest */
import { checklistActions, getRows, placeCursor } from '@core/checklists'
import { readItem } from '@core/db/item-reads'
import { draftActions, getDraftItem, getDraftProblems } from '@core/drafts'
import { kinds } from '@core/kinds'
import { getNotice, noticeActions } from '@core/notices'

import { openList, toEntry, toLine } from './support'

const many = (count, text = 'entry') => Array.from({ length: count }, () => text)

test.each([
  ['Enter after a parent starts its first sub-entry', ['a', '  b'], ['write', 0, { text: 'a\n' }], ['a', '  ', '  b']],
  ['Enter before a ticked entry leaves its tick', ['x a'], ['write', 0, { text: '\na' }], ['', 'x a']],
  ['Enter in a blank last sub-entry leaves the family', ['a', '  '], ['write', 1, { text: '\n' }], ['a', '']],
  ['Enter that also corrects a word', ['teh'], ['write', 0, { text: 'the\n' }], ['the', '']],
  ['plain lines run on from the caret', ['red pen'], ['write', 0, { text: 'red ink\nblue pen' }], ['red ink', 'blue pen']],
  ['a bulleted paste stands alone', ['redpen'], ['write', 0, { text: 'red- a\n- bpen' }], ['red', 'a', 'b', 'pen']],
  ['a paste among sub-entries stays there', ['a', '  ', '  d'], ['write', 1, { text: 'b\nc' }], ['a', '  b', '  c', '  d']],
  ['a join keeps the tick above a blank entry', ['x a', ''], ['join', 1], ['x a']],
  ['an open entry reopens its new parent', ['x a', 'b'], ['indent', 1], ['a', '  b']],
  ['a sub-entry crosses into the family above', ['a', 'b', '  c'], ['moveUp', 2], ['a', '  c', 'b']],
  ['a lone entry dropped in a family joins it', ['a', '  b', 'c'], ['drop', 2, { aboveId: 'start-0' }], ['a', '  c', '  b']],
  ['a parent dropped in a family passes it', ['a', '  b', 'c', '  d'], ['drop', 2, { aboveId: 'start-0' }], ['c', '  d', 'a', '  b']],
  ['a sub-entry dropped at the top moves up a level', ['a', '  b'], ['drop', 1], ['b', 'a']]
])('%s', async (_, before, edit, after) => {
  const list = await openList(before)
  await list.edit(...edit)
  expect(list.lines()).toEqual(after)
})

test('with ticked entries at the bottom, moves and joins go by what is shown', async () => {
  const list = await openList(['a', 'x b', 'c', '  x d', 'e'], { tickedToBottom: true })
  expect(list.app.select(getRows, list.id)).toEqual(['start-0', 'start-2', 'start-4', 'ticked-heading', 'start-1', 'start-3'])
  await list.edit('moveUp', 2)
  expect(list.lines()).toEqual(['c', '  x d', 'a', 'x b', 'e'])
  await list.edit('join', 4)
  expect(list.lines()).toEqual(['c', '  x d', 'ae', 'x b'])
})

test('a run of typing is one step, and Undo puts the caret where the change was', async () => {
  const list = await openList(['lab', 'coat'])
  list.app.dispatch(placeCursor(list.id, { entryId: 'start-0', caret: 0 }))
  for (const text of ['mlab', 'mylab', 'my lab']) await list.edit('write', 0, { text })
  await list.edit('toggle', 1)
  await list.edit('write', 0, { text: 'my labs' })
  await list.undo()
  expect(list.lines()).toEqual(['my lab', 'x coat'])
  await list.undo()
  await list.undo()
  expect([list.lines(), list.cursor()]).toEqual([['lab', 'coat'], { entryId: 'start-0', caret: 0 }])
})

describe('limits', () => {
  test.each([
    ['a paste of too many lines', many(4999), ['write', 0, { text: 'a\nb\nc' }], /5,000 entries. This has 5,001/],
    ['Enter in a full list', many(5000), ['write', 0, { text: 'entry\n' }], /5,000 entries/],
    ['a long paste', ['a'], ['write', 0, { text: '🥛'.repeat(2001) }], /2,000 characters. This has 2,001/],
    ['a long join', many(2, 'a'.repeat(1001)), ['join', 1], /2,000 characters/]
  ])('%s is refused and changes nothing', async (_, lines, edit, reason) => {
    const list = await openList(lines)
    await expect(list.edit(...edit)).rejects.toThrow(reason)
    expect(list.lines()).toEqual(lines)
  })

  test('a key past the limit stays on screen, and the entry can be split', async () => {
    const full = 'a'.repeat(2000)
    const list = await openList([full])
    await list.edit('write', 0, { text: `${full}b` })
    expect(list.app.select(getDraftProblems, list.id).checklist).toMatch('This has 2,001')
    await list.edit('write', 0, { text: `${full}\nb` })
    expect((await list.stored()).checklist.map(toLine)).toEqual([full, 'b'])
  })

  test('a list too long for a note is not converted', async () => {
    const list = await openList(many(60, 'a'.repeat(2000)))
    await expect(list.app.run(checklistActions.convert(list.id))).rejects.toThrow('Not converted. A note can have 100,000 characters')
    expect((await list.stored()).type).toBe('checklist')
  })
})

test('a tick writes its own entries and nothing of the search index', async () => {
  const statements = []
  const list = await openList(['a', 'b', '  c', ...many(100)])
  const { write } = list.app.db
  const watch = tx => ({ ...tx, run: (sql, params) => statements.push({ sql, params }) && tx.run(sql, params) })
  jest.spyOn(list.app.db, 'write').mockImplementation((change, ...args) => write(tx => change(watch(tx), ...args)))
  await list.edit('toggle', 1)
  await list.stored()
  const tableOf = ({ sql }) => /(?:UPDATE|INTO|FROM) (\w+)/.exec(sql)[1]
  expect(statements.map(tableOf)).toEqual(['item', 'checklistEntry', 'folder'])
  expect(statements[1].params.filter(value => /^start-/.test(value))).toEqual(['start-1', 'start-2'])
})

test('a duplicate has the same entries under new ids', async () => {
  const list = await openList(['a', '  x b'], { tags: ['lab'], title: 'T'.repeat(120) })
  const copy = await list.app.db.read(readItem, await list.app.run(checklistActions.duplicate(list.id)))
  expect([copy.title, copy.tags, copy.checklist.map(toLine)]).toEqual([`${'T'.repeat(113)} (copy)`, ['lab'], ['a', '  x b']])
  expect((await list.stored()).checklist).toEqual(['a', '  x b'].map(toEntry))
})

test('a note converts with its title, tags and pin, and Undo restores its exact text after Back', async () => {
  const body = '1. tea\n\n  [x] green'
  const { app, id, stored } = await openList([], { type: 'note', body, tags: ['lab'], pinned: true })
  const conversion = app.run(checklistActions.convert(id))
  const converted = await stored()
  expect(converted).toMatchObject({ type: 'checklist', title: 'Kit', tags: ['lab'], pinned: true, body: '' })
  expect(converted.checklist.map(toLine)).toEqual(['tea', '  x green'])

  await app.run(draftActions.close(id))
  app.dispatch(noticeActions.closed({ wasPressed: true }))
  await conversion
  expect(await app.db.read(readItem, id)).toMatchObject({ type: 'note', body, checklist: [] })
})

test('undoing a conversion never discards what was typed since', async () => {
  const { app, id } = await openList(['tea'])
  const conversion = app.run(checklistActions.convert(id))
  app.dispatch(draftActions.changed({ id, patch: { body: 'tea and jam' } }))
  app.dispatch(noticeActions.closed({ wasPressed: true }))
  await conversion
  expect([app.select(getDraftItem, id).body, app.select(getNotice).message]).toEqual(['tea and jam', 'Not undone, since it has been edited'])
})

test('the export keeps nesting and ticks, and leaves blank entries out', () => {
  const page = String(kinds.checklist.exportHtml({ checklist: ['a', '  x b', ' '].map(toEntry) }))
  expect([...page.matchAll(/depth-(\d).*?([☐☑])/g)].map(([, depth, box]) => depth + box)).toEqual(['0☐', '1☑'])
  expect(page).toContain('1/2 done')
})
