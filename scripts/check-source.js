const fs = require('fs')
const path = require('path')

const { findFaults } = require('./source-rules')

const source = path.join(__dirname, '..', 'src')
const faults = fs.readdirSync(source, { recursive: true })
  .filter(file => file.endsWith('.js'))
  .flatMap(file => findFaults(file.replaceAll(path.sep, '/'), fs.readFileSync(path.join(source, file), 'utf8')))

faults.forEach(fault => console.error(fault))
process.exitCode = faults.length ? 1 : 0
