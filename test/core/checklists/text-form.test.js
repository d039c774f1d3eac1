/* eslint-env jest */
import fc from 'fast-check'

import { applyEdit } from '@core/rules/checklist/edits'
import { formatList, parseList } from '@core/rules/checklist/text-form'

import { toEntry, toLine } from './support'

function pasteInto (text) {
  let count = 0
  const context = { view: {}, newId: () => `${count++}` }
  return applyEdit([toEntry('', 0)], { name: 'write', entryId: 'start-0', text }, context).entries.map(toLine)
}

test.each([
  ['any line ending', 'a\rb\r\nc\u2028d\u2029e\vf\u0085g', ['a', 'b', 'c', 'd', 'e', 'f', 'g']],
  ['marks that cannot be seen', '\ufeff\u200e- tea \n\u200b\n\u00a0\n-\u00a0jam', ['tea', 'jam']],
  ['a single line', '- [x] tea', ['x tea']],
  ['Markdown tasks', '+ [X] tea\n1. [ ] jam\n-[x] oil\n[] egg\n- [ ]', ['x tea', 'jam', 'x oil', 'egg']],
  ['boxes', '☒ tea\n✔\ufe0f jam\n✅oil\n⬜ egg\n• ☑ rye', ['x tea', 'x jam', 'x oil', 'egg', 'x rye']],
  ['Word', '·\ttea\n\to\tgreen\n\t\t§\tloose\n\uf0b7\tjam', ['tea', '  green', '  loose', 'jam']],
  ['Apple Notes', '\t•\ttea\n\t\t◦\tgreen\n\t⁃\tjam', ['tea', '  green', 'jam']],
  ['indents of no-break spaces', 'tea\n\u00a0\u00a0green\n jam', ['tea', '  green', 'jam']],
  ['a copy that began inside a family', '    green\ntea\n    black', ['green', 'tea', '  black']],
  ['numbers', '(1) tea\n2.\tjam\n  2.1. fig\n  2.2\tplum\n３．米\n٤. rye', ['tea', 'jam', '  fig', '  plum', '米', 'rye']],
  ['letters and numerals', 'I. tea\n  a. green\n  b. black\nII. jam\n  (iv) fig', ['tea', '  green', '  black', 'jam', '  fig']],
  ['hidden marks around a marker', '-\u200e tea\ufffc\n\ufffc\n- \u200b[x] jam\n\u061c- oil\n\u200d', ['tea', 'x jam', 'oil']],
  ['Word’s picture bullets and boxes', '\uf06e\ttea\n\uf0a8\tjam\n\uf0fe\toil', ['tea', 'jam', 'x oil']],
  ['boxes as other keyboards type them', '( ) tea\n(x) jam\n［ｘ］米\n【 】茶\n[х] чай\n[  ] oil\n[√] egg', ['tea', 'x jam', 'x 米', '茶', 'x чай', 'oil', 'x egg']],
  ['a chat’s bullets', '🔹 tea\n◾ jam\n→ oil\n-> egg\n1\ufe0f\u20e3 rye\n2\ufe0f\u20e3 fig', ['tea', 'jam', 'oil', 'egg', 'rye', 'fig']],
  ['numbering of other countries', '1 - tea\n2 - jam\n3.- oil\n4.) egg\n一、米\n二、茶', ['tea', 'jam', 'oil', 'egg', '米', '茶']],
  ['a PDF’s numbers on lines of their own', '1.\ntea\n2.\njam', ['tea', 'jam']],
  ['a tenth numeral', 'i ii iii iv v vi vii viii ix x'.replace(/(\w+) ?/g, '($1) tea\n'), Array(10).fill('tea')],
  ['dividers and code fences', '```text\n- tea\n---\n* * *\n====\n- jam\n```', ['tea', 'jam']],
  ['a quoted reply', '> 1. tea\n>   - [x] green\n>\n> > jam', ['tea', '  x green', 'jam']],
  ['a spreadsheet’s boxes before the words', 'TRUE\ttea\r\nFALSE\tjam\r\n', ['x tea', 'jam']],
  ['a spreadsheet’s boxes after the words', 'tea\tFALSE\njam\tTRUE', ['tea', 'x jam']],
  ['markers typed without a space', '1.tea\n2.jam\n-oil\n-egg\n•rye', ['tea', 'jam', 'oil', 'egg', 'rye']]
])('a paste understands %s', (_, text, lines) => expect(pasteInto(text)).toEqual(lines))

test('words that only look like markers are left alone', () => {
  const lines = [
    '1.5 l milk', '-18 °C', '−5 outside', '+44 20 7946', '*must* do', 'E. coli', 'J. S. Bach', '1984. A novel', '-ing forms', '10:30 lab',
    '12.03. exam', '2 - 3 eggs', 'o clock', '§ 12 applies', '[x](page)', '[1] source', '(030) 123456', '1.5\tl milk', '#3 pencil', '👩‍🔬 lab'
  ]
  expect(pasteInto(lines.join('\n'))).toEqual(lines)
})

test.each([
  '> 5 kg\n> 1.5 l', '1 - milk\n2 - eggs\n2 - loaves', '→ one way\ntea', '★ tea\n★ jam\noil', 'tea\tTRUE\njam\t2'
])('%j has no markers', text => expect(pasteInto(text)).toEqual(text.split('\n')))

test('numbering past 999 is understood', () => {
  const text = Array.from({ length: 1200 }, (_, index) => `${index + 1}. step`).join('\n')
  expect(new Set(pasteInto(text))).toEqual(new Set(['step']))
})

test('the text form pastes back as the same list', () => {
  const piece = fc.constantFrom('- ', '[x] ', '[ ]', '☑', '1. ', 'a) ', '• ', '\t', '(link)', 'tea', '牛', '🥛', '\\', '---', '> ', '(x) ', '\tTRUE')
  const text = fc.array(piece, { maxLength: 4 }).map(pieces => pieces.join('').trim()).filter(Boolean)
  fc.assert(fc.property(fc.array(fc.record({ text, done: fc.boolean(), depth: fc.nat(1) }), { minLength: 1 }), entries => {
    entries[0].depth = 0
    expect(parseList(formatList(entries))).toMatchObject(entries.map(entry => ({ ...entry })))
  }), { seed: 3, numRuns: 500 })
})

test('a blank parent is left out without giving its sub-entries to another', () => {
  expect(formatList(['tea', '', '  x fig'].map(toEntry))).toBe('- [ ] tea\n- [x] fig')
})
