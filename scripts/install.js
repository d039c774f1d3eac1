// Installs the dependencies, unless those in node_modules came from the same lockfile and patches.
const fs = require('fs')
const path = require('path')

const { npm, root, whenChanged } = require('./run')

// `npm pack` leaves the lockfile out of a tarball.
const hasLockfile = fs.existsSync(path.join(root, 'package-lock.json'))

whenChanged([hasLockfile ? 'package-lock.json' : 'package.json', 'patches'], 'node_modules/.installed-from', () =>
  npm(...hasLockfile ? ['ci'] : ['install', '--no-package-lock'], '--include=dev'))
