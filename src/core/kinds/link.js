import { linkHost, parseLink } from '@core/rules/links'

import { defineKind } from './kind'

const addressAndNote = item => `${item.url ?? ''}\n${item.body}`.trim()

export const link = defineKind({
  label: 'Link',
  savesOnRequest: true,
  defaultTitle: item => linkHost(item.url),
  content: addressAndNote,
  plainText: addressAndNote,
  preview: item => `${item.url} ${item.body}`,
  problems: item => ({ url: parseLink(item.url ?? '').problem }),
  normalise: item => ({ url: parseLink(item.url).url })
})
