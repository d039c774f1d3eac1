import { entriesProblem, isFilled } from '@core/rules/entries'

import { defineKind } from './kind'

const PREVIEW_ENTRIES = 20

const texts = entries => entries.filter(isFilled).map(entry => entry.text)

export const checklist = defineKind({
  label: 'Checklist',
  content: item => texts(item.checklist).join('\n'),
  plainText: item => texts(item.checklist).join('\n'),
  preview: item => texts(item.checklist.slice(0, PREVIEW_ENTRIES)).join(' · '),
  problems: item => ({ checklist: entriesProblem(item.checklist) })
})
