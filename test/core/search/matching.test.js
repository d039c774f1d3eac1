/* eslint-env jest */
import fc from 'fast-check'

import { getSearch, searchActions } from '@core/search'

import { createClock, startApp } from '../support'

let app, clock, folderId

beforeEach(async () => {
  clock = createClock(new Date(2027, 2, 14, 10, 42))
  app = await startApp(() => ({ clock }))
  folderId = await app.addFolder('Biology')
})

afterEach(() => jest.useRealTimers())

const find = query => app.run(searchActions.find(query))
const titles = async query => (await find(query)).map(result => result.title)
const marked = parts => parts.map(({ text, isMatch }) => isMatch ? `[${text}]` : text).join('')
const entry = (text, done = false) => ({ id: text, text, done, depth: 0 })

function add (fields) {
  clock.time += 1
  return app.addItem({ folderId, ...fields })
}

// Brackets stand where the highlight must be.
test.each([
  ['a [Crème] [brûlée]', 'BRULEE creme'],
  ['a [re\u0301sume\u0301] here', 'résumé'],
  ['the [Großmutter] and [Ærø]', 'grossm aero'],
  ['in [İzmir], [ılık]', 'izmir ILIK'],
  ['ο [λόγος] του', 'ΛΟΓΟΣ'],
  ['[пёс] и [чаи\u0306]', 'пес чай'],
  ['هذه [مَدْرَسَة] في [٢٠٢٧]', 'مدرسه 2027'],
  ['من [می\u200cروم]', 'میروم'],
  ['[בְּרֵאשִׁית] ברא', 'בראשית'],
  ['मेरा [विद्यालय] है', 'विद्या'],
  ['ไป[โรงเรียน]ทุกวัน', 'โรงเรียน'],
  ['ខ្ញុំទៅ[សាលា]រៀន', 'សាលា'],
  ['今天学习[细胞]和[DNA]结构', 'dna细胞'],
  ['[ﾊﾟﾝ]を買う', 'パン'],
  ['국립[도서관]에서', '도서과'],
  ['a [ﬂow] of [Ｈ２Ｏ] and [CO₂]', 'flow h2o co2'],
  ['to 🇫🇷[🇩🇪] by [👩🏽‍🔬]', '🇩🇪 👩‍🔬'],
  ['costs [5] [€]', '€5'],
  ['it [isn’t] [well-known]', 'isnt wellknown'],
  ['my [checkup] is', 'check-up'],
  ['in [C#], not C or C++', 'c#'],
  ['on .[NET] and snake_[case]', '.net case'],
  ['[dogs], then [cats]', 'cats,dogs'],
  ['on [2027-03-14] at [9:05]', '2027-03 9:05'],
  ['[this] [OR] [that]', 'this OR "that*'],
  ['冷たい[ビール]', 'びーる'],
  ['上。海和[上海]', '上海'],
  ['ຂ້ອຍຮັກ[ພາສາ]ລາວ', 'ພາສາ'],
  ['paid $[1,200] and [3400]', '1200 3,400'],
  ['a [title] of', 'title:']
])('%s is found by %j', async (expected, query) => {
  await add({ title: 'Zzz', body: expected.replace(/[[\]]/g, '') })
  expect((await find(query)).map(result => marked(result.snippet))).toEqual([expected])
})

test.each([
  ['чай', 'чаи'], ['दिन', 'दन'], ['ข้าว', 'ขาว'], ['パン', 'ハン'], ['きが', 'きか'], ['细胞', '胞细'], ['桌上。海边', '上海'], ['2.718', '2718'], ['cat', 'c#'],
  ['🇫🇷🇩🇪', '🇷🇩'], ['5 of 9', '9:5'], ['biology', 'logy'], ['cats', 'cats dogs'], ['cats', '* " -']
])('%s is not found by %j', async (body, query) => {
  await add({ title: 'Zzz', body })
  expect(await find(query)).toEqual([])
})

test('words may be spread over the title, address, note and tags', async () => {
  await add({ type: 'link', title: 'Reading', url: 'example.org/mitosis', body: 'chapter two', tags: ['exam'] })
  expect(await find('read mitos chap #exam')).toMatchObject([{ type: 'link', folderName: 'Biology', folderId }])
})

test('the snippet shows a match deep in a note, in a tag, or in an entry', async () => {
  await add({ title: 'Long', body: `${'слово word '.repeat(9000)}needle\n\nends`, tags: ['finals'] })
  await add({ type: 'checklist', checklist: [entry('chapter 1'), entry('page 3'), entry('chapter 3')] })
  expect(marked((await find('needle'))[0].snippet)).toMatch(/^….{15,30} \[needle\] ends$/)
  expect(marked((await find('final'))[0].snippet)).toBe('#[finals]')
  expect(await find('chapter 3')).toMatchObject([{ entryId: 'chapter 3' }])
  expect(marked((await find('checkl'))[0].titleParts)).toBe('[Checklist] 14 Mar 10:42')
})

test('title matches come first, then relevance, then the last update, which a tick changes', async () => {
  await add({ title: 'Once', body: `cell ${'other '.repeat(20)}` })
  await add({ title: 'Often', body: 'cell cell cell' })
  await add({ title: 'Later', body: `cell ${'other '.repeat(20)}` })
  const ticked = await add({ type: 'checklist', title: 'Cell list', checklist: [entry('a')] })
  await add({ title: 'Cell notes' })
  await add({ title: 'All about the cell' })
  expect(await titles('cell')).toEqual(['Cell notes', 'Cell list', 'All about the cell', 'Often', 'Later', 'Once'])
  clock.time += 10
  await app.editItem(ticked, { checklist: [entry('a', true)] })
  expect((await titles('cell')).slice(0, 2)).toEqual(['Cell list', 'Cell notes'])
})

test('the best hundred are kept, and rows get their snippets as they come into view', async () => {
  await add({ title: 'Cell' })
  const oldest = await add({ title: 'Cell 0' })
  for (let index = 1; index < 120; index++) await add({ title: `Cell ${index}` })
  clock.time += 1
  await app.editItem(oldest, { body: 'edited' })
  expect(await titles('cell')).toEqual(['Cell', 'Cell 0', ...Array.from({ length: 98 }, (_, index) => `Cell ${119 - index}`)])

  const described = () => app.select(getSearch).results.filter(result => result.titleParts).length
  expect(described()).toBe(20)
  await app.run(searchActions.reveal(30))
  await find('cell')
  expect(described()).toBe(50)
})

test('a search runs after a pause of 250 ms', async () => {
  jest.useFakeTimers()
  app.dispatch(searchActions.typed('ce'))
  await jest.advanceTimersByTimeAsync(200)
  app.dispatch(searchActions.typed('cell'))
  await jest.advanceTimersByTimeAsync(249)
  expect(app.select(getSearch).foundQuery).toBe('')
  await jest.advanceTimersByTimeAsync(1)
  expect(app.select(getSearch).foundQuery).toBe('cell')
})

test('an overlong search is refused, and one at the limit is answered', async () => {
  const words = Array.from({ length: 500 }, (_, index) => String.fromCodePoint(0x4e00 + index)).join(' ')
  await add({ body: words })
  expect(await find(words)).toHaveLength(1)
  await expect(find(`${words}ab`)).rejects.toThrow('A search can have 1,000 characters.')
})

const awkward = fc.constantFrom(...'abéßй\'’-+#.:"*^()_ \n\0北京か\u3099학교ข้ำ😀‍ﬃ½İ', 'OR', 'NEAR', '🇩', '\ud800')
const anyText = fc.oneof(fc.string({ unit: awkward, maxLength: 30 }), fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }))

test('no typed text makes a search fail, and any word of an item finds it and is marked', async () => {
  const id = await add({ title: '…', body: 'start' })
  await fc.assert(fc.asyncProperty(anyText, anyText, async (body, query) => {
    await app.editItem(id, { body })
    await find(query)
    const [{ body: stored }] = await app.sql('SELECT body FROM itemBody')
    for (const word of stored.split(/[ \n]/).filter(word => /[\p{Ll}\p{Lu}\p{Nd}\p{sc=Han}]/u.test(word))) {
      const results = await find(word)
      expect(results.map(result => result.id)).toEqual([id])
      expect(results[0].snippet.some(part => part.isMatch)).toBe(true)
    }
  }), { seed: 6, numRuns: 400 })
})
