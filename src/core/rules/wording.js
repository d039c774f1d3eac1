export const formatCount = count => String(count).replace(/\B(?=(\d{3})+$)/g, ',')

export const plural = (count, one, many = `${one}s`) => `${formatCount(count)} ${count === 1 ? one : many}`

export const formatProgress = ({ doneCount, entryCount }) => `${doneCount}/${entryCount} done`

export function formatDuration (ms) {
  const seconds = Math.floor(ms / 1000)
  const minutes = Math.floor(seconds / 60)
  const padded = value => String(value % 60).padStart(2, '0')
  return minutes < 60
    ? `${minutes}:${padded(seconds)}`
    : `${Math.floor(minutes / 60)}:${padded(minutes)}:${padded(seconds)}`
}

const SIZE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB']

// In powers of 1,000, as both phones show sizes.
export function formatSize (bytes) {
  let unit = 0
  let amount = bytes
  for (; amount >= 999.5 && unit < SIZE_UNITS.length - 1; unit++) amount /= 1000
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${SIZE_UNITS[unit]}`
}
