import { formatDuration } from '@core/rules/wording'

import { defineKind } from './kind'

export const voice = defineKind({
  label: 'Voice note',
  preview: item => formatDuration(item.durationMs)
})
