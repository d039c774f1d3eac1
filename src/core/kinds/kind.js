import { formatMoment } from '@core/rules/dates'
import { textBlock } from '@core/rules/html'

// What an item type does unless it says otherwise.
export const defineKind = ({ label, ...own }) => ({
  label,
  bodyName: 'A note',
  // True where the editor has a Save button, and half-typed input must not be stored.
  savesOnRequest: false,
  defaultTitle: item => `${label} ${formatMoment(item.createdAt)}`,
  // The text, besides title and tags, that search covers.
  content: item => item.body,
  // The text that a list row shows the start of.
  preview: item => item.body,
  // What Copy text puts under the title.
  plainText: item => item.body,
  copiesTitle: true,
  // What an export prints under the title.
  exportHtml: item => textBlock(item.body),
  problems: () => ({}),
  normalise: () => ({}),
  ...own
})
