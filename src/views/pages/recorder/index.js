import { CommonActions, StackActions, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { IconButton } from '@components/icon-button'
import { shieldLastTap } from '@components/tap-shield'
import { Text } from '@components/text'
import { getRecorderPhase, recorderActions } from '@core/recorder'
import { Screen } from '@layouts/screen'
import { colors, GUTTER } from '@styles'

import { Elapsed, Level } from './meter'

const STATUS_WORDS = { idle: 'Tap to record', starting: 'Starting…', recording: 'Recording', saving: 'Saving…' }

export function RecorderScreen ({ navigation, route: { params: { place } } }) {
  const dispatch = useDispatch()
  const phase = useSelector(getRecorderPhase)
  const [exit, setExit] = useState(null)
  const isIdle = phase === 'idle'

  usePreventRemove(!isIdle, () => dispatch(recorderActions.askToLeave()))
  // In an effect, so that the guard is down by then.
  useEffect(() => { if (exit) navigation.dispatch(exit) }, [exit, navigation])
  // If the screen goes without asking, as after a crash, the recording is saved.
  useEffect(() => () => { dispatch(recorderActions.stop()) }, [dispatch])

  async function record () {
    shieldLastTap()
    const { value } = await dispatch(recorderActions.record(place))
    if (value?.isLeaving) setExit(CommonActions.goBack())
    else if (value?.id) setExit(StackActions.replace('Item', { id: value.id }))
  }

  return (
    <Screen title='New voice note' onBack={() => navigation.goBack()}>
      <ScrollView contentContainerStyle={styles.recorder}>
        <Elapsed />
        <Level />
        <View style={styles.circle}>
          <IconButton
            icon={isIdle ? 'microphone' : 'stop'}
            label={isIdle ? 'Record' : 'Stop'}
            size={52}
            color={colors.onDark}
            disabled={Boolean(exit) || (!isIdle && phase !== 'recording')}
            style={styles.button}
            onPress={isIdle ? record : () => dispatch(recorderActions.stop())}
          />
        </View>
        <Text variant='empty' aria-live='polite'>{STATUS_WORDS[phase]}</Text>
      </ScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  recorder: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 24, padding: GUTTER },
  circle: { marginTop: 24, borderRadius: 56, backgroundColor: colors.accent },
  button: { width: 112, height: 112, borderRadius: 56 }
})
