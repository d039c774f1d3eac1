// Chromium's PDF printer and pdf.js, in a process of their own: Jest cannot load them, and benchmarks must not count their memory.
const { fork } = require('child_process')
const { once } = require('events')

const waiting = new Map()
let worker = null
let lastId = 0

function start () {
  worker = fork(require.resolve('./pdf-worker'), { execArgv: [], serialization: 'advanced' })
  worker.on('message', ({ id, value, error }) => {
    const { resolve, reject } = waiting.get(id)
    waiting.delete(id)
    error ? reject(new Error(error)) : resolve(value)
  })
}

const remote = method => (...args) => new Promise((resolve, reject) => {
  if (!worker) start()
  waiting.set(++lastId, { resolve, reject })
  worker.send({ id: lastId, method, args })
})

async function stopPdfTools () {
  const stopping = worker
  worker = null
  stopping?.disconnect()
  if (stopping) await once(stopping, 'exit')
}

module.exports = {
  paintJpeg: remote('paintJpeg'),
  printHtml: remote('printHtml'),
  readPdf: remote('readPdf'),
  stripLinks: remote('stripLinks'),
  stopPdfTools
}
