// Asks the autolinker what Gradle and CocoaPods ask it: which native libraries go into the app.
const { inProject, runNode } = require('./project')

const ask = (command, platform) => JSON.parse(
  runNode([require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'], { stdio: 'pipe' })
)

// Returns the folder of each linked package, by name.
function linkedLibraries (platform) {
  const { dependencies } = ask('react-native-config', platform)
  const expoModules = ask('search', platform === 'ios' ? 'apple' : platform)
  return Object.fromEntries([
    ['react-native', inProject('node_modules/react-native')],
    ...Object.values(dependencies).map(({ name, root }) => [name, root]),
    ...Object.entries(expoModules).map(([name, { path }]) => [name, path])
  ])
}

module.exports = { linkedLibraries }
