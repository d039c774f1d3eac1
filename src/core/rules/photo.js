export const MAX_PHOTO_PIXELS = 12_000_000

// The longest side that every browser's canvas can hold.
const MAX_SIDE = 32767

export const PHOTO_HEADER_BYTES = 21

// Limits the pixel count and not the longer side, so that a long screenshot stays legible. Never enlarges.
export function fitWithin ({ width, height }, maxPixels) {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)), Math.min(MAX_SIDE, maxPixels) / Math.max(width, height))
  const scaled = side => Math.max(1, Math.floor(side * scale + 1e-9))
  return { width: scaled(width), height: scaled(height) }
}

const JPEG = { extension: 'jpg', mimeType: 'image/jpeg', ending: [0xff, 0xd9] }
const PNG = { extension: 'png', mimeType: 'image/png', ending: [0xae, 0x42, 0x60, 0x82] }

const WEBP_ALPHA_FLAG = 0x10

function isOpaque (header) {
  const has = (offset, text) => [...text].every((character, index) => header[offset + index] === character.charCodeAt(0))
  return has(0, '\xff\xd8') || has(4, 'ftyphei') || has(8, 'WEBPVP8 ') || (has(8, 'WEBPVP8X') && !(header[20] & WEBP_ALPHA_FLAG))
}

// Goes by the first bytes, since names and types lie. JPEG turns transparency black, so all that may have some is PNG.
export const storedFormat = header => isOpaque(header) ? JPEG : PNG
