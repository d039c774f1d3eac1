import { usePreventRemove } from '@react-navigation/native'
import noop from 'lodash/noop'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { Button } from '@components/button'
import { Problem } from '@components/problem'
import { Text } from '@components/text'
import { draftActions, getDraft, getIsUnsaved, getSaveStatus } from '@core/drafts'
import { failureMessage } from '@core/notices'
import { colors, GUTTER } from '@styles'
import { useHasLasted } from '@views/hooks'

// No finger gets from a key or a box to the screen's edge in less.
const FINGER_TRAVEL_MS = 100
const STATUS_WORDS = { new: 'New', saving: 'Saving…', unsaved: 'Not saved', saved: 'Saved' }

export const SaveStatus = ({ id }) => <Text variant='meta'>{STATUS_WORDS[useSelector(state => getSaveStatus(state, id))]}</Text>

// Holds Back until the draft is stored, or the owner gives it up.
export function LeaveGuard ({ id, navigation }) {
  const dispatch = useDispatch()
  const isUnsaved = useSelector(state => getIsUnsaved(state, id))

  useEffect(() => {
    if (!isUnsaved) return
    return navigation.addListener('beforeRemove', async event => {
      event.preventDefault()
      if ((await dispatch(draftActions.leave(id))).value) navigation.dispatch(event.data.action)
    })
  }, [dispatch, id, isUnsaved, navigation])

  // The swipe back of iOS must be held before it begins. That redraws every screen, and most saves are over sooner.
  usePreventRemove(useHasLasted(isUnsaved, FINGER_TRAVEL_MS), noop)
  return null
}

export function SaveFailure ({ id }) {
  const dispatch = useDispatch()
  const failure = useSelector(state => getDraft(state, id)?.failure)
  return failure && (
    <View style={styles.banner}>
      <Problem message={failureMessage('Not saved', failure)} />
      <View style={styles.buttons}>
        <Button label='Copy text' onPress={() => dispatch(draftActions.copyText(id))} />
        <Button label='Retry' onPress={() => dispatch(draftActions.save(id))} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: GUTTER, paddingTop: 6, backgroundColor: colors.accentWash },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' }
})
