import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { Icon } from '@components/icon'
import { Tappable } from '@components/tappable'
import { Text } from '@components/text'
import { checklistActions, getListProgress, getView } from '@core/checklists'
import { formatCount } from '@core/rules/wording'
import { colors, GUTTER } from '@styles'

import { useControls } from './controls'
import { LINE_ROW } from './row-heights'

export function TickedHeading () {
  const { id, dispatch } = useControls()
  const { isFolded } = useSelector(state => getView(state, id))
  const count = useSelector(state => getListProgress(state, id).doneCount)
  return (
    <Tappable aria-expanded={!isFolded} style={styles.heading} onPress={() => dispatch(checklistActions.sessionChanged({ id, isFolded: !isFolded, cursor: null }))}>
      <Icon name={isFolded ? 'chevron-right' : 'chevron-down'} color={colors.secondary} />
      <Text variant='label' color={colors.secondary}>{formatCount(count)} ticked</Text>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 10, minHeight: LINE_ROW, paddingHorizontal: GUTTER, backgroundColor: colors.rule }
})
