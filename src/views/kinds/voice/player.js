import clamp from 'lodash/clamp'
import { useEffect } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSelector, useStore } from 'react-redux'

import { EmptyState } from '@components/empty-state'
import { IconButton } from '@components/icon-button'
import { Segments } from '@components/segments'
import { Text } from '@components/text'
import { getPlayback, getPosition, playbackActions } from '@core/playback'
import { getPreferences } from '@core/preferences'
import { colors, GUTTER } from '@styles'

import { Timeline } from './timeline'

const SKIP_MS = 15000
const ROUTES = [{ key: 'speaker', label: 'Speaker' }, { key: 'earpiece', label: 'Earpiece' }]

export function Player ({ uri, durationMs }) {
  const { dispatch, getState } = useStore()
  const { isPlaying, hasFailed, hasEarpiece } = useSelector(getPlayback)
  const route = useSelector(state => getPreferences(state).audioRoute)
  const seek = positionMs => dispatch(playbackActions.seek(clamp(positionMs, 0, durationMs)))
  const skip = ms => seek(getPosition(getState()) + ms)

  useEffect(() => {
    dispatch(playbackActions.open(uri))
    return () => { dispatch(playbackActions.close(uri)) }
  }, [dispatch, uri])

  if (hasFailed) return <EmptyState icon='file-alert-outline' message="This recording can't be played" />
  return (
    <ScrollView contentContainerStyle={styles.player} keyboardShouldPersistTaps='handled'>
      <View style={styles.buttons}>
        <IconButton icon='rewind-15' label='Back 15 seconds' size={32} color={colors.secondary} onPress={() => skip(-SKIP_MS)} />
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          size={40}
          style={styles.play}
          onPress={() => dispatch(isPlaying ? playbackActions.pause() : playbackActions.play())}
        />
        <IconButton icon='fast-forward-15' label='Forward 15 seconds' size={32} color={colors.secondary} onPress={() => skip(SKIP_MS)} />
      </View>
      <Timeline durationMs={durationMs} onSeek={seek} />
      <View>
        <Segments label='Sound output' options={ROUTES} value={route} onChange={key => dispatch(playbackActions.chooseRoute(key))} />
      </View>
      <Text variant='small' aria-live='polite' style={styles.hint}>
        {route === 'earpiece' && !hasEarpiece ? 'The earpiece needs a phone.' : ''}
      </Text>
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  player: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: GUTTER },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 28 },
  play: { width: 76, height: 76, borderRadius: 38, borderWidth: 1, borderColor: colors.text },
  hint: { minHeight: 20, textAlign: 'center' }
})
