import { listFolderItems, listPinnedItems } from '@core/db/item-reads'
import { createPagedList } from '@core/utils'

import { createSummary } from './item'

// Its filter is { folderId, tags }.
export const itemList = createPagedList('itemList', listFolderItems, createSummary)

export const pinnedList = createPagedList('pinnedList', listPinnedItems, createSummary)
