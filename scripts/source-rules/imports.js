// Imports run one way. Paths here are relative to src/.
const path = require('path').posix

const { alias } = require('../aliases')

// Each may import only those before it.
const CORE_ORDER = [
  'utils', 'rules', 'kinds', 'db',
  'notices', 'prompts', 'preferences', 'media', 'folders', 'items', 'drafts', 'checklists', 'capture',
  'recorder', 'playback', 'search', 'dashboard', 'export', 'storage', 'backup', 'startup',
  'reducers', 'sagas', 'store'
]

const MAY_IMPORT = {
  core: /^core\//,
  platform: /^(platform|styles|core\/(utils|rules))(\/|$)/,
  styles: /^styles(\/|$)/,
  views: /^(views|styles|core\/(?!db(\/|$))[^/]+|\.\.\/package\.json)(\/|$)/
}

const INTERFACE_PACKAGE = /^(react|expo|@react-n|@expo|@gorhom|@dr\.pogodin)/
const PHONE_PACKAGE = new RegExp('^(' + [
  '@dr.pogodin/react-native-fs', '@react-native-documents/picker', 'expo-(audio|file-system|image-manipulator)',
  'react-native-(blob-util|get-random-values|html-to-pdf|image-picker|pdf|permissions|quick-sqlite|share)'
].join('|') + ')(/|$)')

function resolve (file, request) {
  if (request.startsWith('.')) return path.join(path.dirname(file), request)
  const [name, ...rest] = request.split('/')
  return alias[name] ? path.join(path.relative('src', alias[name]), ...rest) : null
}

const corePart = file => file.split('/')[1].replace(/\.js$/, '')

function packageFault (file, request) {
  if (file.startsWith('core/') && INTERFACE_PACKAGE.test(request)) return 'the core must run in plain Node'
  if (PHONE_PACKAGE.test(request) && !/^platform\/.*\.native\.js$/.test(file)) return 'it belongs in a .native.js adapter'
  return null
}

function importFault (file, request) {
  const target = resolve(file, request)
  if (!target) return packageFault(file, request)
  const [layer] = file.split('/')
  if (MAY_IMPORT[layer] && !MAY_IMPORT[layer].test(target)) return `${layer} may not import it`
  if (layer !== 'core') return null
  const [own, other] = [file, target].map(corePart)
  const unknown = [own, other].find(part => !CORE_ORDER.includes(part))
  if (unknown) return `core/${unknown} has no place in the import order`
  return CORE_ORDER.indexOf(other) > CORE_ORDER.indexOf(own) ? `core/${own} comes before core/${other}` : null
}

module.exports = { importFault }
