import { AppError, errorCodes, isFull } from '@core/utils/errors'

import { createReserve } from './reserve'

export const DATABASE_NAME = 'library.sqlite'

const SETTINGS = [
  'foreign_keys = ON', 'synchronous = FULL', 'fullfsync = ON', 'secure_delete = ON', 'cache_size = -16000',
  // Android may give SQLite no folder for temporary files, and they would hold the owner's text.
  'temp_store = MEMORY',
  // On a full disk, what waits in the log must fit into the reserve.
  'wal_autocheckpoint = 256'
]

const ignore = () => {}

// The one way to the database. Reads and writes share one queue, since the phone's driver shares one
// connection between threads. Each job is called as job(tx, ...args).
export function createDatabase ({ sqlite, files, clock, ids }) {
  let connection = null
  let lastJob = Promise.resolve()

  function enqueue (job) {
    const result = lastJob.then(job)
    lastJob = result.catch(ignore)
    return result
  }

  async function all (sql, params = []) {
    if (!connection) throw new AppError(errorCodes.FAILED, 'the library is not open')
    // The phone's driver takes only strings, numbers and null, and skips anything else.
    return connection.execute(sql, params.map(value => typeof value === 'boolean' ? Number(value) : value ?? null))
  }

  const get = async (sql, params) => (await all(sql, params))[0]
  const createTx = () => ({ all, get, run: all, now: clock.now(), newId: ids.newId })
  const runBare = (job, ...args) => job(createTx(), ...args)

  async function transact (change, ...args) {
    await all('BEGIN IMMEDIATE')
    try {
      const result = await runBare(change, ...args)
      await all('COMMIT')
      return result
    } catch (error) {
      // On a full disk SQLite has already rolled back, and this second error would hide the first.
      await all('ROLLBACK').catch(ignore)
      throw error
    }
  }

  const reserve = createReserve(files, runBare)

  // The reserve is taken back within the same job, before any save can use its room.
  async function withReserve (attempt) {
    try {
      return await attempt()
    } catch (error) {
      if (!isFull(error)) throw error
    }
    try {
      await reserve.release()
      return await attempt()
    } finally {
      await reserve.retake().catch(ignore)
    }
  }

  async function close () {
    const closing = connection
    connection = null
    await closing?.close()
  }

  async function connect (lockingMode, inspect) {
    await close()
    connection = await sqlite.open(DATABASE_NAME)
    await all(`PRAGMA locking_mode = ${lockingMode}`)
    if (inspect) await runBare(inspect)
    // Only a database without tables can take this setting.
    if ((await get('PRAGMA page_count')).page_count === 0) await all('PRAGMA auto_vacuum = INCREMENTAL')
    for (const setting of [...SETTINGS, `journal_mode = ${sqlite.journalMode}`]) await all(`PRAGMA ${setting}`)
  }

  async function open (inspect) {
    reserve.forget()
    try {
      await connect('NORMAL', inspect)
    } catch (error) {
      if (!isFull(error)) throw error
      // The log's index is a file that every launch makes anew. An exclusive connection keeps it in memory.
      await connect('EXCLUSIVE', inspect)
    }
  }

  return {
    // `inspect` is a job that may refuse the file before anything is written to it.
    open: inspect => enqueue(() => open(inspect)),
    close: () => enqueue(close),
    read: (query, ...args) => enqueue(() => runBare(query, ...args)),
    write: (change, ...args) => enqueue(async () => {
      await reserve.protect()
      return transact(change, ...args)
    }),
    // A write that deletes. It may use the reserve, and `change` then runs a second time.
    free: (change, ...args) => enqueue(() => withReserve(() => transact(change, ...args))),
    // Like free, for statements that cannot run in a transaction.
    maintain: job => enqueue(() => withReserve(() => runBare(job))),
    fillReserve: () => enqueue(reserve.refill)
  }
}
