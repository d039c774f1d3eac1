const aliases = require('./scripts/aliases')

// zip.js has an import(url) for plug-in codecs, which the app never uses and Hermes refuses to compile.
const dropZipImport = ({ template }) => ({
  visitor: {
    CallExpression (path, { filename }) {
      if (path.node.callee.type === 'Import' && filename?.includes('@zip.js')) {
        path.replaceWith(template.expression.ast`Promise.reject(new Error('import() is unavailable'))`)
      }
    }
  }
})

module.exports = api => {
  api.cache(true)
  return {
    presets: ['babel-preset-expo'],
    plugins: [dropZipImport, ['module-resolver', aliases]]
  }
}
