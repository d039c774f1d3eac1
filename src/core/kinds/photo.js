import { textBlock } from '@core/rules/html'
import { pictureBlock } from '@core/rules/picture-html'

import { defineKind } from './kind'

export const photo = defineKind({
  label: 'Photo',
  bodyName: 'A caption',
  exportHtml: item => [pictureBlock(item), textBlock(item.body)]
})
