import deburr from 'lodash/deburr'
import minBy from 'lodash/minBy'

import { lengthProblem, limits } from './limits'
import { cleanLine, isBlank } from './text'

// Each has at least 3:1 contrast with white, as it also tints icons.
export const swatches = [
  { name: 'Red', color: '#D93A32' },
  { name: 'Orange', color: '#E06C0B' },
  { name: 'Yellow', color: '#B78A00' },
  { name: 'Olive', color: '#7C8F1B' },
  { name: 'Green', color: '#2E9E4F' },
  { name: 'Teal', color: '#0E9A93' },
  { name: 'Sky', color: '#1E96D6' },
  { name: 'Blue', color: '#2F5FD8' },
  { name: 'Purple', color: '#8449CC' },
  { name: 'Pink', color: '#DB4A94' },
  { name: 'Brown', color: '#8D6246' },
  { name: 'Grey', color: '#66727D' }
]

// Neighbouring swatches look alike. Five shares no factor with their number, so this order still holds them all.
const spreadColors = swatches.map((_, index) => swatches[(7 + 5 * index) % swatches.length].color)

// The colour that a new folder starts with: one that the fewest of `folders` have.
export const freshColor = folders => minBy(spreadColors, color => folders.filter(folder => folder.color === color).length)

export const folderSorts = [
  { key: 'updated', label: 'Updated' },
  { key: 'name', label: 'Name' },
  { key: 'created', label: 'Created' }
]

export const folderNameProblem = typed => isBlank(typed)
  ? 'Give the folder a name.'
  : lengthProblem('A folder name', cleanLine(typed), limits.folderName)

// Sorts as plain text the way people sort names: no case or accents, and "Week 2" before "week 10".
export const nameSortKey = name => deburr(name.normalize('NFKD').toLowerCase())
  .replace(/[٠-٩۰-۹]/g, digit => digit.charCodeAt(0) % 16)
  .replace(/0*(\d+)/g, (_, digits) => String(digits.length).padStart(2, '0') + digits)
