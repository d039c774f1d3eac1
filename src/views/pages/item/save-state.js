import { usePreventRemove } from '@react-navigation/native'
import noop from 'lodash/noop'
import { useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector, useStore } from 'react-redux'

import { Button } from '@components/button'
import { Problem } from '@components/problem'
import { Text } from '@components/text'
import { draftActions, getDraft, getIsUnsaved, getRestingStatus, getSaveStatus } from '@core/drafts'
import { failureMessage } from '@core/notices'
import { colors, GUTTER } from '@styles'
import { useHasLasted } from '@views/hooks'

// In less time, no one reads a word, or moves a finger from a key to the screen's edge.
const MOMENT_MS = 100
const STATUS_WORDS = { new: 'New', saving: 'Saving…', unsaved: 'Not saved', saved: 'Saved' }

const useIsStillUnsaved = id => useHasLasted(getIsUnsaved, id, MOMENT_MS)

// A save that is over in a moment does not make the word blink.
export function SaveStatus ({ id }) {
  const isStillUnsaved = useIsStillUnsaved(id)
  const status = useSelector(state => {
    const current = getSaveStatus(state, id)
    return current === 'saving' && !isStillUnsaved ? getRestingStatus(state, id) : current
  })
  return <Text variant='meta'>{STATUS_WORDS[status]}</Text>
}

// Holds Back until the draft is stored, or the owner gives it up.
export function LeaveGuard ({ id, navigation }) {
  const { dispatch, getState } = useStore()
  // The swipe back of iOS must be held before it begins, which redraws every screen.
  const isSwipeHeld = useIsStillUnsaved(id)
  usePreventRemove(isSwipeHeld, noop)

  useEffect(() => navigation.addListener('beforeRemove', async event => {
    if (!isSwipeHeld && !getIsUnsaved(getState(), id)) return
    event.preventDefault()
    if ((await dispatch(draftActions.leave(id))).value) navigation.dispatch(event.data.action)
  }), [dispatch, getState, id, isSwipeHeld, navigation])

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
