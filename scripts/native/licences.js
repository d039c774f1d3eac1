const fs = require('fs')
const sortBy = require('lodash/sortBy')
const uniqBy = require('lodash/uniqBy')
const { linkedLibraries } = require('./autolinking')
const { bundledPackages } = require('./bundles')
const { PHONES, inProject, readJson, readText } = require('./project')

const LICENCES_FILE = inProject('src/views/pages/licences/licences.json')
const LICENCE_FILE_NAME = /^(licen[cs]e|copying|notice)/i

const readLicence = (...parts) => readText(...parts).replaceAll('\r\n', '\n').trim()
const labelOf = ({ name, version }) => `${name}@${version}`

// The packages in the exported bundles, and those linked into the phone apps.
function shippedPackages (bundleFolder) {
  const folders = [...bundledPackages(bundleFolder), ...PHONES.flatMap(phone => Object.values(linkedLibraries(phone)))]
  const packages = folders.map(folder => ({ ...readJson(folder, 'package.json'), folder }))
  return uniqBy(packages, labelOf)
}

function licenceTextOf ({ name, license, folder }) {
  const texts = fs.readdirSync(inProject(folder), { withFileTypes: true })
    .filter(entry => entry.isFile() && LICENCE_FILE_NAME.test(entry.name))
    .map(entry => entry.name)
    .sort()
    .map(file => readLicence(folder, file))
  if (texts.length) return texts.join('\n\n')
  if (license !== 'MIT') throw new Error(`${name} holds no licence text.`)
  return readLicence('LICENSE').replace(/^Copyright .*/m, 'Copyright (c) the authors of this package')
}

function entryOf (shipped) {
  const { name, version, license } = shipped
  if (typeof license !== 'string') throw new Error(`${name} does not name its licence.`)
  return { name, version, licence: license, text: licenceTextOf(shipped) }
}

// The icon package is MIT, but the font inside it is Pictogrammers', under the same Apache licence as PDF.js.
const iconFontEntry = () => ({
  name: 'Material Design Icons font',
  version: readJson('node_modules/@react-native-vector-icons/material-design-icons/package.json').devDependencies['@mdi/font'],
  licence: 'Apache-2.0',
  text: readLicence('node_modules/pdfjs-dist/LICENSE')
})

// Many packages share a text, so each text is stored once and named by its index.
function describeLicences (shipped) {
  const entries = sortBy([...shipped.map(entryOf), iconFontEntry()], [({ name }) => name.toLowerCase(), 'version'])
  const texts = [...new Set(entries.map(({ text }) => text))]
  return { packages: entries.map(entry => ({ ...entry, text: texts.indexOf(entry.text) })), texts }
}

function unlistedPackages (shipped, licences) {
  const listed = new Set(licences.packages.map(labelOf))
  return shipped.map(labelOf).filter(label => !listed.has(label))
}

module.exports = { LICENCES_FILE, shippedPackages, describeLicences, unlistedPackages }
