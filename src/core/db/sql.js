import chunk from 'lodash/chunk'

const ROWS_PER_STATEMENT = 200

// Matches a column against any number of values through one parameter, which is JSON.stringify(values).
export const IN_LIST = 'IN (SELECT value FROM json_each(?))'

// Table and column names come from the code; only values come from the owner.
export async function insertRows (tx, table, rows, onConflict = '') {
  for (const batch of chunk(rows, ROWS_PER_STATEMENT)) {
    const columns = Object.keys(batch[0])
    const slots = `(${columns.map(() => '?').join()})`
    await tx.run(
      `INSERT INTO ${table} (${columns.join()}) VALUES ${batch.map(() => slots).join()} ${onConflict}`,
      batch.flatMap(row => columns.map(column => row[column]))
    )
  }
}

export function updateRow (tx, table, id, fields) {
  const assignments = Object.keys(fields).map(column => `${column} = ?`)
  return tx.run(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, [...Object.values(fields), id])
}
