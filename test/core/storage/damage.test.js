/* eslint-env jest */
import Database from 'better-sqlite3'
import fs from 'fs'
import { join } from 'path'

import { backupActions } from '@core/backup'
import { migrate, migrations } from '@core/db/migrations'
import { draftActions } from '@core/drafts'
import { getNotice } from '@core/notices'
import { searchActions } from '@core/search'
import { getStartup, startupActions } from '@core/startup'
import { getSpace, storageActions } from '@core/storage'

import { startApp, writeFile } from '../support'
import { answerAlways, assertSound, digest, filesUnder } from './inspect'
import { createSaboteur, FAULTS } from './saboteur'
import { addSample, SAMPLE_TITLES, titlesIn } from './sample'

let app, ids, documents, databasePath

beforeEach(async () => {
  app = await startApp()
  ids = await addSample(app)
  documents = join(app.directory, 'documents')
  databasePath = join(documents, 'library.sqlite')
})

const hashesUnder = folder => Object.fromEntries(filesUnder(folder)
  .filter(path => !path.startsWith('reserve'))
  .map(path => [path, digest(fs.readFileSync(join(folder, path)))]))

function overwrite (offset, length) {
  const bytes = fs.readFileSync(databasePath)
  fs.writeFileSync(databasePath, bytes.fill(0xa5, offset, offset + length))
}

async function closeAndDamage (damage) {
  // Even a file that is due for removal must stay.
  await writeFile(app.services.files, 'media/loose.jpg', 'loose')
  await app.sql("INSERT INTO looseFile (path) VALUES ('media/loose.jpg')")
  await app.db.close()
  damage()
  return hashesUnder(documents)
}

async function damageTable (name) {
  const [{ rootpage }] = await app.sql('SELECT rootpage FROM sqlite_master WHERE name = ?', [name])
  await app.db.close()
  overwrite((rootpage - 1) * 4096, 4096)
  app = await app.restart()
}

const DAMAGE = [
  ['has a ruined header', () => overwrite(0, 100), 'DAMAGED'],
  ['has a ruined schema', () => overwrite(100, 3000), 'DAMAGED'],
  ['is cut short', () => fs.truncateSync(databasePath, 20000), 'DAMAGED'],
  ['has no bytes', () => fs.truncateSync(databasePath, 0), 'DAMAGED'],
  ['has no bytes but a log', () => [fs.truncateSync(databasePath, 0), fs.writeFileSync(`${databasePath}-wal`, 'pages')], 'DAMAGED'],
  ['is missing', () => fs.rmSync(databasePath), 'DAMAGED'],
  ['belongs to another app', () => [fs.rmSync(databasePath), new Database(databasePath).exec('CREATE TABLE other (x)').close()], 'DAMAGED'],
  ['is of a newer format', () => new Database(databasePath).exec(`PRAGMA user_version = ${migrations.length + 1}`).close(), 'NEWER_FORMAT']
]

describe.each(DAMAGE)('a database that %s', (_, damage, code) => {
  test('is refused, and no byte changes until the owner sets it aside', async () => {
    const hashes = await closeAndDamage(damage)
    app = await app.restart()
    await app.dispatch(startupActions.launch())
    await Promise.all([app.dispatch(startupActions.startEmpty()), app.answer('cancel')])
    expect(app.select(getStartup).toJS()).toMatchObject({ isOpen: false, failure: { code } })
    expect(hashesUnder(documents)).toEqual(hashes)

    await Promise.all([app.run(startupActions.startEmpty()), app.answer('confirm')])
    expect(await titlesIn(app)).toEqual([])
    expect(hashesUnder(join(documents, 'set-aside/1'))).toEqual(hashes)
    await assertSound(app)
  })
})

test('Try again opens a database that has come back', async () => {
  await app.db.close()
  fs.renameSync(databasePath, `${databasePath}.away`)
  app = await app.restart()
  expect(app.launch.ok).toBe(false)
  fs.renameSync(`${databasePath}.away`, databasePath)
  await app.run(startupActions.launch())
  expect(await titlesIn(app)).toEqual(SAMPLE_TITLES)
})

test('Restore sets the damaged library aside only for a sound backup, and each one gets its own folder', async () => {
  await app.run(backupActions.backUp())
  const [backup] = app.services.documents.saved
  for (const number of [1, 2]) {
    const hashes = await closeAndDamage(() => overwrite(0, 100))
    app = await app.restart()
    answerAlways(app, 'confirm')
    app.services.documents.chosen.push(databasePath, backup)
    expect((await app.dispatch(startupActions.restoreInstead())).error.code).toBe('REFUSED')
    expect(hashesUnder(documents)).toEqual(hashes)

    await app.run(startupActions.restoreInstead())
    expect(app.select(getStartup).isOpen).toBe(true)
    expect(await titlesIn(app)).toEqual(SAMPLE_TITLES)
    expect(hashesUnder(join(documents, `set-aside/${number}`))['library.sqlite']).toBe(hashes['library.sqlite'])
    await assertSound(app)
  }
  await app.run(storageActions.measure())
  expect(app.select(getSpace).setAsideCount).toBe(10)
  await app.run(storageActions.removeSetAside())
  expect(app.select(getSpace).setAsideCount).toBe(0)
})

test('setting aside loses no file, whichever call fails', async () => {
  const hashes = await closeAndDamage(() => overwrite(0, 100))
  const template = join(app.directory, 'template')
  fs.renameSync(documents, template)
  // The calls after these create the new library, as a first launch does.
  for (let call = 0; call < 24; call++) {
    fs.cpSync(template, documents, { recursive: true })
    const saboteur = createSaboteur()
    const broken = await startApp(saboteur.extend, app.directory)
    answerAlways(broken, 'confirm')
    saboteur.arm(FAULTS['an I/O error'], call)
    await broken.dispatch(startupActions.startEmpty())
    await saboteur.disarm()
    if (!(await broken.dispatch(startupActions.launch())).ok) await broken.run(startupActions.startEmpty())
    expect(hashesUnder(join(documents, 'set-aside/1'))).toEqual(hashes)
    await broken.db.close()
    fs.rmSync(documents, { recursive: true })
  }
})

test('an upgrade that fails halfway leaves the old format whole', async () => {
  const upgrade = ['ALTER TABLE folder ADD COLUMN icon TEXT', 'DELETE FROM item', 'SELECT missing FROM nowhere']
  await expect(app.db.write(migrate, [...migrations, upgrade])).rejects.toMatchObject({ message: 'no such table: nowhere' })
  expect(await app.sql('PRAGMA user_version')).toEqual([{ user_version: migrations.length }])
  await expect(app.sql('SELECT icon FROM folder')).rejects.toMatchObject({ message: 'no such column: icon' })
  expect(await titlesIn(app)).toEqual(SAMPLE_TITLES)
})

describe('Check library', () => {
  const check = async key => {
    const [findings, question] = await Promise.all([app.run(storageActions.check()), app.answer(key)])
    return { ...findings, ...question.toObject() }
  }

  test('finds a sound library sound, and rebuilds the index on request', async () => {
    expect(await check('rebuild')).toMatchObject({ title: 'The library is sound', wasIndexRebuilt: false, missing: [], strayCount: 0 })
    expect(app.select(getNotice).message).toBe('Search index rebuilt')
    expect(await app.run(searchActions.find('mito'))).toHaveLength(1)
  })

  test('names items whose file is gone or cut short, and keeps a file that it does not know', async () => {
    const { files } = app.services
    await files.remove(`media/${ids.photo}.jpg`)
    await writeFile(files, `media/${ids.pdf}.pdf`, 'pdf')
    await writeFile(files, 'media/unknown.jpg', 'x')
    const { message, strayCount } = await check('close')
    expect(message.match(/• .*/g).sort()).toEqual(['• Leaf, in Biology', '• Paper, in Biology'])
    expect([strayCount, await files.size('media/unknown.jpg')]).toEqual([1, 1])
  })

  test('rebuilds an index that has lost items', async () => {
    await app.sql('DELETE FROM searchText')
    expect(await app.run(searchActions.find('mito'))).toEqual([])
    expect(await check('close')).toMatchObject({ title: 'The library was repaired', wasIndexRebuilt: true })
    expect(await app.run(searchActions.find('mito'))).toHaveLength(1)
  })

  test('is where damage met in use points, and leads to the recovery screen', async () => {
    await damageTable('itemBody')
    await app.dispatch(draftActions.open(ids.note))
    expect(app.select(getNotice).message).toMatch(/library is damaged.*Check library/)
    expect(await check('recover')).toMatchObject({ title: 'The database is damaged', isDatabaseSound: false })
    expect(app.select(getStartup).toJS()).toMatchObject({ isOpen: false, failure: { code: 'DAMAGED' } })
    await Promise.all([app.run(startupActions.startEmpty()), app.answer('confirm')])
    expect(filesUnder(join(documents, 'set-aside/1'))).toHaveLength(4)
  })
})
