import { formatSize, plural } from '@core/rules/wording'

import { defineKind } from './kind'

export const pdf = defineKind({
  label: 'PDF',
  preview: item => `${plural(item.pageCount, 'page')} · ${formatSize(item.fileSize)}`
})
