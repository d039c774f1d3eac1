const path = require('path')

const source = folder => path.join(__dirname, '..', 'src', folder)

module.exports = {
  '@core': source('core'),
  '@platform': source('platform'),
  '@styles': source('styles'),
  '@views': source('views'),
  '@pages': source('views/pages'),
  '@components': source('views/components'),
  '@layouts': source('views/layouts')
}
