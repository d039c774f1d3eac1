import { ScrollView } from 'react-native'
import { useDispatch } from 'react-redux'

import { BackupRows } from '@components/backup-rows'
import { ListRow } from '@components/list-row'
import { PrivacyStatement } from '@components/privacy-statement'
import { SectionTitle } from '@components/section-title'
import { SortControl } from '@components/sort-control'
import { searchActions } from '@core/search'
import { Screen } from '@layouts/screen'
import { useOpen } from '@views/hooks'

import { version } from '../../../../package.json'

export function SettingsScreen () {
  const dispatch = useDispatch()
  const open = useOpen()
  return (
    <Screen isTab title='Settings'>
      <ScrollView>
        <SectionTitle title='Default sort'><SortControl label='Default sort' /></SectionTitle>
        <ListRow icon='history' title='Clear recent searches' onPress={() => dispatch(searchActions.forgetRecents())} />
        <SectionTitle title='Backup' />
        <BackupRows />
        <SectionTitle title='Privacy' />
        <PrivacyStatement />
        <ListRow
          icon='shield-lock-outline'
          title='Storage and privacy'
          detail='Space used, Check library and Erase everything'
          endIcon='chevron-right'
          onPress={() => open(['Storage'])}
        />
        <SectionTitle title='About' />
        <ListRow icon='scale-balance' title='Licences' endIcon='chevron-right' onPress={() => open(['Licences'])} />
        <ListRow icon='information-outline' title='Version' detail={version} />
      </ScrollView>
    </Screen>
  )
}
