import sumBy from 'lodash/sumBy'

import { html, trusted } from './html'

// Heights are in widths of the text, since the renderers disagree on the size of a pixel.
const PAGE_HEIGHT = 1.41
const LINE_HEIGHT = 0.04

// A longer caption runs on to the next page.
const MAX_CAPTION_LINES = 12

// Errs towards more lines, for scripts with wide letters.
const countLines = (text, lineLength) => text ? sumBy(text.split('\n'), line => Math.ceil(line.length / lineLength) || 1) : 0

// As wide as the page, unless it must be narrower to share one page with its title, tags and caption.
function widthPercent ({ picture, title, tags, body }) {
  const lines = (countLines(title, 34) || 1) + countLines(tags.join('   '), 45) + Math.min(MAX_CAPTION_LINES, countLines(body, 46))
  return Math.min(100, 100 * (PAGE_HEIGHT - lines * LINE_HEIGHT) * picture.width / picture.height)
}

export const pictureBlock = item => item.picture
  ? html`<img alt="" style="width:${widthPercent(item).toFixed(3)}%" src="${trusted(item.picture.dataUri)}">`
  : html`<div class="missing">This photo is missing or cannot be read</div>`
