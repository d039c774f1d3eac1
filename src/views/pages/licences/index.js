import { useState } from 'react'
import { FlatList, StyleSheet } from 'react-native'

import { ListRow } from '@components/list-row'
import { Text } from '@components/text'
import { Screen } from '@layouts/screen'
import { colors, GUTTER } from '@styles'

function Licence ({ name, version, licence, text }) {
  const [isOpen, setIsOpen] = useState(false)
  return (
    <>
      <ListRow
        title={name}
        detail={`${version} · ${licence}`}
        endIcon={isOpen ? 'chevron-up' : 'chevron-down'}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && <Text selectable variant='small' style={styles.text}>{text}</Text>}
    </>
  )
}

export function LicencesScreen ({ navigation: { goBack } }) {
  // Required here so that the texts are not loaded at launch.
  const { packages, texts } = require('./licences.json')
  return (
    <Screen title='Licences' onBack={goBack}>
      <FlatList
        data={packages}
        keyExtractor={({ name, version }) => `${name}@${version}`}
        renderItem={({ item }) => <Licence {...item} text={texts[item.text]} />}
      />
    </Screen>
  )
}

const styles = StyleSheet.create({
  text: { padding: GUTTER, backgroundColor: colors.field }
})
