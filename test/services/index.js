// The services that the core needs in plain Node, over real files under `directory`.
const { randomUUID } = require('crypto')

const { createDocuments } = require('./documents')
const { createFiles } = require('./files')
const { createPhotos } = require('./photos')
const { createRecorder } = require('./recorder')
const { createSqlite } = require('./sqlite')

function createLifecycle () {
  const listeners = new Set()
  return {
    isAwake: false,
    keepAwake (isOn) { this.isAwake = isOn },
    isWarningBeforeExit: false,
    warnBeforeExit (isOn) { this.isWarningBeforeExit = isOn },
    announce: state => listeners.forEach(listener => listener(state)),
    subscribe (listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    }
  }
}

const createServices = directory => ({
  sqlite: createSqlite(directory),
  files: createFiles(directory),
  documents: createDocuments(directory, createFiles(directory)),
  photos: createPhotos(createFiles(directory)),
  recorder: createRecorder(createFiles(directory)),
  clock: { now: Date.now },
  ids: { newId: () => randomUUID() },
  lifecycle: createLifecycle(),
  clipboard: { text: null, async copy (text) { this.text = text } }
})

module.exports = { createServices }
