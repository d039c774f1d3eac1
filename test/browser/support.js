const { test: base, expect } = require('@playwright/test')

const { createDriver } = require('./driver')

const test = base.extend({
  // Every test fails on a request to another origin, a breach of the page's policy, or an uncaught error.
  watch: [async ({ context, baseURL }, use) => {
    const faults = []
    context.on('request', request => {
      const url = request.url()
      if (!url.startsWith('data:') && new URL(url).origin !== baseURL) faults.push(`request to ${url}`)
    })
    context.on('console', message => /Content Security Policy/.test(message.text()) && faults.push(message.text()))
    context.on('weberror', error => faults.push(error.error().stack))
    await use(faults)
    expect(faults).toEqual([])
  }, { auto: true }],

  app: async ({ page }, use) => {
    const app = createDriver(page)
    await app.open()
    await use(app)
  }
})

module.exports = { test, expect }
