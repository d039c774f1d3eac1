import compact from 'lodash/compact'

import { plural } from '@core/rules/wording'

const NAMED_ITEMS = 5

const CLOSE = { key: 'close', label: 'Close' }

export const DAMAGE_QUESTION = {
  title: 'The database is damaged',
  message: 'Some items may not open or save. Export or copy what still opens. Then Recover lets you restore a backup, and keeps the damaged files.',
  choices: [{ key: 'recover', label: 'Recover' }, CLOSE]
}

function describeMissing (items) {
  const names = items.slice(0, NAMED_ITEMS).map(({ title, folderName }) => `• ${title}, in ${folderName}`)
  const rest = items.length > NAMED_ITEMS && `• and ${plural(items.length - NAMED_ITEMS, 'other')}`
  return compact([`The file of ${plural(items.length, 'item')} is missing or incomplete:`, ...names, rest]).join('\n')
}

export const describeFindings = ({ wasIndexRebuilt, missing, strayCount }) => ({
  title: missing.length ? 'Some files are missing' : wasIndexRebuilt ? 'The library was repaired' : 'The library is sound',
  message: compact([
    wasIndexRebuilt ? 'The database is in order. The search index was not, and has been rebuilt.' : 'The database and the search index are in order.',
    missing.length ? describeMissing(missing) : 'Every photo, voice note and PDF has its file.',
    strayCount && `Found and kept: ${plural(strayCount, 'file')} that no item uses.`
  ]).join('\n\n'),
  choices: wasIndexRebuilt ? [CLOSE] : [{ key: 'rebuild', label: 'Rebuild index' }, CLOSE]
})
