import { defineKind } from './kind'

export const note = defineKind({ label: 'Note' })
