import { useDispatch, useSelector } from 'react-redux'

import { backupActions } from '@core/backup'
import { getPreferences } from '@core/preferences'
import { formatFullMoment } from '@core/rules/dates'

import { ListRow } from './list-row'

export function BackupRows () {
  const dispatch = useDispatch()
  const { lastBackupAt } = useSelector(getPreferences)
  return (
    <>
      <ListRow
        icon='archive-arrow-up-outline'
        title='Back up'
        detail={lastBackupAt ? `Last backup: ${formatFullMoment(Number(lastBackupAt))}` : 'No backup yet'}
        onPress={() => dispatch(backupActions.backUp())}
      />
      <ListRow
        icon='archive-arrow-down-outline'
        title='Restore'
        detail='Adds what is missing, and deletes nothing'
        onPress={() => dispatch(backupActions.restore())}
      />
    </>
  )
}
