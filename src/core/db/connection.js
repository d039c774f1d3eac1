import { AppError, errorCodes } from '@core/utils/errors'

export const DATABASE_NAME = 'library.sqlite'

// Android may give SQLite no folder for temporary files, and they would hold the owner's text.
const SETTINGS = [
  'foreign_keys = ON', 'synchronous = FULL', 'fullfsync = ON', 'secure_delete = ON', 'temp_store = MEMORY', 'cache_size = -16000'
]

// The one way to the database. Reads and writes share one queue, since the phone's driver shares one
// connection between threads. Each job is called as job(tx, ...args).
export function createDatabase ({ sqlite, clock, ids }) {
  let connection = null
  let lastJob = Promise.resolve()

  function enqueue (job) {
    const result = lastJob.then(job)
    lastJob = result.catch(() => {})
    return result
  }

  async function all (sql, params = []) {
    if (!connection) throw new AppError(errorCodes.FAILED, 'the library is not open')
    // The phone's driver takes only strings, numbers and null, and skips anything else.
    return connection.execute(sql, params.map(value => typeof value === 'boolean' ? Number(value) : value ?? null))
  }

  const get = async (sql, params) => (await all(sql, params))[0]
  const createTx = () => ({ all, get, run: all, now: clock.now(), newId: ids.newId })

  async function transact (change, args) {
    await all('BEGIN IMMEDIATE')
    try {
      const result = await change(createTx(), ...args)
      await all('COMMIT')
      return result
    } catch (error) {
      // On a full disk SQLite has already rolled back, and this second error would hide the first.
      await all('ROLLBACK').catch(() => {})
      throw error
    }
  }

  async function close () {
    const closing = connection
    connection = null
    await closing?.close()
  }

  return {
    open: () => enqueue(async () => {
      await close()
      connection = await sqlite.open(DATABASE_NAME)
      for (const setting of [...SETTINGS, `journal_mode = ${sqlite.journalMode}`]) await all(`PRAGMA ${setting}`)
    }),
    close: () => enqueue(close),
    read: (query, ...args) => enqueue(() => query(createTx(), ...args)),
    write: (change, ...args) => enqueue(() => transact(change, args))
  }
}
