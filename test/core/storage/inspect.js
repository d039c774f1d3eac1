// What the storage tests ask of a launched app. Runs with or without Jest.
const assert = require('assert')
const { createHash } = require('crypto')
const fs = require('fs')
const { dirname, join } = require('path')

const { readItems } = require('../../../src/core/db/item-reads')
const { isIndexSound } = require('../../../src/core/db/search-index')
const { getQuestion, promptActions } = require('../../../src/core/prompts')

const digest = content => createHash('sha256').update(content).digest('hex').slice(0, 16)

// Every whole item, with its folder's name, and a digest of its file or null.
async function readAllItems (app) {
  const rows = await app.sql('SELECT item.id, name FROM item JOIN folder ON folder.id = folderId ORDER BY title, type')
  return (await app.db.read(readItems, rows.map(row => row.id))).map((item, index) => {
    const path = item.filePath && app.services.files.absolutePath(item.filePath)
    return { ...item, folder: rows[index].name, file: path && fs.existsSync(path) ? digest(fs.readFileSync(path)) : null }
  })
}

// What must hold after any launch.
async function assertSound (app) {
  const column = async sql => (await app.sql(sql)).map(row => Object.values(row)[0])
  const assertSame = (actual, expected, subject) => assert.strictEqual(actual.sort().join(), expected.sort().join(), subject)
  assertSame(await column('PRAGMA integrity_check'), ['ok'])
  assertSame(await column('PRAGMA foreign_key_check'), [], 'a row lacks its parent')
  assertSame(await column('SELECT id FROM folder WHERE itemCount <> (SELECT count(*) FROM item WHERE folderId = folder.id)'), [], 'a count is off')
  assert(await app.db.write(isIndexSound), 'the index differs from the items')
  const stored = (await app.services.files.list('media')).map(({ name }) => `media/${name}`)
  assertSame(stored, await column('SELECT filePath FROM item WHERE filePath IS NOT NULL'), 'the files differ from the rows')
}

// The paths of all files under a folder, relative to it.
const filesUnder = folder => fs.readdirSync(folder, { recursive: true }).filter(path => fs.statSync(join(folder, path)).isFile()).sort()

// What a kill at this moment would leave. The reserve never changes in place, so its megabytes are linked.
function copyLibrary (from, to) {
  for (const path of filesUnder(from)) {
    fs.mkdirSync(dirname(join(to, path)), { recursive: true })
    const isWholePiece = path.includes('reserve') && fs.statSync(join(from, path)).size === 1e6
    fs[isWholePiece ? 'linkSync' : 'copyFileSync'](join(from, path), join(to, path))
  }
}

// Answers every dialog from now on with the first of `keys` that it offers, or dismisses it.
function answerAlways (app, ...keys) {
  let answered = null
  app.subscribe(() => {
    const question = app.select(getQuestion)
    if (!question || question === answered) return
    answered = question
    const key = keys.find(key => question.choices.some(choice => choice.key === key))
    Promise.resolve().then(() => app.dispatch(promptActions.answered(key)))
  })
}

module.exports = { answerAlways, assertSound, copyLibrary, digest, filesUnder, readAllItems }
