import range from 'lodash/range'

import { isFull, storageFull } from '@core/utils/errors'

import { emptyLog, returnFreePages } from './database-file'

// Deleting needs room before it gives any: on the disk for the log, and in the database for the index's
// delete markers. So some of each is held back, in pieces, so that a part is better than none.
export const RESERVE_FOLDER = 'reserve'

const PIECES = 4
const FEWEST_PIECES = 2
const FILE_BYTES = 1_000_000
const ROW_BYTES = 128_000

export function createReserve (files, runJob) {
  const all = (sql, params) => runJob(tx => tx.all(sql, params))
  let isLow = false

  const countRows = async () => (await all('SELECT id FROM sparePages')).length
  const listFiles = async () => (await files.list(RESERVE_FOLDER)).filter(({ size }) => size === FILE_BYTES).map(({ name }) => name)

  async function fillRows () {
    for (let count = await countRows(); count < PIECES; count++) await all('INSERT INTO sparePages (filler) VALUES (zeroblob(?))', [ROW_BYTES])
  }

  async function fillFiles () {
    const present = await listFiles()
    for (const name of range(PIECES).map(String).filter(name => !present.includes(name))) {
      const writer = await files.openWriter(`${RESERVE_FOLDER}/${name}`)
      try {
        await writer.append(new Uint8Array(FILE_BYTES))
        await writer.close()
      } catch (error) {
        await writer.abort()
        throw error
      }
    }
  }

  // Takes as much as there is room for.
  async function refill () {
    isLow = false
    let isShort = false
    for (const fill of [fillRows, fillFiles]) {
      await fill().catch(error => {
        if (!isFull(error)) throw error
        isShort = true
      })
    }
    isLow = isShort && Math.min(await countRows(), (await listFiles()).length) < FEWEST_PIECES
  }

  return {
    refill,

    forget () { isLow = false },

    async release () {
      await files.remove(RESERVE_FOLDER)
      await all('DELETE FROM sparePages')
    },

    // Freed pages go to the reserve first. What is over, and the room that the log took, go back to the disk.
    async retake () {
      try {
        await runJob(emptyLog)
        await fillRows()
        await runJob(returnFreePages)
        await runJob(emptyLog)
      } finally {
        await refill()
      }
    },

    // Without this, saves between deletions would wear the reserve down to nothing.
    async protect () {
      if (isLow) await refill()
      if (isLow) throw storageFull()
    }
  }
}
