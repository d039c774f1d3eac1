import upperFirst from 'lodash/upperFirst'
import { useDispatch } from 'react-redux'

import { Button } from '@components/button'
import { EmptyState } from '@components/empty-state'
import { startupActions } from '@core/startup'
import { errorCodes } from '@core/utils'
import { Screen } from '@layouts/screen'

// Nothing is wrong with the library in these cases, so it is not offered for replacing.
const PASSING = {
  [errorCodes.ALREADY_OPEN]: {
    icon: 'tab',
    message: 'The app is already open',
    detail: 'It is open in another tab or window. Use it there, or close it and try again.'
  },
  [errorCodes.STORAGE_FULL]: {
    icon: 'harddisk',
    message: 'Storage is full',
    detail: 'The library needs a little room to open. Free some space on this device, then try again.'
  }
}

const explain = ({ message }) => ({
  icon: 'database-alert-outline',
  message: 'The library did not open',
  detail: `${upperFirst(message).replace(/\.?$/, '.')} Your files are kept as they are.`
})

export function RecoveryScreen ({ failure }) {
  const dispatch = useDispatch()
  const canReplace = !PASSING[failure.code] && failure.code !== errorCodes.REFUSED
  return (
    <Screen title='Offline Folder Organizer'>
      <EmptyState {...PASSING[failure.code] ?? explain(failure)} action='Try again' onAction={() => dispatch(startupActions.launch())}>
        {canReplace && <Button mode='outlined' label='Restore a backup' onPress={() => dispatch(startupActions.restoreInstead())} />}
        {canReplace && <Button label='Start an empty library' onPress={() => dispatch(startupActions.startEmpty())} />}
      </EmptyState>
    </Screen>
  )
}
