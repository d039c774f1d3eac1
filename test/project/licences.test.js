/* eslint-env jest */
import { packageFoldersOf } from '../../scripts/native/bundles'
import { LICENCES_FILE, unlistedPackages } from '../../scripts/native/licences'
import { readJson } from '../../scripts/native/project'

const licences = readJson(LICENCES_FILE)
const textOf = name => licences.texts[licences.packages.find(entry => entry.name === name).text]

test('a source belongs to the innermost package of its path', () => {
  expect(packageFoldersOf([
    '/src/index.js',
    '/node_modules/redux/dist/redux.js',
    '/node_modules/redux/dist/other.js',
    '/node_modules/@scope/outer/node_modules/@scope/inner/index.js'
  ])).toEqual(['node_modules/redux', 'node_modules/@scope/outer/node_modules/@scope/inner'])
})

test('a package that is missing, or listed at another version, is reported', () => {
  const shipped = [readJson('node_modules/redux/package.json'), { name: 'react', version: '0.0.1' }, { name: 'new', version: '1.0.0' }]
  expect(unlistedPackages(shipped, licences)).toEqual(['react@0.0.1', 'new@1.0.0'])
})

test('every package has the text of its licence', () => {
  expect(licences.packages.filter(({ text }) => !(licences.texts[text]?.length > 200))).toEqual([])
})

test('the fonts carry their own licences', () => {
  expect(textOf('@expo-google-fonts/roboto')).toMatch(/SIL Open Font License/i)
  expect(textOf('@expo-google-fonts/roboto-mono')).toMatch(/SIL Open Font License/i)
  expect(textOf('Material Design Icons font')).toContain('Apache License')
})

test('no development tool is listed', () => {
  const tools = Object.keys(readJson('package.json').devDependencies)
  expect(licences.packages.filter(({ name }) => tools.includes(name))).toEqual([])
})
