import { setAudioModeAsync } from 'expo-audio'

// Each call replaces the whole mode, and what is left out has a different default on each system.
const RESTING = {
  allowsBackgroundRecording: false,
  allowsRecording: false,
  interruptionMode: 'doNotMix',
  playsInSilentMode: true,
  shouldPlayInBackground: false,
  shouldRouteThroughEarpiece: false
}

export const setAudioMode = changes => setAudioModeAsync({ ...RESTING, ...changes })

// iOS may refuse during a call. Every use of sound sets its own mode first, so that does no harm.
export const restAudioMode = () => setAudioMode().catch(() => {})
