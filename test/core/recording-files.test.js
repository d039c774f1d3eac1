/* eslint-env jest */
import fc from 'fast-check'

import { readDurationMs } from '@platform/recorder/m4a'
import { makeSeekable } from '@platform/recorder/webm'

import { finishedM4a, unfinishedM4a } from '../phone/fakes/m4a'

const hex = text => Buffer.from(text.replace(/ /g, ''), 'hex')

describe('a streamed WebM', () => {
  const UNKNOWN_SIZE = '01ffffffffffffff'
  const HEAD = hex(`1a45dfa3 80 18538067 ${UNKNOWN_SIZE} 1549a966 87 2ad7b1 83 0f4240 1654ae6b 80`)
  const digits = (value, count) => value.toString(16).padStart(count, '0')
  // The sound is full of bytes that look like the start of a cluster.
  const block = ms => `a3 8c 81 ${digits(ms, 4)} 80 1f43b6751f43b675`
  const cluster = ms => hex(`1f43b675 ${UNKNOWN_SIZE} e7 83 ${digits(ms, 6)} ${block(0)} ${block(60)} ${block(120)}`)
  const stream = Buffer.concat([HEAD, cluster(0), cluster(180), cluster(360)])

  test('gets its duration, once', () => {
    const { parts, durationMs } = makeSeekable(stream)
    const file = Buffer.concat(parts)
    expect([durationMs, file.readDoubleBE(file.indexOf(hex('448988')) + 3)]).toEqual([540, 540])
    expect(Buffer.concat(makeSeekable(file).parts)).toEqual(file)
  })

  test('cut at any byte keeps its whole blocks', () => {
    for (let length = 0; length < stream.length; length++) {
      const cut = stream.subarray(0, length)
      const blockCount = cut.toString('hex').split('801f43b6751f43b675').length - 1
      expect(makeSeekable(cut)?.durationMs ?? 0).toBe(blockCount > 1 ? blockCount * 60 : 0)
    }
  })
})

describe('an m4a', () => {
  const durationOf = bytes => readDurationMs({ size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) })

  test('has a duration only when it is whole', () => fc.assert(fc.asyncProperty(fc.integer({ min: 1, max: 7_200_000 }), fc.nat(), async (ms, cut) => {
    const file = finishedM4a(ms)
    expect(await durationOf(file)).toBe(ms)
    expect(await durationOf(file.subarray(0, cut % file.length))).toBeNull()
    expect(await durationOf(unfinishedM4a())).toBeNull()
  }), { seed: 1 }))

  test('may use 64-bit sizes and times, as Android does', async () => {
    const sound = '00000001 6d646174 0000000000000014 01010101'
    const header = `00000028 6d766864 01000000 ${'0'.repeat(32)} 0000ac44 000000000006baa8`
    expect(await durationOf(hex(`${sound} 00000030 6d6f6f76 ${header}`))).toBe(10_000)
  })
})
