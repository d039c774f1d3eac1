import sumBy from 'lodash/sumBy'

import { formatCount } from '@core/rules/wording'
import { refusal } from '@core/utils'

// A phone joins the PDF in memory, and Android gives each batch 30 seconds.
export const exportLimits = { items: 5000, photos: 500, textPages: 3000, textPagesOfItem: 500 }

const BATCH = { pages: 150, photos: 10 }

const CHARACTERS_PER_LINE = 90
const LINES_PER_PAGE = 45
const HEADING_LINES = 5

const textPages = ({ characters, lineBreaks }) => (characters / CHARACTERS_PER_LINE + lineBreaks) / LINES_PER_PAGE
const photosIn = size => Number(size.type === 'photo')

function refuseOver (limit, things, count, holder = 'This folder', advice = 'Move some to another folder.') {
  if (count <= limit) return
  throw refusal(`An export can have ${formatCount(limit)} ${things}. ${holder} has ${formatCount(Math.ceil(count))}. ${advice}`)
}

export const checkItemCount = count => refuseOver(exportLimits.items, 'items', count)

function cutIntoBatches (sizes) {
  const batches = [{ ids: [], pages: 0, photos: 0 }]
  for (const size of sizes) {
    const pages = textPages(size) + HEADING_LINES / LINES_PER_PAGE
    const last = batches[batches.length - 1]
    const isFull = last.ids.length && (last.pages + pages > BATCH.pages || last.photos + photosIn(size) > BATCH.photos)
    if (isFull) batches.push({ ids: [], pages: 0, photos: 0 })
    const batch = batches[batches.length - 1]
    batch.ids.push(size.id)
    batch.pages += pages
    batch.photos += photosIn(size)
  }
  return batches.map(batch => batch.ids)
}

// `sizes` come from measureFolderItems. There is always a batch, since an empty folder still has a cover.
export function planExport (sizes) {
  const photoCount = sumBy(sizes, photosIn)
  refuseOver(exportLimits.photos, 'photos', photoCount)
  for (const size of sizes) {
    refuseOver(exportLimits.textPagesOfItem, 'pages from one item', textPages(size), `“${size.title}”`, 'Split it or move it to another folder.')
  }
  refuseOver(exportLimits.textPages, 'pages of text', sumBy(sizes, textPages))
  return { batches: cutIntoBatches(sizes), photoCount }
}
