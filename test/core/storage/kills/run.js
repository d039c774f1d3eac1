// Kills the workload at random moments, always on the same library, and checks what each kill left.
// Usage: node run.js KILLS [LIBRARIES]
require('../../../../scripts/register')
const assert = require('assert')
const { fork } = require('child_process')
const { once } = require('events')
const fs = require('fs')
const os = require('os')
const { join } = require('path')
const readline = require('readline')
const { isDeepStrictEqual } = require('util')

const { launchApp } = require('../../../services/app')
const { assertSound, digest, readAllItems } = require('../inspect')
const { afterStep, below, EMPTY } = require('./model')

const MOST_STEPS = 12
const LONGEST_DELAY_MS = 25

const tally = { kills: 0, acknowledged: 0, interrupted: {} }

// Gives the models that the library may now match: without the step that was under way, or with it.
async function workAndKill (directory, model) {
  const child = fork(join(__dirname, 'workload.js'), { stdio: ['ignore', 'pipe', 'inherit', 'ipc'] })
  const exit = once(child, 'exit')
  child.send({ directory, model })
  let stepsLeft = below(MOST_STEPS)
  let step = null
  const withStep = () => step.kind === 'launch' ? model : afterStep(model, step)
  for await (const line of readline.createInterface(child.stdout)) {
    const message = JSON.parse(line)
    if (message === 'done') {
      model = withStep()
      if (step.kind !== 'launch') tally.acknowledged++
      step = null
    } else {
      step = message
      if (stepsLeft-- === 0) setTimeout(() => child.kill('SIGKILL'), below(LONGEST_DELAY_MS))
    }
  }
  assert.strictEqual((await exit)[1], 'SIGKILL', `the workload failed at ${JSON.stringify(step)}`)
  tally.kills++
  if (!step) return [model]
  tally.interrupted[step.kind] = (tally.interrupted[step.kind] ?? 0) + 1
  return [model, withStep()]
}

// Launches a copy, so that the next workload meets what the kill left, and can be killed while it recovers.
async function readModel (directory) {
  const copy = `${directory}-copy`
  fs.cpSync(directory, copy, { recursive: true })
  const app = await launchApp(copy)
  assert(app.launch.ok, app.launch.error?.message)
  await assertSound(app)
  const folders = (await app.sql('SELECT name, color FROM folder')).map(({ name, color }) => [name, color])
  const items = (await readAllItems(app)).map(({ title, folder, type, pinned, file, body, tags, checklist }) =>
    [title, { folder, type, pinned, file, body: digest(body), tags, checklist }])
  await app.close()
  fs.rmSync(copy, { recursive: true })
  return { folders: Object.fromEntries(folders), items: Object.fromEntries(items) }
}

async function killRepeatedly (directory, takeTurn) {
  fs.mkdirSync(directory)
  let model = EMPTY
  while (takeTurn()) {
    const allowed = await workAndKill(directory, model)
    model = await readModel(directory)
    if (!allowed.some(candidate => isDeepStrictEqual(model, candidate))) assert.deepStrictEqual(model, allowed[0])
  }
}

async function main (kills, libraries = 1) {
  const root = fs.mkdtempSync(join(os.tmpdir(), 'organizer-kills-'))
  try {
    await Promise.all(Array.from({ length: libraries }, (_, index) => killRepeatedly(join(root, `${index}`), () => kills-- > 0)))
  } catch (error) {
    console.error(error, `\nAfter ${tally.kills} kills. The libraries are kept in ${root}`)
    process.exit(1)
  }
  fs.rmSync(root, { recursive: true })
  console.log(JSON.stringify(tally))
}

main(...process.argv.slice(2).map(Number))
