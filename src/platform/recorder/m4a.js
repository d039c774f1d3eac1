async function viewAt (reader, offset, length) {
  const bytes = await reader.read(offset, Math.min(length, reader.size - offset))
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}

const wideNumber = (view, offset) => view.getUint32(offset) * 2 ** 32 + view.getUint32(offset + 4)

async function findBox (reader, name, { start, end }) {
  while (start + 16 <= end) {
    const head = await viewAt(reader, start, 16)
    const isWide = head.getUint32(0) === 1
    const size = isWide ? wideNumber(head, 8) : head.getUint32(0)
    if (size < 8 || start + size > end) return null
    const type = String.fromCharCode(...[4, 5, 6, 7].map(offset => head.getUint8(offset)))
    if (type === name) return { start: start + (isWide ? 16 : 8), end: start + size }
    start += size
  }
  return null
}

// An m4a gets its index, which holds the duration, only when its recorder stops. Without one it cannot play: null.
export async function readDurationMs (reader) {
  const movie = await findBox(reader, 'moov', { start: 0, end: reader.size })
  const header = movie && await findBox(reader, 'mvhd', movie)
  if (!header) return null
  const view = await viewAt(reader, header.start, 32)
  const [perSecond, ticks] = view.getUint8(0) ? [view.getUint32(20), wideNumber(view, 24)] : [view.getUint32(12), view.getUint32(16)]
  return perSecond && ticks ? Math.round(1000 * ticks / perSecond) : null
}
