import { formatSize } from '@core/rules/wording'

// The report function for the stretch of the bar between two fractions.
export const stretch = (report, from, to) => (fraction, detail) => report(from + (to - from) * fraction, detail)

// Gives a function that counts bytes towards `total`.
export function createMeter (report, verb, total) {
  let done = 0
  return ({ length }) => {
    done += length
    report(Math.min(1, done / Math.max(1, total)), `${verb} ${formatSize(done)} of ${formatSize(Math.max(done, total))}`)
  }
}
