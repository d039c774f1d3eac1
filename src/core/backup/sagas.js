import { onFirst } from '@core/utils'

import { backupActions } from './actions'
import { backUp } from './back-up'
import { restoreBackup } from './restore'

export const backupSagas = [
  onFirst(backupActions.backUp, backUp, { lead: 'Not backed up' }),
  onFirst(backupActions.restore, () => restoreBackup(), { lead: 'Not restored' })
]
