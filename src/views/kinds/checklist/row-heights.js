import { type } from '@styles'

export const INDENT = 28
export const TEXT_PADDING = 12
export const LINE_ROW = type.body.lineHeight + 2 * TEXT_PADDING

const RULE = 1
const CHARACTERS_PER_LINE = 36

const estimate = text => LINE_ROW + RULE + Math.floor(text.length / CHARACTERS_PER_LINE) * type.body.lineHeight

// Where each row lies. A list can jump to a far row only if it is told this, and rows wrap, so a height is
// estimated from the text until the row has been drawn.
export function createRowHeights (textOf) {
  const heights = new Map()
  let laidOut = { rows: null }

  function heightOf (row) {
    if (!heights.has(row)) heights.set(row, estimate(textOf(row)))
    return heights.get(row)
  }

  return {
    // Says whether the height is news.
    record (row, height) {
      if (!height || heights.get(row) === height) return false
      heights.set(row, height)
      laidOut = { rows: null }
      return true
    },

    layoutOf (rows, index) {
      if (laidOut.rows !== rows) {
        const offsets = [0]
        rows.forEach((row, at) => offsets.push(offsets[at] + heightOf(row)))
        laidOut = { rows, offsets }
      }
      const { offsets } = laidOut
      return { index, offset: offsets[index], length: offsets[index + 1] - offsets[index] }
    }
  }
}
