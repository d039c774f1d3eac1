import { format } from 'date-fns/format'

import { withoutInvisibles } from '@core/rules/text'

// What Android, iOS or a computer that receives the file forbids. A leading dot would hide the file.
const ILLEGAL = /[/\\:*?"<>|\p{Cc}]|^\./gu

// With the date and the extension, the whole stays under 255 bytes.
const MAX_NAME_BYTES = 236

const countBytes = text => encodeURIComponent(text).replace(/%../g, '%').length

// Without the extension.
export function exportName (folderName, now) {
  const characters = [...withoutInvisibles(folderName).trim().replace(ILLEGAL, '_')]
  while (countBytes(characters.join('')) > MAX_NAME_BYTES) characters.pop()
  return `${characters.join('')} ${format(now, 'yyyy-MM-dd')}`
}
