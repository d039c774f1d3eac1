import { factBlock } from '@core/rules/html'
import { formatSize, plural } from '@core/rules/wording'

import { defineKind } from './kind'

export const pdf = defineKind({
  label: 'PDF',
  exportHtml: item => factBlock(plural(item.pageCount, 'page')),
  preview: item => `${plural(item.pageCount, 'page')} · ${formatSize(item.fileSize)}`
})
