const fs = require('fs')
const path = require('path')
const { execFileSync } = require('child_process')

const ROOT = path.join(__dirname, '..', '..')
const PHONES = ['android', 'ios']

const inProject = (...parts) => path.resolve(ROOT, ...parts)
const readText = (...parts) => fs.readFileSync(inProject(...parts), 'utf8')
const readJson = (...parts) => JSON.parse(readText(...parts))

// The files anywhere under a folder whose relative path matches.
const findFiles = (folder, pattern) => fs.readdirSync(inProject(folder), { recursive: true })
  .filter(file => pattern.test(file.replaceAll(path.sep, '/')))
  .map(file => inProject(folder, file))

const runNode = (args, options) => execFileSync(process.execPath, args, { cwd: ROOT, stdio: 'inherit', ...options })

module.exports = { PHONES, inProject, readText, readJson, findFiles, runNode }
