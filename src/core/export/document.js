import { format } from 'date-fns/format'
import compact from 'lodash/compact'

import { kinds, shownTitle } from '@core/kinds'
import { formatFullMoment } from '@core/rules/dates'
import { factBlock, html, trusted } from '@core/rules/html'
import { plural } from '@core/rules/wording'

import { STYLES } from './styles'

// The phones' renderers have scripts and file access turned on.
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:"

// An item with less text than this moves to the next page rather than split.
const SHORT = { characters: 600, lines: 10 }

const isShort = text => text.length <= SHORT.characters && text.split('\n').length <= SHORT.lines

const coverHtml = ({ folder, now }) => html`<section class="cover">
<div class="swatch"></div>
<h1 dir="auto">${folder.name}</h1>
${factBlock(format(now, 'd MMMM yyyy'))}${factBlock(plural(folder.itemCount, 'item'))}
</section>`

function detailsOf ({ pinned, createdAt, updatedAt }) {
  const [created, updated] = [createdAt, updatedAt].map(formatFullMoment)
  return compact([pinned && 'Pinned', `Created ${created}`, updated !== created && `Updated ${updated}`]).join(' · ')
}

const tagsHtml = tags => tags.length > 0 && html`<div class="tags">${tags.map(tag => html`<span class="tag" dir="auto">${tag}</span> `)}</div>`

function itemHtml (item) {
  const kind = kinds[item.type]
  return html`<section class="item ${isShort(kind.plainText(item)) && 'whole'}">
<header><div class="label"><b>${kind.label}</b> · ${detailsOf(item)}</div><h2 dir="auto">${shownTitle(item)}</h2>${tagsHtml(item.tags)}</header>
${kind.exportHtml(item)}
</section>`
}

// One batch as a whole document. A photo item carries its `picture`. `pageStyle` is the printer's rule for paper and margins.
export const buildDocument = ({ folder, now, name, pageStyle, hasCover, items }) => String(html`<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${name}</title>
<style>${trusted(pageStyle + STYLES)}</style>
</head>
<body style="--folder:${folder.color}">${hasCover && coverHtml({ folder, now })}${items.map(itemHtml)}</body>
</html>`)
