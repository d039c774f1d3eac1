import { ScrollView } from 'react-native'
import { useDispatch } from 'react-redux'

import { ListRow } from '@components/list-row'
import { SectionTitle } from '@components/section-title'
import { SortControl } from '@components/sort-control'
import { searchActions } from '@core/search'
import { Screen } from '@layouts/screen'
import { useOpen } from '@views/hooks'

import { version } from '../../../../package.json'
import { BackupRows } from './backup-rows'
import { PrivacyStatement } from './privacy-statement'

export function SettingsScreen () {
  const dispatch = useDispatch()
  const open = useOpen()
  return (
    <Screen isTab title='Settings'>
      <ScrollView>
        <SectionTitle title='Default sort'><SortControl label='Default sort' /></SectionTitle>
        <ListRow icon='history' title='Clear recent searches' onPress={() => dispatch(searchActions.forgetRecents())} />
        <SectionTitle title='Your library' />
        <BackupRows />
        <ListRow
          icon='database-outline'
          title='Storage'
          detail='Space used, check and erase'
          endIcon='chevron-right'
          onPress={() => open(['Storage'])}
        />
        <SectionTitle title='Privacy' />
        <PrivacyStatement />
        <SectionTitle title='About' />
        <ListRow icon='scale-balance' title='Licences' endIcon='chevron-right' onPress={() => open(['Licences'])} />
        <ListRow icon='information-outline' title='Version' detail={version} />
      </ScrollView>
    </Screen>
  )
}
