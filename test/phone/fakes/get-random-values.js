// Hermes has no crypto object. The polyfill adds one with this single function.
const { randomFillSync } = require('crypto')

Object.defineProperty(global, 'crypto', { configurable: true, value: { getRandomValues: array => randomFillSync(array) } })
