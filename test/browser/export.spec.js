const { printHtml, readPdf, stopPdfTools } = require('../services/pdf-tools')
const { test, expect } = require('./support')

// A headless browser has no print dialog, so this notes what one would have been given.
test.beforeEach(({ context }) => context.addInitScript(() => {
  window.print = () => {
    window.top.printed = {
      html: `<!DOCTYPE html>${document.documentElement.outerHTML}`,
      titles: [window.top.document.title, document.title],
      imageWidths: [...document.images].map(image => image.naturalWidth)
    }
  }
}))

test.afterAll(stopPdfTools)

async function startExport (app) {
  await app.tap('Folder options')
  await app.choose('Export PDF')
}

async function takePrinted ({ page }) {
  const printed = await (await page.waitForFunction(() => window.printed)).jsonValue()
  return { ...printed, ...await readPdf(await printHtml(printed.html)) }
}

test('a folder prints with its cover, text, image and link, whatever the filter', async ({ app, page }) => {
  const appTitle = await page.title()
  await app.startInFolder('Cells/Tissues')
  await app.addNote({ title: 'Energy', body: 'a < b & <b>c</b>', tags: ['exam'] })
  await app.addPhotos([await app.picture()])
  await app.field('Caption').fill('Onion skin')
  await app.back()
  await app.addLink('example.org/cells')
  await app.text('exam').first().tap()
  await expect(app.rows()).toHaveCount(1)
  await startExport(app)

  const { titles, imageWidths, pages: [cover, ...pages] } = await takePrinted(app)
  expect(titles).toEqual(Array(2).fill(expect.stringMatching(/^Cells_Tissues \d{4}-\d\d-\d\d$/)))
  expect(imageWidths).toEqual([400])
  expect(cover.text).toMatch(/^Cells\/Tissues\n\d+ \w+ \d{4}\n3 items$/)
  expect(pages.map(page => page.text).join('\n')).toMatch(/https:\/\/example.org\/cells[^]*Onion skin[^]*Energy\nexam\na < b & <b>c<\/b>/)
  expect(pages.flatMap(page => page.images)).toHaveLength(1)
  expect(pages.flatMap(page => page.links)).toEqual(['https://example.org/cells'])

  await page.frames()[1].evaluate(() => window.dispatchEvent(new Event('afterprint')))
  await expect(page.locator('iframe')).toHaveCount(0)
  await expect(page).toHaveTitle(appTitle)
})

test('photos of several batches are all loaded, and a damaged one gives a placeholder', async ({ app, page }) => {
  await app.startInFolder()
  await app.addPhotos(Array(12).fill(await app.picture()))
  await expect.poll(async () => (await app.storedFiles('media')).length).toBe(12)
  await expect(app.button('Cancel')).toBeHidden()
  await page.evaluate(async ([name]) => {
    const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media')
    await (await (await media.getFileHandle(name)).createWritable()).close()
  }, await app.storedFiles('media'))
  await startExport(app)

  const { imageWidths, pages } = await takePrinted(app)
  expect(imageWidths).toEqual(Array(11).fill(400))
  expect(pages.flatMap(page => page.text.match(/12 items|missing or cannot be read/g) ?? [])).toEqual(['12 items', 'missing or cannot be read'])

  await app.tap('Add item')
  await expect(page.locator('iframe')).toHaveCount(0)
})

test('Cancel prints nothing and keeps nothing', async ({ app, page }) => {
  await app.startInFolder()
  await app.addPhotos([await app.picture()])
  await expect(app.field('Caption')).toBeVisible()
  await app.back()
  // Holds the export while it decodes the photo.
  await page.evaluate(() => {
    const decode = window.createImageBitmap
    const released = new Promise(resolve => { window.releaseDecoding = resolve })
    window.createImageBitmap = file => released.then(() => decode(file))
  })
  await startExport(app)
  await expect(app.text('1 of 1')).toBeVisible()
  await app.tap('Cancel')
  await page.evaluate(() => window.releaseDecoding())

  await expect(app.text('Exporting PDF')).toBeHidden()
  await expect(page.locator('iframe')).toHaveCount(0)
  expect(await page.evaluate(() => window.printed)).toBeUndefined()
})
