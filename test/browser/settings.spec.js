const { version } = require('../../package.json')
const { test, expect } = require('./support')

test('Settings has the privacy statement, the version and the licences', async ({ app }) => {
  await app.tab('Settings')
  await expect(app.text(/stored locally.*Nothing is collected or sent/)).toBeVisible()
  await expect(app.text(/own backup.*25 MB.*Uninstalling/)).toBeVisible()
  await expect(app.text(version)).toBeAttached()
  await app.tap('Licences')
  await app.button(/· MIT$/).first().tap()
  await expect(app.text(/Permission is hereby granted/)).toBeVisible()
})

test('the page’s policy blocks a request to another origin', async ({ app, watch, baseURL }) => {
  // The same test server, under another name.
  const otherOrigin = baseURL.replace('127.0.0.1', 'localhost')
  const outcome = await app.page.evaluate(address => fetch(address, { mode: 'no-cors' }).then(() => 'sent', () => 'blocked'), otherOrigin)
  expect(outcome).toBe('blocked')
  await expect.poll(() => watch.join()).toContain('Content Security Policy')
  await app.open()
  watch.length = 0
})
