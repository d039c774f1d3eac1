import { factBlock } from '@core/rules/html'
import { formatDuration } from '@core/rules/wording'

import { defineKind } from './kind'

export const voice = defineKind({
  label: 'Voice note',
  exportHtml: item => factBlock(`Duration ${formatDuration(item.durationMs)}`),
  preview: item => formatDuration(item.durationMs)
})
