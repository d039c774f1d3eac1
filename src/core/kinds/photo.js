import { defineKind } from './kind'

export const photo = defineKind({ label: 'Photo', bodyName: 'A caption' })
