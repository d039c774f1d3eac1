import { listFolders } from '@core/db/folders'
import { createPagedList } from '@core/utils'

import { createFolder } from './folder'

// Its filter is { sort }.
export const folderList = createPagedList('folderList', listFolders, createFolder)
