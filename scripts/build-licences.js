// Writes the Licences screen's data from what really ships: the three bundles and the linked native libraries.
const fs = require('fs')
const { exportBundles } = require('./native/bundles')
const { LICENCES_FILE, describeLicences, shippedPackages } = require('./native/licences')
const { PHONES } = require('./native/project')

const licences = describeLicences(shippedPackages(exportBundles('licences', [...PHONES, 'web'], ['--no-bytecode'])))

fs.writeFileSync(LICENCES_FILE, `${JSON.stringify(licences, null, 2)}\n`)
console.log(`Listed ${licences.packages.length} packages, with ${licences.texts.length} different texts.`)
