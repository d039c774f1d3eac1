const fs = require('fs')
const path = require('path')

const { samplePdf } = require('../services/sample-pdf')
const { expect, test } = require('./support')

const importPdf = (app, name, buffer) => app.pickFiles({ name, mimeType: 'application/pdf', buffer }, () => app.add('PDF'))

const pageOf = (app, label) => app.page.getByRole('img', { name: `Page ${label}`, exact: true })

const expectInk = page => expect.poll(() => page.locator('canvas').evaluate(canvas => {
  const { data } = canvas.getContext('2d').getImageData(0, 0, canvas.width, canvas.height)
  return data.some((value, index) => index % 4 === 0 && value < 50 && data[index + 3] === 255)
})).toBe(true)

async function expectNothingLeft (app) {
  await expect(app.text('Add your first item')).toBeVisible()
  expect([...await app.storedFiles('media'), ...await app.storedFiles('scratch')]).toEqual([])
}

test('a 3-page PDF shows 3 pages, and opens after a restart with no network', async ({ app, context, page }) => {
  await app.startInFolder()
  await importPdf(app, 'Résumé 50% #1.v2.PDF', await samplePdf(3))
  await expect(app.field('Title')).toHaveValue('Résumé 50% #1.v2')
  await expect(app.text(/^3 pages · [\d.]+ KB$/)).toBeVisible()
  await expectInk(pageOf(app, '1 of 3'))

  // The app's own files come from the disk, as they do on a phone.
  await context.route('**/*', route => {
    const { pathname } = new URL(route.request().url())
    return route.fulfill({ path: path.join(__dirname, '../../dist', pathname === '/' ? 'index.html' : decodeURIComponent(pathname)) })
  })
  await context.setOffline(true)
  await app.open()
  await app.openFolder('Biology')
  await expect(app.row('Résumé')).toContainText('3 pages')
  await app.row('Résumé').tap()
  await pageOf(app, '3 of 3').tap()
  await expectInk(pageOf(app, '3 of 3'))
  expect(context.pages()).toEqual([page])
})

test('pdf.js loads on first use, and draws only the pages near the screen', async ({ app, page }) => {
  const scripts = () => page.evaluate(() => performance.getEntriesByType('resource').filter(({ name }) => /\/pdf[^/]*\.js/.test(name)).length)
  await app.startInFolder()
  expect(await scripts()).toBe(0)
  await importPdf(app, `${'long '.repeat(40)}.pdf`, await samplePdf(400, { ownerPassword: 'no printing' }))
  await expect(app.field('Title')).toHaveValue('long '.repeat(24).trim())
  await pageOf(app, '400 of 400').scrollIntoViewIfNeeded()
  await expectInk(pageOf(app, '400 of 400'))
  expect(await page.locator('canvas').count()).toBeLessThan(6)
  expect(await scripts()).toBeGreaterThan(0)
})

const UNREADABLE = {
  'needs a password': () => samplePdf(3, { userPassword: 'secret', ownerPassword: 'secret' }),
  'is cut short': async () => (await samplePdf(3)).subarray(0, 300),
  'is a web page': () => Buffer.from('<!DOCTYPE html><title>Sign in</title>'),
  'is empty': () => Buffer.alloc(0)
}

for (const [fault, make] of Object.entries(UNREADABLE)) {
  test(`a file that ${fault} is refused, and leaves nothing`, async ({ app }) => {
    await app.startInFolder()
    await importPdf(app, 'notes.pdf', await make())
    await expect(app.text("This PDF can't be opened")).toBeVisible()
    await expectNothingLeft(app)
  })
}

test('a file just over 200 MB is refused before it is copied', async ({ app, page }, testInfo) => {
  const file = testInfo.outputPath('large.pdf')
  fs.writeFileSync(file, await samplePdf(1))
  fs.truncateSync(file, 200_000_001)
  await app.startInFolder()
  await page.evaluate(() => { window.FileSystemFileHandle.prototype.createWritable = () => Promise.reject(new Error('copied')) })
  await app.pickFiles(file, () => app.add('PDF'))
  await expect(app.text('This PDF is larger than the limit of 200 MB')).toBeVisible()
  await expectNothingLeft(app)
  fs.rmSync(file)
})
