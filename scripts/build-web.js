// Builds the browser app into dist/, unless what is there is current.
const { run, whenChanged } = require('./run')

const INPUTS = ['src', 'public', 'patches', 'resources', 'app.json', 'package.json', 'babel.config.js', 'metro.config.js']

whenChanged(INPUTS, 'dist/.built-from', () => run(process.execPath, ['scripts/expo-cli.js', 'export', '--platform', 'web']))
