// What may stand before an entry's words: one bullet or number, then one box.
const SYMBOL = /^[•◦‣⁃∙·●○▪▫■◆◇❖➢➤►▸・\uf0a7\uf0b7\uf0d8\uf076\uf0fc①-⑳][\ufe0e\ufe0f]?/
// These also begin words and numbers, as in "-18 °C", so a space must follow.
const DASH = /^[-*+‐‑‒–—](?=\s|$|\[[ xX]\])/
// Word's bullets are letters of a symbol font.
const WORD_BULLET = /^[o§Øüv](?=\t|\s{3})/
const NUMBER = /^(?:\p{Nd}{1,3}(?:\.[1-9]\d?)*[.)](?=\s)|\(\d{1,2}\)(?=\s)|\p{Nd}{1,3}\)(?=\p{L})|（?\p{Nd}{1,3}[、．）](?!\p{Nd}))/u
const LETTER = /^\(?(?:[a-z]|[ivx]{2,5})(?:\)(?=\s)|\.(?=\t))/i
const CERTAIN = [SYMBOL, DASH, WORD_BULLET, NUMBER, LETTER]

// "E. coli", "1984. A novel" and "-ing forms" only look like markers. They count when another line carries on the series.
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii', 'xiii', 'xiv', 'xv', 'xvi', 'xvii', 'xviii', 'xix', 'xx']
const SERIES = [
  { pattern: /^(\d{1,4})(?:[.)](?=\s)|\.(?=\p{L}))/u, rank: Number },
  { pattern: /^([a-z])\.(?=\s)/i, rank: letter => parseInt(letter, 36) - 9 },
  { pattern: /^([ivx]+)\.(?=\s)/i, rank: numeral => ROMAN.indexOf(numeral.toLowerCase()) + 1 }
]
const SECTION = /^(\d{1,2})(?:\.\d{1,2})+(?=\s)/
const TIGHT_DASH = /^-(?=\p{L}{2})/u

const BOX = /^(?:\[(?:\s?|\s?([xX✓✔])\s?)\](?![([])|(?:[☐□▢❏❑◻⬜🔲]|([☑☒✓✔✅🗹]))[\ufe0e\ufe0f]?)/u

function seriesIn (lines, { pattern, rank }) {
  const rankOf = line => {
    const match = pattern.exec(line)
    return match ? rank(match[1]) : 0
  }
  const ranks = new Set(lines.map(rankOf))
  let length = 0
  while (ranks.has(length + 1)) length++
  return line => length > 1 && rankOf(line) > 0 && rankOf(line) <= length ? pattern : null
}

// Gives a function that splits one of `lines`, which have no indentation, into its marker's meaning and its words.
export function createMarkerReader (lines) {
  const series = SERIES.map(kind => seriesIn(lines, kind))
  const patterns = lines.filter(line => TIGHT_DASH.test(line)).length > 1 ? [...CERTAIN, TIGHT_DASH] : CERTAIN
  // "2.1" numbers a line only in a list that has a "2." and a "2.1"; "1.5 l milk" is an amount.
  const starts = new Set(lines.map(line => line.split(/\s/, 1)[0]))
  const section = line => {
    const chapter = SECTION.exec(line)?.[1]
    return starts.has(`${chapter}.`) && (starts.has(`${chapter}.1`) || starts.has(`${chapter}.1.`)) ? SECTION : null
  }
  return line => {
    const bullet = patterns.find(pattern => pattern.test(line)) ?? [...series, section].map(match => match(line)).find(Boolean)
    const rest = bullet ? line.replace(bullet, '').trimStart() : line
    const box = BOX.exec(rest)
    return {
      text: box ? rest.slice(box[0].length).trimStart() : rest,
      done: Boolean(box?.[1] ?? box?.[2]),
      isMarked: Boolean(bullet ?? box)
    }
  }
}
