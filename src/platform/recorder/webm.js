// A WebM written as it streams does not say how long it is, and players cannot seek in it until it does.
const ID = { segment: 0x18538067, info: 0x1549a966, duration: 0x4489, cluster: 0x1f43b675, clusterTime: 0xe7, block: 0xa3 }

const lengthOf = firstByte => Math.clz32(firstByte) - 23

const numberIn = (bytes, start, end, first = bytes[start]) => bytes.subarray(start + 1, end).reduce((sum, byte) => sum * 256 + byte, first)

// Walks into the segment and its clusters, whose sizes are unknown, and ends before an element that is cut short.
function * elementsIn (bytes, start = 0, limit = bytes.length) {
  while (start < limit) {
    const sizeStart = start + lengthOf(bytes[start])
    const sizeLength = lengthOf(bytes[sizeStart])
    const body = sizeStart + sizeLength
    const id = numberIn(bytes, start, sizeStart)
    const isEntered = id === ID.segment || id === ID.cluster
    const end = isEntered ? body : body + numberIn(bytes, sizeStart, body, bytes[sizeStart] & (0xff >> sizeLength))
    if (!(end <= limit)) return
    yield { id, start, body, end }
    start = end
  }
}

function infoWithDuration (bytes, info, durationMs) {
  const kept = [...elementsIn(bytes, info.body, info.end)].filter(({ id }) => id !== ID.duration)
    .flatMap(({ start, end }) => [...bytes.subarray(start, end)])
  const element = new DataView(new Uint8Array([0, 0, 0, 0, 0, 0, ...kept, 0x44, 0x89, 0x88, ...new Uint8Array(8)]).buffer)
  element.setUint32(0, ID.info)
  element.setUint16(4, 0x4000 | (element.byteLength - 6))
  element.setFloat64(element.byteLength - 8, durationMs)
  return new Uint8Array(element.buffer)
}

// Gives { parts, durationMs }, or null when there is no sound. Browsers count WebM time in milliseconds.
export function makeSeekable (bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset)
  let info, soundEnd
  let clusterMs = 0
  let blockMs = 0
  let durationMs = 0
  for (const element of elementsIn(bytes)) {
    if (element.id === ID.info) info = element
    if (element.id === ID.clusterTime) clusterMs = numberIn(bytes, element.body, element.end)
    if (element.id !== ID.block) continue
    const previousMs = blockMs
    blockMs = clusterMs + view.getInt16(element.body + 1)
    // The last block is as long as the one before it.
    durationMs = 2 * blockMs - previousMs
    soundEnd = element.end
  }
  if (!info || !soundEnd) return null
  return { durationMs, parts: [bytes.subarray(0, info.start), infoWithDuration(bytes, info, durationMs), bytes.subarray(info.end, soundEnd)] }
}
