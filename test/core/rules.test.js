/* eslint-env jest */
import fc from 'fast-check'
import sum from 'lodash/sum'

import { blankItem, findProblems, normalise } from '@core/kinds'
import { folderNameProblem, freshColor, nameSortKey, swatches } from '@core/rules/folders'
import { linkHref, parseLink } from '@core/rules/links'
import { percentages } from '@core/rules/percentages'
import { cleanTag, hasTagSeparator, withTypedTags } from '@core/rules/tags'
import { formatDuration, formatSize } from '@core/rules/wording'

const SEEDED = { seed: 27, numRuns: 500 }
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'ab.:/#@, \n1()"-;İ’Ａ\u200b', 'http', 'É') }))

describe('links', () => {
  test.each([
    ['example.org', 'https://example.org'],
    ['HTTP://Example.org/Path', 'http://example.org/Path'],
    ['\u200b<https://example.org/a>\n', 'https://example.org/a'],
    ['“example.org/a”', 'https://example.org/a'],
    ['[Cells](https://example.org/Cell_(biology))', 'https://example.org/Cell_(biology)'],
    ['https://https://example.org', 'https://example.org'],
    ['//example.org/a b', 'https://example.org/a%20b'],
    ['https://example.org/a/very/\r\n long', 'https://example.org/a/very/long'],
    ['intranet:8080/wiki', 'https://intranet:8080/wiki'],
    ['192.0.2.1/admin', 'https://192.0.2.1/admin'],
    ['example.org/@name', 'https://example.org/@name'],
    ['пример.рф/путь', 'https://пример.рф/путь'],
    ['https://[2001:db8::1]:8080', 'https://[2001:db8::1]:8080'],
    ['my_site.example.org.', 'https://my_site.example.org'],
    ['example.org/Acme_Inc.', 'https://example.org/Acme_Inc.'],
    ['example.org/?q="cell wall" of plants', 'https://example.org/?q="cell%20wall"%20of%20plants'],
    ['example.org/?q="cell"', 'https://example.org/?q="cell"'],
    ['example.org/My Files/week 1 notes.pdf', 'https://example.org/My%20Files/week%201%20notes.pdf']
  ])('%j is stored as %s', (typed, url) => expect(parseLink(typed)).toEqual({ url }))

  test.each([
    'https://example.org/a,', 'https://example.org/a),', 'https://example.org/a。', '(https://example.org/a).', '"https://example.org/a",',
    '„example.org/a“', '「example.org/a」', '`example.org/a`', '**example.org/a**', '[https://example.org/a]', '<https://example.org/a|Cells>',
    '[Cells](https://example.org/a "Cells")', '![Cells](<https://example.org/a>)', 'https//example.org/a', 'https;//example.org/a',
    'https：//example。org/a', 'ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｏｒｇ／ａ', '\ufffc\u061chttps://example.org/a\x07'
  ])('%j is stored as the clean address', typed => expect(parseLink(typed)).toEqual({ url: 'https://example.org/a' }))

  test.each([
    [' ', 'Enter a web address'],
    ['biology', 'not a web address'],
    ['3.14', 'not a web address'],
    ['10:30', 'not a web address'],
    ['e.g.', 'not a web address'],
    ['example..org', 'not a web address'],
    ['example.org:99999', 'not a web address'],
    ['name@example.org', 'e-mail'],
    ['tel:911', 'Only http and https'],
    ['file:///notes.txt', 'Only http and https'],
    ['htp://example.org', 'Only http and https'],
    ['https://mailto:name@example.org', 'Only http and https'],
    ['https://ftp://example.org', 'Only http and https'],
    ['https://www,example.org', 'not a web address'],
    ['https://my—site.org', 'not a web address'],
    ['https://www.', 'not a web address'],
    ['example.org/a-long-addr…', 'cut short'],
    [`example.org/${'a'.repeat(7981)}`, 'An address can have 8,000 characters. This has 8,001.'],
    ['https://example.org/a https://example.net', 'one web address'],
    ['https://example.org/a read this first!', 'one web address'],
    ['https://example.org/a?b\nSent from my phone', 'one web address'],
    ['https://example.org/a\n\nCells', 'one web address'],
    ['https://example.org/a\tCells', 'one web address']
  ])('%j is refused: %s', (typed, reason) => expect(parseLink(typed).problem).toContain(reason))

  test('whatever is accepted is a web address, and is accepted again unchanged', () => {
    fc.assert(fc.property(fc.oneof(anyText, fc.webUrl(), anyText.map(text => `example.org/${text}`)), typed => {
      const { url, problem } = parseLink(typed)
      if (problem) return
      expect(linkHref(url)).toMatch(/^https?:\/\/\S+$/)
      expect(parseLink(url)).toEqual({ url })
    }), SEEDED)
  })
})

describe('tags', () => {
  test.each([
    ['  #Exam ', ['exam']],
    ['a, b，c\nd', ['a', 'b', 'c', 'd']],
    ['#exam #week  1', ['exam', 'week 1']],
    ['Cafe\u0301, café', ['café']],
    ['c#, f# notes', ['c#', 'f# notes']],
    ['#exam#lab #2027', ['2027', 'exam', 'lab']],
    ['week #1, exam #lab', ['exam', 'lab', 'week #1']],
    ['exam; lab；tl;dr', ['exam', 'lab', 'tl;dr']],
    ['- "exam"\u2028• “lab”', ['exam', 'lab']],
    ["owner’s, Owner's", ["owner's"]],
    ['ＥＸＡＭ, exam\ufffc, İzmir, izmir', ['exam', 'izmir']],
    ['#\ufe0f\u20e3, 👩‍🔬', ['#\ufe0f\u20e3', '👩‍🔬']],
    [' , #, \u200d', []]
  ])('%j gives %j', (typed, tags) => expect(withTypedTags([], typed)).toEqual({ tags, rest: '', problem: null }))

  test.each(['#exam #week1', 'exam, week1', 'exam; week1'])('%j typed key by key gives what a paste gives', text => {
    let [tags, rest] = [[], '']
    for (const key of text) {
      rest += key
      if (hasTagSeparator(rest)) ({ tags, rest } = withTypedTags(tags, rest))
    }
    expect(withTypedTags(tags, rest).tags).toEqual(['exam', 'week1'])
  })

  test('an overlong or eleventh tag is handed back with the reason', () => {
    expect(withTypedTags([], `ok, ${'x'.repeat(31)}`)).toEqual({ tags: ['ok'], rest: 'x'.repeat(31), problem: 'A tag can have 30 characters. This has 31.' })
    expect(withTypedTags([...'abcdefghi'], 'j, K')).toMatchObject({ rest: 'K', problem: expect.stringContaining('10 tags') })
  })

  test('any text gives at most ten distinct, trimmed, lower-case tags with no comma, which read back as themselves', () => {
    fc.assert(fc.property(anyText, typed => {
      const { tags } = withTypedTags([], typed)
      expect(new Set(tags).size).toBe(Math.min(tags.length, 10))
      for (const tag of tags) expect(tag).toBe(tag.replace(',', '').trim().toLowerCase() || null)
      expect(tags.map(cleanTag)).toEqual(tags)
    }), SEEDED)
  })
})

test('lengths count code points', () => {
  expect(folderNameProblem(` ${'🧬'.repeat(60)} `)).toBeNull()
  expect(folderNameProblem('a'.repeat(61))).toBe('A folder name can have 60 characters. This has 61.')
  expect(folderNameProblem('e\u0301'.repeat(60))).toBeNull()
  expect(findProblems({ ...blankItem, title: '🧬'.repeat(120), body: '🧬'.repeat(100000) })).toEqual({})
  expect(findProblems({ ...blankItem, title: 'a'.repeat(121), body: 'a'.repeat(100001) })).toEqual({
    title: 'A title can have 120 characters. This has 121.',
    body: 'A note can have 100,000 characters. This has 100,001.'
  })
})

test.each(['', ' \u200b ', '\ufffc', '\u200d\ufe0f', '\u3164', '\x1b'])('%j is no name and no title', typed => {
  expect(folderNameProblem(typed)).toBe('Give the folder a name.')
  expect(normalise({ type: 'note', title: typed }).title).toBe('')
})

test.each(['\u200e Café notes\u200f', '\u202aCafe\u0301\u202c \u200b notes\ufffc', 'Ca\u00adfé\u0085notes\x07', '\ufeffCafé\u00a0notes\r\n'])(
  'the title %j is stored as the clean one', title => expect(normalise({ type: 'note', title }).title).toBe('Café notes')
)

test('numbers sort by value in Arabic and Persian digits too', () => {
  expect(['درس ٢', 'درس ۱۰'].map(nameSortKey)).toEqual(['درس 2', 'درس 10'].map(nameSortKey))
})

test('there are twelve different swatches', () => {
  expect(new Set(swatches.map(swatch => swatch.color)).size).toBe(12)
})

test('percentages add up to 100, and the largest remainders are rounded up', () => {
  expect(percentages([1, 1, 1])).toEqual([34, 33, 33])
  fc.assert(fc.property(fc.array(fc.nat(100000), { minLength: 1, maxLength: 6 }).filter(sum), counts => {
    const shares = percentages(counts)
    const errors = shares.map((share, index) => share - counts[index] * 100 / sum(counts))
    expect(sum(shares)).toBe(100)
    expect(Math.max(...errors) - Math.min(...errors)).toBeLessThanOrEqual(1 + 1e-9)
    expect(shares.filter((_, index) => !counts[index]).every(share => share === 0)).toBe(true)
  }), SEEDED)
})

test('new folders take every colour before any comes again', () => {
  const folders = []
  while (folders.length < 2 * swatches.length) folders.push({ color: freshColor(folders) })
  const colors = folders.map(folder => folder.color)
  expect(new Set(colors.slice(0, swatches.length)).size).toBe(swatches.length)
  expect(colors.slice(swatches.length)).toEqual(colors.slice(0, swatches.length))
})

test('durations and sizes read as people write them', () => {
  expect([0, 10999, 3599999, 7200000].map(formatDuration)).toEqual(['0:00', '0:10', '59:59', '2:00:00'])
  expect([0, 999, 1500, 999999, 200e6].map(formatSize)).toEqual(['0 B', '999 B', '1.5 KB', '1 MB', '200 MB'])
})
