// A library of all six item types, and what the backup tests and the benchmark compare.
const { createHash } = require('crypto')
const fs = require('fs')
const { dirname } = require('path')

const { backupActions } = require('../../src/core/backup')
const { createItem, patchItem } = require('../../src/core/db/item-writes')
const { rememberSearch } = require('../../src/core/db/recent-searches')
const { preferenceActions } = require('../../src/core/preferences')
const { getQuestion, promptActions } = require('../../src/core/prompts')

const noise = (seed, size) => createHash('shake256', { outputLength: size }).update(seed).digest()

async function addItem (app, { bytes, extension, ...fields }) {
  const id = app.services.ids.newId()
  const file = bytes && { filePath: `media/${id}.${extension}`, fileSize: bytes.length }
  if (file) {
    const path = app.services.files.absolutePath(file.filePath)
    fs.mkdirSync(dirname(path), { recursive: true })
    fs.writeFileSync(path, bytes)
  }
  await app.db.write(createItem, { type: 'note', ...fields, ...file, id })
  return id
}

// Gives the ids by type. `photoBytes` sets the size of the largest file.
async function fillLibrary (app, { photoBytes = 600000 } = {}) {
  const folder = await app.addFolder('Biologie 生物 🧬', '#2E9E4F')
  await app.addFolder('Empty')
  const add = fields => addItem(app, { folderId: folder, ...fields })
  const entry = (text, done, depth) => ({ id: app.services.ids.newId(), text, done, depth })
  const ids = {
    folder,
    note: await add({ title: 'Cells', body: 'Mitochondria\n\n"a" < b \\ \u2028 😀', tags: ['exam', 'été'], pinned: true }),
    photo: await add({ type: 'photo', body: 'Slide 4', tags: ['exam'], bytes: noise('photo', photoBytes), extension: 'png' }),
    voice: await add({ type: 'voice', title: 'Lecture', durationMs: 10400, bytes: noise('voice', 900), extension: 'm4a' }),
    pdf: await add({ type: 'pdf', title: 'Syllabus', pageCount: 3, bytes: noise('pdf', 700), extension: 'pdf' }),
    link: await add({ type: 'link', url: 'https://example.org/größe?q=1', body: 'Reading' }),
    checklist: await add({
      type: 'checklist',
      title: 'Lab',
      tickedToBottom: true,
      checklist: [entry('Goggles', true, 0), entry('Spare pair', false, 1), entry('', false, 0)]
    })
  }
  await app.db.write(rememberSearch, 'mito')
  await app.run(preferenceActions.change({ sort: 'name' }))
  return ids
}

const editItem = (app, id, patch) => app.db.write(patchItem, id, patch)

const hashFile = path => fs.existsSync(path) ? createHash('sha256').update(fs.readFileSync(path)).digest('hex') : null

const TABLES = {
  folder: 'id',
  checklistEntry: 'id',
  tag: 'id',
  itemTag: 'itemId, tagId',
  activityEvent: 'id',
  recentSearch: 'rowid',
  looseFile: 'path'
}

// Every row and file. Row numbers and file names are a device's own, so a file stands as its extension and hash.
async function describeLibrary (app) {
  const { absolutePath, list } = app.services.files
  const describeFile = path => path && `${path.split('.').pop()} ${hashFile(absolutePath(path))}`
  const library = {}
  for (const [table, order] of Object.entries(TABLES)) library[table] = await app.sql(`SELECT * FROM ${table} ORDER BY ${order}`)
  library.preference = await app.sql("SELECT * FROM preference WHERE key IN ('sort', 'audioRoute') ORDER BY key")
  library.item = (await app.sql('SELECT item.*, body FROM item JOIN itemBody ON itemNum = num ORDER BY id'))
    .map(({ num, filePath, ...row }) => ({ ...row, file: describeFile(filePath) }))
  library.media = (await list('media')).map(({ name }) => describeFile(`media/${name}`)).sort()
  library.scratch = await list('scratch')
  return library
}

// Gives the path of the saved zip.
async function backUp (app) {
  await app.run(backupActions.backUp())
  return app.services.documents.saved.at(-1)
}

// Dispatches a command, and answers its question if one comes. Gives the outcome and the question.
async function answerNext (app, action, answer) {
  let question = null
  const unsubscribe = app.subscribe(() => {
    if (question || !app.select(getQuestion)) return
    question = app.select(getQuestion)
    setImmediate(() => app.dispatch(promptActions.answered(answer)))
  })
  const outcome = await app.dispatch(action)
  unsubscribe()
  return { ...outcome, question }
}

function restore (app, zipPath, { answer = 'confirm' } = {}) {
  app.services.documents.chosen.push(zipPath)
  return answerNext(app, backupActions.restore(), answer)
}

module.exports = { addItem, answerNext, backUp, describeLibrary, editItem, fillLibrary, noise, restore }
