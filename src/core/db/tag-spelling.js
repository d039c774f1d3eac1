// A tag stored under other rules could not be typed or picked again, and would get a twin.
import uniq from 'lodash/uniq'

import { respellTag } from '@core/rules/tags'

import { readItems } from './item-reads'
import { addToIndex, batchIds, removeFromIndex } from './search-index'
import { IN_LIST } from './sql'
import { changeTags } from './tags'

export const listMisspeltTags = async tx =>
  (await tx.all('SELECT id, name FROM tag')).filter(({ name }) => respellTag(name) !== name).map(({ id }) => id)

// It is not an edit, so dates and activity stay as they are.
export async function respellTags (tx, tagIds) {
  const tagged = await tx.all(`SELECT DISTINCT itemId AS id FROM itemTag WHERE tagId ${IN_LIST}`, [JSON.stringify(tagIds)])
  for (const ids of batchIds(tagged)) {
    const stored = await readItems(tx, ids)
    const items = stored.map(item => ({ ...item, tags: uniq(item.tags.map(respellTag)).sort() }))
    await removeFromIndex(tx, ids)
    for (const [index, item] of items.entries()) await changeTags(tx, item, stored[index].tags)
    await addToIndex(tx, items)
  }
}
