const path = require('path')

// The options of Babel's module resolver. The targets are relative because Metro shares its cache between
// copies of the project, and an absolute path in there would point one copy at another.
module.exports = {
  cwd: path.join(__dirname, '..'),
  alias: {
    '@core': './src/core',
    '@platform': './src/platform',
    '@styles': './src/styles',
    '@views': './src/views',
    '@pages': './src/views/pages',
    '@components': './src/views/components',
    '@layouts': './src/views/layouts'
  }
}
