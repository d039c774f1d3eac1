const CACHED_STATEMENTS = 200

const encoder = new TextEncoder()
const decoder = new TextDecoder('utf-8', { ignoreBOM: true })

// Calls the WebAssembly exports directly, since the library's wrappers check and convert every argument of every cell.
export function createExecutor ({ capi, wasm }, database) {
  const api = wasm.exports
  const cache = new Map()

  function prepare (sql) {
    const statement = cache.get(sql) ?? database.prepare(sql)
    cache.delete(sql)
    cache.set(sql, statement)
    if (cache.size > CACHED_STATEMENTS) forget(cache.keys().next().value)
    return statement.pointer
  }

  function forget (sql) {
    cache.get(sql).finalize()
    cache.delete(sql)
  }

  function bind (statement, position, value) {
    if (typeof value === 'string') {
      const bytes = encoder.encode(value)
      return api.sqlite3_bind_text(statement, position, wasm.allocFromTypedArray(bytes), bytes.length, capi.SQLITE_WASM_DEALLOC)
    }
    if (Number.isSafeInteger(value)) return api.sqlite3_bind_int64(statement, position, BigInt(value))
    if (typeof value === 'number') return api.sqlite3_bind_double(statement, position, value)
    if (value === null) return api.sqlite3_bind_null(statement, position)
    throw new TypeError(`Parameter ${position} is not a string, a number or null`)
  }

  function readCell (statement, column) {
    const type = api.sqlite3_column_type(statement, column)
    if (type === capi.SQLITE_NULL) return null
    if (type === capi.SQLITE_INTEGER || type === capi.SQLITE_FLOAT) return api.sqlite3_column_double(statement, column)
    const start = api.sqlite3_column_blob(statement, column)
    const length = api.sqlite3_column_bytes(statement, column)
    const bytes = wasm.heap8u().subarray(start, start + length)
    return type === capi.SQLITE_TEXT ? decoder.decode(bytes) : bytes.slice().buffer
  }

  const columnNames = statement =>
    Array.from({ length: api.sqlite3_column_count(statement) }, (_, column) => capi.sqlite3_column_name(statement, column))

  function readRows (statement) {
    const rows = []
    let names, status
    while ((status = api.sqlite3_step(statement)) === capi.SQLITE_ROW) {
      names ??= columnNames(statement)
      const row = {}
      for (let column = 0; column < names.length; column++) row[names[column]] = readCell(statement, column)
      rows.push(row)
    }
    if (status !== capi.SQLITE_DONE) throw new Error(capi.sqlite3_errmsg(database.pointer))
    return rows
  }

  return function execute (sql, params) {
    const statement = prepare(sql)
    try {
      params.forEach((value, index) => database.checkRc(bind(statement, index + 1, value)))
      return readRows(statement)
    } finally {
      api.sqlite3_reset(statement)
      api.sqlite3_clear_bindings(statement)
      // Some pragmas act while they are prepared, not while they run.
      if (/^\s*PRAGMA/i.test(sql)) forget(sql)
    }
  }
}
