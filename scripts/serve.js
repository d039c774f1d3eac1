// The browser keeps the library by origin, so the port is fixed: on another port it would look empty.
const { addressOf, serveBuild } = require('./web-server')

const port = Number(process.env.PORT ?? 4780)

serveBuild(port).then(({ url }) => console.log(`Offline Folder Organizer is at ${url}`), error => {
  console.error(error.code === 'EADDRINUSE' ? `Port ${port} is in use. The app may be running already, at ${addressOf(port)}` : error.message)
  process.exit(1)
})
