// The browser keeps the library by origin, so the port is fixed: on another port it would look empty.
const http = require('http')
const path = require('path')
const sirv = require('sirv')

const HOST = '127.0.0.1'
const port = Number(process.env.PORT ?? 4780)

http.createServer(sirv(path.join(__dirname, '..', 'dist'), { dev: true, etag: true }))
  .listen(port, HOST, () => console.log(`Offline Folder Organizer is at http://${HOST}:${port}`))
  .on('error', error => {
    console.error(error.code === 'EADDRINUSE' ? `Port ${port} is in use. The app may be running already, at http://${HOST}:${port}` : error.message)
    process.exit(1)
  })
