/* eslint-env jest */
import fc from 'fast-check'

import { MAX_PHOTO_PIXELS, fitWithin, storedFormat } from '@core/rules/photo'

describe('fitWithin', () => {
  test.each([
    [4000, 3000, 4000, 3000],
    [8000, 6000, 4000, 3000],
    [1080, 9000, 1080, 9000],
    [1, 1, 1, 1],
    [100, 65534, 50, 32767]
  ])('stores %i x %i as %i x %i', (width, height, storedWidth, storedHeight) => {
    expect(fitWithin({ width, height }, MAX_PHOTO_PIXELS)).toEqual({ width: storedWidth, height: storedHeight })
  })

  test('stays under the limit, keeps the shape, and shrinks no more than it must', () => {
    const side = fc.integer({ min: 1, max: 30000 })
    fc.assert(fc.property(side, side, fc.integer({ min: 100000, max: MAX_PHOTO_PIXELS }), (width, height, limit) => {
      const fitted = fitWithin({ width, height }, limit)
      expect(fitted.width * fitted.height).toBeLessThanOrEqual(Math.min(limit, width * height))
      expect((fitted.width + 1) * (fitted.height + 1)).toBeGreaterThan(Math.min(limit, width * height))
      expect(Math.abs(fitted.width * height - fitted.height * width)).toBeLessThanOrEqual(Math.max(width, height))
    }), { seed: 1, numRuns: 500 })
  })
})

test.each([
  ['JPEG', '\xff\xd8\xff\xe0', 'jpg'],
  ['HEIC', '\0\0\0\x18ftypheic', 'jpg'],
  ['plain WebP', 'RIFF\0\0\0\0WEBPVP8 ', 'jpg'],
  ['WebP with metadata', 'RIFF\0\0\0\0WEBPVP8X\n\0\0\0\x08', 'jpg'],
  ['WebP with transparency', 'RIFF\0\0\0\0WEBPVP8X\n\0\0\0\x18', 'png'],
  ['lossless WebP', 'RIFF\0\0\0\0WEBPVP8L', 'png'],
  ['AVIF', '\0\0\0\x1cftypavif', 'png'],
  ['GIF', 'GIF89a', 'png'],
  ['PNG', '\x89PNG\r\n\x1a\n', 'png']
])('%s is stored in a format that keeps its transparency, if it can have any', (_, header, extension) => {
  expect(storedFormat(Buffer.from(header, 'latin1')).extension).toBe(extension)
})
