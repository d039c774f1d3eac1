// Makes valid, blank JPEG and PNG files of any size, and reads their size back.
const zlib = require('zlib')

const word = number => [number >> 8, number & 0xff]
const longWord = number => [...word(number >>> 16), ...word(number & 0xffff)]
const ascii = text => [...Buffer.from(text)]

const segment = (marker, body) => [0xff, marker, ...word(body.length + 2), ...body]
const oneCodeTable = id => [id, 1, ...Array(16).fill(0)]
const exif = orientation => [...ascii('Exif\0\0MM\0*'), ...longWord(8), ...word(1), 1, 0x12, 0, 3, ...longWord(1), ...word(orientation), ...Array(6).fill(0)]
const ORIENTATION_OFFSET = 24

// With one Huffman code in each table, a grey block is two zero bits.
const makeJpeg = ({ width, height, orientation }) => Buffer.concat([
  Buffer.from([
    0xff, 0xd8,
    ...orientation ? segment(0xe1, exif(orientation)) : [],
    ...segment(0xdb, [0, ...Array(64).fill(1)]),
    ...segment(0xc0, [8, ...word(height), ...word(width), 1, 1, 0x11, 0]),
    ...segment(0xc4, [...oneCodeTable(0x00), ...oneCodeTable(0x10)]),
    ...segment(0xda, [1, 1, 0, 0, 63, 0])
  ]),
  Buffer.alloc(Math.ceil(Math.ceil(width / 8) * Math.ceil(height / 8) / 4)),
  Buffer.from([0xff, 0xd9])
])

function chunk (type, data) {
  const body = Buffer.from([...ascii(type), ...data])
  return Buffer.from([...longWord(data.length), ...body, ...longWord(zlib.crc32(body))])
}

const makePng = ({ width, height }) => Buffer.concat([
  Buffer.from('\x89PNG\r\n\x1a\n', 'latin1'),
  chunk('IHDR', [...longWord(width), ...longWord(height), 1, 0, 0, 0, 0]),
  chunk('IDAT', zlib.deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * height))),
  chunk('IEND', [])
])

const makePicture = ({ format = 'jpeg', width = 640, height = 480, orientation } = {}) =>
  (format === 'png' ? makePng : makeJpeg)({ width, height, orientation })

function readJpeg (bytes) {
  let orientation
  for (let at = 2; at + 9 < bytes.length; at += bytes.readUInt16BE(at + 2) + 2) {
    if (bytes[at + 1] === 0xe1) orientation = bytes.readUInt16BE(at + 4 + ORIENTATION_OFFSET)
    if (bytes[at + 1] === 0xc0) return { format: 'jpeg', width: bytes.readUInt16BE(at + 7), height: bytes.readUInt16BE(at + 5), orientation }
  }
  return null
}

// Null for a file that is no picture.
function readPicture (bytes) {
  if (bytes.toString('latin1', 1, 4) === 'PNG') return { format: 'png', width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) }
  if (bytes.toString('latin1', 0, 3) === 'GIF') return { format: 'gif', width: bytes.readUInt16LE(6), height: bytes.readUInt16LE(8) }
  return bytes[0] === 0xff ? readJpeg(bytes) : null
}

module.exports = { makePicture, readPicture }
