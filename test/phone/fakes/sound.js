// The phone's sound system, which the expo-audio fake plays on. Its time moves only by sound.pass(ms).
const { device } = require('./device')

const sound = {
  pass (ms) {
    for (const user of [...sound.recorders, ...sound.players]) user.pass(ms)
  },

  // Where the sound comes out: 'speaker', 'earpiece', or null when nothing plays.
  output () {
    if (![...sound.players].some(player => player.playing)) return null
    const { allowsRecording, playsInSilentMode, shouldRouteThroughEarpiece } = sound.mode
    return shouldRouteThroughEarpiece && (!device.isIos || (allowsRecording && playsInSilentMode)) ? 'earpiece' : 'speaker'
  },

  // Neither system tells the app. iOS pauses the recorder, and Android feeds it zeros.
  startCall () {
    sound.isInCall = true
    if (device.isIos) sound.recorders.forEach(recorder => recorder.pause())
  },

  enterBackground () {
    if (!sound.mode.allowsBackgroundRecording) sound.recorders.forEach(recorder => recorder.pause())
    if (!sound.mode.shouldPlayInBackground) sound.players.forEach(player => player.pause())
  }
}

const reset = () => Object.assign(sound, {
  recorders: new Set(), players: new Set(), mode: {}, decibels: -30, isInCall: false, failsToStop: false
})
reset()
device.onReset(reset)

module.exports = { sound }
