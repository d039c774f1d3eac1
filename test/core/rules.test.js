/* eslint-env jest */
import fc from 'fast-check'
import sum from 'lodash/sum'

import { blankItem, findProblems } from '@core/kinds'
import { folderNameProblem, swatches } from '@core/rules/folders'
import { linkHref, parseLink } from '@core/rules/links'
import { percentages } from '@core/rules/percentages'
import { withTypedTags } from '@core/rules/tags'
import { formatDuration, formatSize } from '@core/rules/wording'

const SEEDED = { seed: 27, numRuns: 500 }
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'ab.:/#@, \n1', 'http', 'É') }))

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
    ['пример.рф/путь', 'https://пример.рф/путь']
  ])('%j is stored as %s', (typed, url) => expect(parseLink(typed)).toEqual({ url }))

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
    ['https://example.org/a https://example.net', 'one web address']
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
    [' , #', []]
  ])('%j gives %j', (typed, tags) => expect(withTypedTags([], typed)).toEqual({ tags, rest: '', problem: null }))

  test('an overlong or eleventh tag is handed back with the reason', () => {
    expect(withTypedTags([], `ok, ${'x'.repeat(31)}`)).toEqual({ tags: ['ok'], rest: 'x'.repeat(31), problem: 'A tag can have 30 characters. This has 31.' })
    expect(withTypedTags([...'abcdefghi'], 'j, K')).toMatchObject({ rest: 'K', problem: expect.stringContaining('10 tags') })
  })

  test('any text gives at most ten distinct, trimmed, lower-case tags with no comma', () => {
    fc.assert(fc.property(anyText, typed => {
      const { tags } = withTypedTags([], typed)
      expect(new Set(tags).size).toBe(Math.min(tags.length, 10))
      for (const tag of tags) expect(tag).toBe(tag.replace(',', '').trim().toLowerCase() || null)
    }), SEEDED)
  })
})

test('lengths count code points', () => {
  expect(folderNameProblem(` ${'🧬'.repeat(60)} `)).toBeNull()
  expect(folderNameProblem('a'.repeat(61))).toBe('A folder name can have 60 characters. This has 61.')
  expect(folderNameProblem(' \u200b ')).toBe('Give the folder a name.')
  expect(findProblems({ ...blankItem, title: '🧬'.repeat(120), body: '🧬'.repeat(100000) })).toEqual({})
  expect(findProblems({ ...blankItem, title: 'a'.repeat(121), body: 'a'.repeat(100001) })).toEqual({
    title: 'A title can have 120 characters. This has 121.',
    body: 'A note can have 100,000 characters. This has 100,001.'
  })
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

test('durations and sizes read as people write them', () => {
  expect([0, 10999, 3599999, 7200000].map(formatDuration)).toEqual(['0:00', '0:10', '59:59', '2:00:00'])
  expect([0, 999, 1500, 999999, 200e6].map(formatSize)).toEqual(['0 B', '999 B', '1.5 KB', '1 MB', '200 MB'])
})
