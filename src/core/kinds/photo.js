import { html, textBlock, trusted } from '@core/rules/html'

import { defineKind } from './kind'

// Of the text's width, as the renderers disagree on the size of a pixel. It leaves room on the page for the heading.
const TALLEST = 4 / 3

const MISSING = html`<div class="missing">This photo is missing or cannot be read</div>`

const pictureHtml = ({ dataUri, width, height }) =>
  html`<img alt="" style="width:${Math.min(100, 100 * TALLEST * width / height).toFixed(3)}%" src="${trusted(dataUri)}">`

export const photo = defineKind({
  label: 'Photo',
  bodyName: 'A caption',
  exportHtml: item => html`${item.picture ? pictureHtml(item.picture) : MISSING}${textBlock(item.body)}`
})
