const aliases = require('./scripts/aliases')

const NEEDS_BABEL = 'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@dr.pogodin|uuid|react-redux'

// The core is tested without the Expo preset, so that it is held to plain JavaScript.
const core = {
  displayName: 'core',
  testMatch: ['<rootDir>/test/{core,project}/**/*.test.js'],
  transform: {
    '\\.js$': ['babel-jest', {
      configFile: false,
      plugins: [['module-resolver', aliases], '@babel/plugin-transform-modules-commonjs']
    }]
  }
}

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${NEEDS_BABEL}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/'
  ]
})

// Jest would leave one core idle, which is half of a small machine.
module.exports = { maxWorkers: '100%', testTimeout: 120000, globalSetup: './test/temp-folder.js', projects: [core, phone('ios'), phone('android')] }
