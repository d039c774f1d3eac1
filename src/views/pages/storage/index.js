import { ScrollView } from 'react-native'
import { useDispatch } from 'react-redux'

import { BackupRows } from '@components/backup-rows'
import { ListRow } from '@components/list-row'
import { PrivacyStatement } from '@components/privacy-statement'
import { SectionTitle } from '@components/section-title'
import { startupActions } from '@core/startup'
import { storageActions } from '@core/storage'
import { Screen } from '@layouts/screen'
import { colors } from '@styles'

import { SetAsideRow, SpaceUsed } from './space-used'

export function StorageScreen ({ navigation }) {
  const dispatch = useDispatch()
  return (
    <Screen title='Storage and privacy' onBack={() => navigation.goBack()}>
      <ScrollView>
        <SectionTitle title='Privacy' />
        <PrivacyStatement />
        <SectionTitle title='Space used' />
        <SpaceUsed />
        <SectionTitle title='Backup' />
        <BackupRows />
        <SectionTitle title='Library' />
        <ListRow
          icon='database-check-outline'
          title='Check library'
          detail='The database, the search index and the files'
          onPress={() => dispatch(storageActions.check())}
        />
        <SetAsideRow />
        <ListRow
          icon='delete-forever-outline'
          iconColor={colors.accentDeep}
          title='Erase everything'
          detail='Every folder, item, file and setting'
          onPress={() => dispatch(startupActions.eraseEverything())}
        />
      </ScrollView>
    </Screen>
  )
}
