// A recorder whose every take is four seconds long.
const FOLDER = 'recordings'
const DURATION_MS = 4000

const createRecorder = files => ({
  async start () {
    const writer = await files.openWriter(`${FOLDER}/take.m4a`)
    await writer.append(Buffer.from('a take'))
    await writer.close()
    let stop
    const ended = new Promise(resolve => { stop = () => resolve({ elapsedMs: DURATION_MS }) })
    return { stop, ended }
  },

  async collect () {
    const [found] = await files.list(FOLDER)
    return found ? { path: `${FOLDER}/${found.name}`, durationMs: DURATION_MS } : null
  },

  clear: () => files.remove(FOLDER)
})

module.exports = { createRecorder }
