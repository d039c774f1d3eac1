import { checklist } from './checklist'
import { link } from './link'
import { note } from './note'
import { pdf } from './pdf'
import { photo } from './photo'
import { voice } from './voice'

// How each item type looks. An entry has:
// - icon
// - Editor: drawn under the title and tags, with the props { id, entryId, firstInput }. Enter in the title
//   calls focus() on the ref `firstInput`.
// - Thumbnail: drawn in the item's row, with the prop { path }
// - takesFocus: true when a new item starts in the Editor and not in the title
// - addOptions: rows of the "+" menu, as { label, icon, start({ dispatch, open, place }) }
// - menuRows({ item, dispatch }): more rows for the editor's menu
export const kindViews = { note, photo, voice, pdf, link, checklist }
