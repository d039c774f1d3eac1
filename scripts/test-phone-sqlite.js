// Runs the storage tests on the SQLite that phones get, which is years older than Node's or the browser's.
const assert = require('assert')
const crypto = require('crypto')
const fs = require('fs')
const path = require('path')
const { inProject, readJson, readText, runNode } = require('./native/project')
const { phoneSqliteDefines } = require('./native/sqlite-defines')

const PHONE_VERSION = '3.39.4'
const SUITES = ['test/core/db', 'test/core/search', 'test/core/checklists', 'test/core/storage/(damage|deleted-text|formats|full-storage)']
const INSTALLED_DRIVER = inProject('node_modules/better-sqlite3')
const CACHE = inProject('.cache/phone-sqlite')

function buildDriver (folder, source) {
  assert(process.env.npm_config_node_gyp, 'Run this as "npm run test:phone-sqlite", since it compiles with the node-gyp in npm.')
  console.log(`Compiling SQLite ${PHONE_VERSION}. This is done once.`)
  fs.rmSync(CACHE, { recursive: true, force: true })
  for (const part of ['binding.gyp', 'package.json', 'deps', 'lib', 'src']) {
    fs.cpSync(path.join(INSTALLED_DRIVER, part), path.join(folder, part), { recursive: true })
  }
  // The driver keeps its own sqlite3.h, since it names a few newer constants. sqlite3.c includes no header.
  const sqlite = path.join(folder, 'deps', 'sqlite3')
  fs.writeFileSync(path.join(sqlite, 'sqlite3.c'), source)
  runNode([process.env.npm_config_node_gyp, 'rebuild', '--release', '--jobs=2', `--sqlite3=${sqlite}`], { cwd: folder, stdio: 'pipe' })
}

function phoneDriver () {
  const defines = phoneSqliteDefines({ gradleProperties: readText('android/gradle.properties'), podfile: readText('ios/Podfile') })
  const source = [
    ...defines.map(define => `#define ${define.replace('=', ' ')}`),
    readText('node_modules/react-native-quick-sqlite/cpp/sqlite3.c')
  ].join('\n')
  const inputs = [source, readText(__filename), readJson(INSTALLED_DRIVER, 'package.json').version, process.versions.modules, process.arch]
  const hash = crypto.createHash('sha256').update(inputs.join()).digest('hex').slice(0, 16)
  // Under a node_modules folder, Jest neither transforms the copy nor takes it for a part of the project.
  const folder = path.join(CACHE, hash, 'node_modules', 'better-sqlite3')
  if (!fs.existsSync(path.join(folder, 'build/Release/better_sqlite3.node'))) buildDriver(folder, source)
  return folder
}

const driver = phoneDriver()
const database = require(driver)(':memory:')
assert.strictEqual(database.prepare('SELECT sqlite_version()').pluck().get(), PHONE_VERSION)
database.exec('CREATE VIRTUAL TABLE words USING fts5 (text)')
database.close()
console.log(`SQLite ${PHONE_VERSION} with FTS5, as on phones.`)

runNode([require.resolve('jest/bin/jest'), ...SUITES, '--selectProjects', 'core', ...process.argv.slice(2)], {
  env: { ...process.env, SQLITE_DRIVER: driver }
})
