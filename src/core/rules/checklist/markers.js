// What may stand before an entry's words: one bullet or number, then one box.
const SYMBOL = /^[•◦‣⁃∙·⦁∘●○◉◯▪▫■◼◾◽◆◇❖🔹🔸➢➤►▸・①-⑳❶-❿][\ufe0e\ufe0f]?/u
// Word's picture bullets arrive as private characters, and so do its boxes.
const WINGDING = /^(?![\uf06f\uf0a8\uf0fd\uf0fe])[\uf020-\uf0ff]/
// These also begin words and numbers, as in "-18 °C", so a space must follow.
const DASH = /^[-*+‐‑‒–—―－＊](?=\s|$|\[[ xX]\])/
// Word's bullets are letters of a symbol font.
const WORD_BULLET = /^[o§Øüv](?=\t|\s{3})/
const NUMBER = /^(?:\p{Nd}{1,3}(?:\.[1-9]\d?)*(?:\.[-)]|[.)])(?=\s)|\(\d{1,2}\)(?=\s)|\p{Nd}{1,3}\)(?=\p{L})|（?\p{Nd}{1,3}[、．）](?!\p{Nd}))/u
const LETTER = /^(?!\(x\))\(?(?:[a-z]|[ivx]{2,5})(?:\)(?=\s)|\.(?=\t))/i
const CERTAIN = [SYMBOL, WINGDING, DASH, WORD_BULLET, NUMBER, LETTER]

// "E. coli", "1984. A novel" and "-ing forms" only look like markers. They count when another line carries on the series.
const ROMAN = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x', 'xi', 'xii', 'xiii', 'xiv', 'xv', 'xvi', 'xvii', 'xviii', 'xix', 'xx']
const SERIES = [
  { pattern: /^(\d{1,4})(?:[.)](?=\s|$)|\.(?=\p{L}))/u, rank: Number },
  { pattern: /^(\d\ufe0f?\u20e3|🔟)/u, rank: keycap => parseInt(keycap) || 10 },
  { pattern: /^([一二三四五六七八九十])、/, rank: numeral => '一二三四五六七八九十'.indexOf(numeral) + 1 },
  { pattern: /^([a-z])\.(?=\s)/i, rank: letter => parseInt(letter, 36) - 9 },
  { pattern: /^\(?([ivx]+)[.)](?=\s)/i, rank: numeral => ROMAN.indexOf(numeral.toLowerCase()) + 1 }
]
const SECTION = /^(\d{1,2})(?:\.\d{1,2})+(?=\s)/
// These count when they begin more than one line.
const REPEATED = [/^-(?=\p{L}{2})/u, /^(?:[→⇒➔➡▶][\ufe0e\ufe0f]?|[-=]>|--)(?=\s)/]
// "2 - milk" may be an amount, unless such lines count 1, 2, 3.
const COUNTED = /^(\d{1,4})(?: [-–]|:)(?=\s+[^\s\d])/

const BRACKETS = /^(?:[[［【][\s_]{0,2}(?:([xXхХｘＸ×√✓✔])\ufe0f?\s?)?[\]］】](?![([])|\((?:([xX])| )\)(?=\s))/
const DRAWN_BOX = /^(?:[☐□▢❏❑◻⬜🔲\uf06f\uf0a8]|([☑☒✓✔✅🗹\uf0fd\uf0fe]))[\ufe0e\ufe0f]?/u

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
  const patterns = [...CERTAIN, ...REPEATED.filter(pattern => lines.filter(line => pattern.test(line)).length > 1)]
  const counts = lines.flatMap(line => COUNTED.exec(line)?.[1] ?? [])
  if (counts.length > 1 && counts.every((count, index) => Number(count) === index + 1)) patterns.push(COUNTED)
  // "2.1" numbers a line only in a list that has a "2." and a "2.1"; "1.5 l milk" is an amount.
  const starts = new Set(lines.map(line => line.split(/\s/, 1)[0]))
  const section = line => {
    const chapter = SECTION.exec(line)?.[1]
    return starts.has(`${chapter}.`) && (starts.has(`${chapter}.1`) || starts.has(`${chapter}.1.`)) ? SECTION : null
  }
  return line => {
    const bullet = patterns.find(pattern => pattern.test(line)) ?? [...series, section].map(match => match(line)).find(Boolean)
    const rest = bullet ? line.replace(bullet, '').trimStart() : line
    const box = BRACKETS.exec(rest) ?? DRAWN_BOX.exec(rest)
    return {
      text: box ? rest.slice(box[0].length).trimStart() : rest,
      done: Boolean(box?.[1] ?? box?.[2]),
      isMarked: Boolean(bullet ?? box)
    }
  }
}
