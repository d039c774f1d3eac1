import { useDispatch } from 'react-redux'

import { EmptyState } from '@components/empty-state'
import { startupActions } from '@core/startup'
import { Screen } from '@layouts/screen'

export function RecoveryScreen ({ failure }) {
  const dispatch = useDispatch()
  return (
    <Screen title='Offline Folder Organizer'>
      <EmptyState message='The library did not open' detail={failure.message} action='Try again' onAction={() => dispatch(startupActions.launch())} />
    </Screen>
  )
}
