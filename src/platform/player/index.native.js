import { createAudioPlayer } from 'expo-audio'

import { restAudioMode, setAudioMode } from './audio-mode'

let opened = null

// On Android the route is the whole phone's, so other apps would play through the earpiece too.
async function giveRouteBack (holder) {
  if (!holder.isRouted) return
  holder.isRouted = false
  await restAudioMode()
}

export const player = {
  open (uri, report) {
    const native = createAudioPlayer({ uri }, { updateInterval: 200 })
    const subscription = native.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish, error }) => {
      if (error) return report({ isPlaying: false, hasFailed: true })
      report({ isPlaying: playing, positionMs: currentTime * 1000 })
      if (!didJustFinish) return
      // Without the pause, Android would play again after any seek.
      player.pause()
      player.seek(0)
    })
    opened = { native, subscription, isRouted: false }
  },

  play () { opened?.native.play() },

  async pause () {
    if (!opened) return
    opened.native.pause()
    await giveRouteBack(opened)
  },

  // Without the two zeros, iOS may land anywhere near.
  seek: positionMs => opened?.native.seekTo(positionMs / 1000, 0, 0),

  // iOS has an earpiece only in the mode that also records. Both systems prefer headphones by themselves.
  async setRoute (route) {
    if (!opened) return
    const isEarpiece = route === 'earpiece'
    opened.isRouted = true
    await setAudioMode({ shouldPlayInBackground: true, allowsRecording: isEarpiece, shouldRouteThroughEarpiece: isEarpiece })
  },

  async close () {
    if (!opened) return
    const closing = opened
    opened = null
    closing.subscription.remove()
    closing.native.pause()
    closing.native.remove()
    closing.native.release()
    await giveRouteBack(closing)
  }
}
