// Follows cpp/JSIHelper.cpp and cpp/sqliteBridge.cpp of react-native-quick-sqlite 8.2, over a real SQLite.
const fs = require('fs')
const path = require('path')
const Database = require('better-sqlite3')

const { device } = require('./device')

const connections = new Map()

device.onReset(() => {
  connections.forEach(({ database }) => database.close())
  connections.clear()
})

// Whole numbers bind as integers. An object is skipped, which shifts the parameters after it.
const toBindings = params => params
  .filter(value => value === null || typeof value !== 'object')
  .map(value => Number.isInteger(value) || typeof value === 'boolean' ? BigInt(value) : value ?? null)

// SQLite writes at the commit. On a full disk that fails, and SQLite rolls back by itself.
function failIfFull (connection, sql) {
  const isChange = /^\s*(INSERT|UPDATE|DELETE|REPLACE|CREATE|DROP|ALTER|VACUUM)\b/i.test(sql)
  const { inTransaction } = connection.database
  connection.hasChanges = isChange || (inTransaction && connection.hasChanges)
  const isCommit = !inTransaction || /^\s*(COMMIT|END)\b/i.test(sql)
  if (!device.isDiskFull || !isCommit || !connection.hasChanges) return
  if (inTransaction) connection.database.exec('ROLLBACK')
  throw new Error('database or disk is full')
}

function run (connection, sql, params) {
  failIfFull(connection, sql)
  const statement = connection.database.prepare(sql)
  if (statement.reader) return statement.all(toBindings(params)).map(row => ({ ...row }))
  statement.run(toBindings(params))
  return []
}

function open ({ name }) {
  const file = path.join(device.documents, name)
  if (device.isDiskFull && !fs.existsSync(file)) throw new Error('unable to open database file')
  const database = new Database(file)
  // better-sqlite3 turns these on, and the phone's build does not.
  database.pragma('foreign_keys = OFF')
  connections.set(name, { database, hasChanges: false })

  return {
    async executeAsync (sql, params) {
      if (!connections.has(name)) throw new Error(`[react-native-quick-sqlite]: Database ${name} is not open`)
      try {
        const rows = run(connections.get(name), sql, params ?? [])
        return { rows: { _array: rows, length: rows.length, item: index => rows[index] } }
      } catch (error) {
        // The phone's errors have no code.
        throw new Error(`[react-native-quick-sqlite] SQL execution error: ${error.message}`)
      }
    },

    close () {
      if (!connections.has(name)) throw new Error(`${name} is not open`)
      connections.get(name).database.close()
      connections.delete(name)
    }
  }
}

module.exports = { open }
