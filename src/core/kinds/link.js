import { html, textBlock } from '@core/rules/html'
import { linkHost, linkHref, parseLink } from '@core/rules/links'

import { defineKind } from './kind'

const addressAndNote = item => `${item.url ?? ''}\n${item.body}`.trim()

export const link = defineKind({
  label: 'Link',
  savesOnRequest: true,
  defaultTitle: item => linkHost(item.url),
  content: addressAndNote,
  plainText: addressAndNote,
  preview: item => `${item.url} ${item.body}`,
  exportHtml: item => html`<div class="address"><a href="${linkHref(item.url)}">${item.url}</a></div>${textBlock(item.body)}`,
  problems: (item, stored) => ({ url: parseLink(item.url ?? '', stored?.url).problem }),
  normalise: (item, stored) => ({ url: parseLink(item.url, stored?.url).url })
})
