/* eslint-env jest */
import { describeError } from '@core/utils/errors'
import { files } from '@platform/files'
import { sqlite } from '@platform/sqlite'

import { readText, writeText } from '../contracts/files'
import { device } from './fakes/device'

const NAME = 'library.db'

async function openWithTable () {
  const database = await sqlite.open(NAME)
  await database.execute('CREATE TABLE IF NOT EXISTS kept (value ANY) STRICT')
  return database
}

test.each([1799219122123, Number.MAX_SAFE_INTEGER, -1, 0.5, '', 'a\0b', '👩🏽‍🔬 é 漢', null])('keeps %j across a restart', async value => {
  const first = await openWithTable()
  expect(await first.execute('INSERT INTO kept VALUES (?) RETURNING value', [value])).toEqual([{ value }])
  await first.close()
  expect(await (await openWithTable()).execute('SELECT value FROM kept')).toEqual([{ value }])
})

test('gives the rows of a pragma, and [] where there are none', async () => {
  const database = await openWithTable()
  expect(await database.execute(`PRAGMA journal_mode = ${sqlite.journalMode}`)).toEqual([{ journal_mode: 'wal' }])
  expect(await database.execute('SELECT * FROM kept')).toEqual([])
  expect(await database.execute('DELETE FROM kept')).toEqual([])
})

test('a full disk is classed as such', async () => {
  const database = await openWithTable()
  device.fillDisk()
  expect(await database.execute('INSERT INTO kept VALUES (1)').catch(describeError)).toMatchObject({ code: 'STORAGE_FULL' })
})

test('a first launch on a full disk names the cause', async () => {
  device.fillDisk()
  expect(await sqlite.open(NAME).catch(describeError)).toMatchObject({ code: 'STORAGE_FULL' })
})

test('errors come in the words of SQLite', async () => {
  await expect((await openWithTable()).execute('SELECT * FROM absent')).rejects.toThrow(/^no such table: absent$/)
})

describe('a closed database with a write-ahead log', () => {
  beforeEach(async () => {
    await writeText(files, NAME, 'damaged')
    await writeText(files, `${NAME}-wal`, 'log')
  })

  test('is set aside whole', async () => {
    expect(await sqlite.exists(NAME)).toBe(true)
    await sqlite.setAside(NAME, 'recovery/1')
    expect(await sqlite.exists(NAME)).toBe(false)
    expect(device.allFiles()).toEqual([`documents/recovery/1/${NAME}`, `documents/recovery/1/${NAME}-wal`])
    expect(await readText(files, `recovery/1/${NAME}`)).toBe('damaged')
  })

  test('is removed whole', async () => {
    await sqlite.remove(NAME)
    expect(device.allFiles()).toEqual([])
  })
})
