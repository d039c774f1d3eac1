// The names and sizes inside a backup. docs/backup.md describes them, and every later release must read them.
export const APP = 'offline-folder-organizer'
export const FORMAT = 1
export const MANIFEST = 'organizer-backup.json'
export const SECTIONS = ['folders', 'items', 'activity']

// One part is in memory at a time. The largest possible checklist fits in MAX_PART_BYTES.
export const PART = { items: 500, characters: 1e6, rows: 5000 }
export const MAX_PART_BYTES = 80e6

export const partName = (section, number) => `${section}/${String(number).padStart(4, '0')}.json`

// The first is used for a file with any other extension.
const EXTENSIONS = { photo: ['jpg', 'png'], voice: ['m4a', 'webm'], pdf: ['pdf'] }

export const hasFile = type => type in EXTENSIONS

// No character of `formerName` reaches the path.
export const mediaPath = (id, type, formerName) =>
  `media/${id}.${EXTENSIONS[type].find(extension => formerName?.endsWith(`.${extension}`)) ?? EXTENSIONS[type][0]}`

export const README = `This is a backup of Offline Folder Organizer. To restore it, choose Settings, then Restore.

${MANIFEST}  the date, the settings and the number of parts
folders/               the folders
items/                 every item with its text, tags and checklist entries
media/                 photos, recordings and PDFs, named in each item's "file"
activity/              when items were created, edited and deleted

The .json files open in any text editor. Times are milliseconds since 1 January 1970, UTC.
`
