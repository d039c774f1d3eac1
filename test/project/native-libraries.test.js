/* eslint-env jest */
import fs from 'fs'
import os from 'os'
import path from 'path'
import { linkedLibraries } from '../../scripts/native/autolinking'
import { PHONES, findFiles, inProject, readJson, readText, runNode } from '../../scripts/native/project'
import { phoneSqliteDefines } from '../../scripts/native/sqlite-defines'

const packageOf = name => readJson('node_modules', name, 'package.json')
const hasNativeCode = name => fs.readdirSync(inProject('node_modules', name))
  .some(file => file.endsWith('.podspec') || file === 'expo-module.config.json')
const nativeDependencies = Object.keys(readJson('package.json').dependencies).filter(hasNativeCode)

describe.each(PHONES)('on %s', phone => {
  test('autolinking finds every dependency that has native code', () => {
    expect(nativeDependencies).toContain('react-native-quick-sqlite')
    expect(Object.keys(linkedLibraries(phone))).toEqual(expect.arrayContaining(nativeDependencies))
  })

  test("codegen accepts every library's specification", () => {
    const output = fs.mkdtempSync(path.join(os.tmpdir(), 'codegen-'))
    try {
      runNode(['node_modules/react-native/scripts/generate-codegen-artifacts.js', '-p', '.', '-t', phone, '-o', output], { stdio: 'pipe' })
      const specifications = nativeDependencies.filter(name => name !== 'react-native').flatMap(name => packageOf(name).codegenConfig?.name ?? [])
      expect(specifications).toContain('rnscreens')
      expect(specifications.filter(name => !findFiles(output, new RegExp(`/${name}(/.+)?\\.h$`)).length)).toEqual([])
    } finally {
      fs.rmSync(output, { recursive: true })
    }
  })
})

describe('patches', () => {
  const patches = fs.readdirSync(inProject('patches'))

  test.each(patches)('%s is applied to the installed version', patch => {
    const parts = path.basename(patch, '.patch').split('+')
    expect(packageOf(parts.slice(0, -1).join('/')).version).toBe(parts.at(-1))
    for (const change of readText('patches', patch).split(/^diff --git .*\n/m).slice(1)) {
      const [header, ...hunks] = change.split(/^@@.*\n/m)
      const installed = readText(header.match(/^\+\+\+ b\/(.+)/m)[1])
      for (const hunk of hunks) expect(installed).toContain(hunk.replace(/^-.*\n/gm, '').replace(/^[ +]/gm, ''))
    }
  })

  test.each([
    ['react-native-html-to-pdf', /Log\.\w\(.*\$\{?(options|html|mHtml|name)/i],
    ['react-native-pdf', /showLog\(.*\bpath\b/],
    ['react-native-share', /Log\.\w\(.*getMessage/],
    ['@react-native-documents/picker', /RNLog\.\w\([^)]*\$(fileName|targetUri)/]
  ])("%s logs none of the owner's text or file names", (name, leak) => {
    const sources = findFiles(`node_modules/${name}/android/src`, /\.(java|kt)$/)
    expect(sources).not.toEqual([])
    expect(sources.filter(file => leak.test(readText(file)))).toEqual([])
  })
})

describe("SQLite's options", () => {
  const files = { gradleProperties: readText('android/gradle.properties'), podfile: readText('ios/Podfile') }

  test('both phones get full-text search', () => {
    expect(phoneSqliteDefines(files)).toEqual(['SQLITE_ENABLE_FTS5=1'])
  })

  test.each([['gradleProperties', 'gradle.properties lacks'], ['podfile', 'Podfile lacks']])('commenting it out of the %s is refused', (file, message) => {
    expect(() => phoneSqliteDefines({ ...files, [file]: files[file].replace(/^.*FTS5/m, '# $&') })).toThrow(message)
  })

  test('an option for one phone alone is refused', () => {
    const gradleProperties = files.gradleProperties.replace('FTS5=1', 'FTS5=1;-DSQLITE_DQS=0')
    expect(() => phoneSqliteDefines({ ...files, gradleProperties })).toThrow('different options')
  })
})
