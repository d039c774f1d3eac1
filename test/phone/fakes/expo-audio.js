// Follows AudioModule, AudioRecorder and AudioPlayer in the Swift and Kotlin of expo-audio 57. Steer it through ./sound.
const { randomUUID } = require('crypto')
const fs = require('fs')
const path = require('path')
const { fileURLToPath } = require('url')

const { device } = require('./device')
const { durationOf, finishedM4a, unfinishedM4a } = require('./m4a')
const { sound } = require('./sound')

const { isIos } = device

class SharedObject {
  listeners = new Set()

  addListener (name, listener) {
    const entry = { name, listener }
    this.listeners.add(entry)
    return { remove: () => this.listeners.delete(entry) }
  }

  emit (event, body) {
    Promise.resolve().then(() => this.listeners.forEach(({ name, listener }) => name === event && listener(body)))
  }

  checkAlive () {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released')
  }

  release () {
    this.isReleased = true
    sound.recorders.delete(this)
    sound.players.delete(this)
  }
}

class AudioRecorder extends SharedObject {
  state = 'idle'
  recordedMs = 0

  constructor (options) {
    super()
    if (isIos && (options.audioQuality === undefined || options.outputFormat?.length !== 4)) throw new Error('Failed to create recorder')
    this.options = options
    sound.recorders.add(this)
  }

  get isRecording () {
    this.checkAlive()
    return this.state === 'recording'
  }

  async prepareToRecordAsync () {
    if (isIos && sound.isInCall) throw new Error('Failed to configure audio session')
    if (!isIos && sound.mode.allowsBackgroundRecording && device.denied.has('notifications')) {
      throw new Error('POST_NOTIFICATIONS permission has not been granted')
    }
    if (device.isDiskFull) throw new Error('Failed to prepare recorder')
    const folder = path.join(this.options.directory === 'document' ? device.documents : device.caches, isIos ? 'ExpoAudio' : 'Audio')
    this.file = path.join(folder, `recording-${randomUUID()}${this.options.extension}`)
    fs.mkdirSync(folder, { recursive: true })
    fs.writeFileSync(this.file, '')
    this.state = 'prepared'
  }

  record ({ forDuration = Infinity } = {}) {
    if (device.denied.has('microphone')) throw new Error('Recording permission has not been granted')
    if (this.state !== 'prepared') return
    fs.writeFileSync(this.file, unfinishedM4a())
    Object.assign(this, { state: 'recording', limitMs: forDuration * 1000 })
  }

  pause () {
    if (this.state === 'recording') this.state = 'paused'
  }

  pass (ms) {
    if (this.state !== 'recording') return
    this.recordedMs = Math.min(this.limitMs, this.recordedMs + ms)
    if (this.recordedMs === this.limitMs) this.finish()
  }

  // iOS calls even a failed stop a success. The Stop button of Android's notification also ends here.
  finish () {
    const isOpen = ['recording', 'paused'].includes(this.state)
    if (isIos && !isOpen) return
    const hasFailed = isOpen && (sound.failsToStop || (!isIos && !this.recordedMs))
    if (isOpen && !hasFailed) fs.writeFileSync(this.file, finishedM4a(this.recordedMs))
    Object.assign(this, { state: 'stopped', recordedMs: 0 })
    this.emit('recordingStatusUpdate', { isFinished: true, hasError: hasFailed && !isIos })
  }

  async stop () {
    this.checkAlive()
    this.finish()
  }

  getStatus () {
    const { isRecording } = this
    const metering = sound.isInCall ? -160 : sound.decibels
    return { isRecording, durationMillis: this.recordedMs, ...(this.options.isMeteringEnabled && (isIos || isRecording) && { metering }) }
  }
}

class AudioPlayer extends SharedObject {
  positionMs = 0
  wantsToPlay = false

  constructor ({ uri }) {
    super()
    this.durationMs = durationOf(fs.readFileSync(fileURLToPath(uri)))
    sound.players.add(this)
    this.update({ error: this.durationMs ? null : 'Source error' })
  }

  get playing () { return this.wantsToPlay && this.positionMs < this.durationMs }

  update (changes) {
    this.checkAlive()
    this.emit('playbackStatusUpdate', { playing: this.playing, currentTime: this.positionMs / 1000, didJustFinish: false, error: null, ...changes })
  }

  play () {
    this.wantsToPlay = true
    this.update()
  }

  pause () {
    this.wantsToPlay = false
    this.update()
  }

  // iOS may land anywhere unless it is given no tolerance.
  async seekTo (seconds, before, after) {
    const isExact = !isIos || (before === 0 && after === 0)
    this.positionMs = Math.min(this.durationMs, seconds * 1000 + (isExact ? 0 : 700))
    this.update()
  }

  // At the end Android still wants to play, and does so after a seek.
  pass (ms) {
    if (!this.playing) return
    this.positionMs = Math.min(this.durationMs, this.positionMs + ms)
    const didJustFinish = this.positionMs === this.durationMs
    if (didJustFinish && isIos) this.wantsToPlay = false
    this.update({ didJustFinish })
  }

  remove () {}
}

module.exports = {
  AudioModule: { AudioRecorder },
  AudioQuality: { MAX: 127 },
  createAudioPlayer: source => new AudioPlayer(source),

  async setAudioModeAsync (mode) {
    if (isIos && !mode.playsInSilentMode && (mode.allowsRecording || mode.shouldPlayInBackground)) throw new Error('Impossible audio mode')
    sound.mode = mode
    if (isIos && !mode.allowsRecording) sound.recorders.forEach(recorder => recorder.finish())
  },

  async requestNotificationPermissionsAsync () {
    if (isIos) throw new Error('expo-audio: `requestNotificationPermissionsAsync` is only available on Android.')
    device.asked.push('notifications')
    return { granted: !device.denied.has('notifications') }
  }
}
