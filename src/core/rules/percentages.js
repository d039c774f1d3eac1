import orderBy from 'lodash/orderBy'
import sum from 'lodash/sum'

// Whole percentages that add up to 100: the points lost by rounding down go to the largest remainders.
export function percentages (counts) {
  const total = sum(counts)
  if (!total) return counts.map(() => 0)
  const shares = counts.map(count => Math.floor(count * 100 / total))
  const byRemainder = orderBy([...counts.keys()], index => counts[index] * 100 % total, 'desc')
  for (const index of byRemainder.slice(0, 100 - sum(shares))) shares[index]++
  return shares
}
