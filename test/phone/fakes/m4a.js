// The outline of an m4a as a phone writes it: the sound first, and the index only when the recorder stops.
const word = value => Buffer.from(value.toString(16).padStart(8, '0'), 'hex')

function box (type, ...parts) {
  const body = Buffer.concat(parts)
  return Buffer.concat([word(body.length + 8), Buffer.from(type), body])
}

const HEAD = box('ftyp', Buffer.from('M4A \0\0\0\0isommp42'))
const TICKS_PER_MS = 10

const unfinishedM4a = () => Buffer.concat([HEAD, word(0), Buffer.from('mdat'), Buffer.alloc(64, 1)])

const finishedM4a = durationMs => Buffer.concat([
  HEAD,
  box('mdat', Buffer.alloc(64, 1)),
  box('moov', box('mvhd', Buffer.alloc(12), word(1000 * TICKS_PER_MS), word(durationMs * TICKS_PER_MS), Buffer.alloc(80)))
])

const durationOf = bytes => bytes.includes('mvhd') ? bytes.readUInt32BE(bytes.indexOf('mvhd') + 20) / TICKS_PER_MS : null

module.exports = { durationOf, finishedM4a, unfinishedM4a }
