// The compile-time options that each phone project gives to the SQLite in react-native-quick-sqlite.
const FULL_TEXT_SEARCH = 'SQLITE_ENABLE_FTS5=1'

const definesOn = (text, line) => (text.match(line)?.[1].match(/SQLITE_\w+(=\w+)?/g) ?? []).sort()

function phoneSqliteDefines ({ gradleProperties, podfile }) {
  const android = definesOn(gradleProperties, /^quickSqliteFlags=(.*)$/m)
  const ios = definesOn(podfile, /^QUICK_SQLITE_DEFINES = \[(.*?)\]/m)
  if (!android.includes(FULL_TEXT_SEARCH)) throw new Error(`android/gradle.properties lacks ${FULL_TEXT_SEARCH}.`)
  if (!ios.includes(FULL_TEXT_SEARCH)) throw new Error(`ios/Podfile lacks ${FULL_TEXT_SEARCH}.`)
  if (android.join() !== ios.join()) throw new Error('android/gradle.properties and ios/Podfile give SQLite different options.')
  return android
}

module.exports = { phoneSqliteDefines }
