const { once } = require('events')
const http = require('http')
const path = require('path')
const sirv = require('sirv')

const HOST = '127.0.0.1'

const addressOf = port => `http://${HOST}:${port}`

// Builds the browser app if need be, and serves it to this computer alone. Without a port, it takes a free one.
async function serveBuild (port = 0) {
  require('./build-web')
  const server = http.createServer(sirv(path.join(__dirname, '..', 'dist'), { dev: true, etag: true })).listen(port, HOST)
  await once(server, 'listening')
  return { url: addressOf(server.address().port), close: () => server.close() }
}

module.exports = { addressOf, serveBuild }
