import { formatList } from '@core/rules/checklist/text-form'
import { countProgress, entriesProblem, filledEntries, isFilled } from '@core/rules/entries'
import { factBlock, html } from '@core/rules/html'
import { formatProgress } from '@core/rules/wording'

import { defineKind } from './kind'

const PREVIEW_ENTRIES = 20

const texts = entries => entries.filter(isFilled).map(entry => entry.text)

// U+FE0E keeps the ticked box from being drawn as an emoji.
const entryHtml = ({ text, done, depth }) =>
  html`<div class="entry depth-${depth} ${done && 'done'}" dir="auto"><span class="box">${done ? '☑\ufe0e' : '☐'}</span>${text}</div>`

export const checklist = defineKind({
  label: 'Checklist',
  content: item => texts(item.checklist).join('\n'),
  plainText: item => formatList(item.checklist),
  // The title would paste back as one more entry.
  copiesTitle: false,
  preview: item => texts(item.checklist.slice(0, PREVIEW_ENTRIES)).join(' · '),
  exportHtml: item => html`${factBlock(formatProgress(countProgress(item.checklist)))}${filledEntries(item.checklist).map(entryHtml)}`,
  problems: item => ({ checklist: entriesProblem(item.checklist) })
})
