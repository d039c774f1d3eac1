// What `standard` cannot check: the direction of imports, and that nothing in src/ can reach a network or a log.
const { parseSync, traverse } = require('@babel/core')

const { importFault } = require('./imports')

const NETWORK_NAMES = new Set([
  'fetch', 'XMLHttpRequest', 'WebSocket', 'WebTransport', 'EventSource', 'RTCPeerConnection', 'sendBeacon', 'importScripts',
  'downloadFile', 'downloadFileAsync', 'uploadFiles', 'prefetch'
])
const HOST_GLOBALS = new Set(['window', 'document', 'navigator', 'process', 'global', 'self', 'Buffer'])

function findFaults (file, source) {
  const faults = []
  const report = ({ node }, message) => faults.push(`src/${file}:${node.loc.start.line} ${message}`)

  function checkImport (place, request) {
    const fault = request && importFault(file, request)
    if (fault) report(place, `imports ${request}, but ${fault}`)
  }

  traverse(parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } }), {
    'ImportDeclaration|ExportNamedDeclaration|ExportAllDeclaration': place => checkImport(place, place.node.source?.value),
    CallExpression (place) {
      const { callee, arguments: [request] } = place.node
      if (callee.type === 'Import' || callee.name === 'require') checkImport(place, request.value)
    },
    Identifier (place) {
      const { name } = place.node
      if (NETWORK_NAMES.has(name)) report(place, `uses ${name}, but the app has no network`)
      if (name === 'console') report(place, 'uses console, but the owner’s text must never reach a log')
      const isGlobal = place.isReferencedIdentifier() && !place.scope.hasBinding(name, true)
      if (file.startsWith('core/') && isGlobal && HOST_GLOBALS.has(name)) report(place, `uses ${name}, but the core gets all that from services`)
    }
  })
  return faults
}

module.exports = { findFaults }
