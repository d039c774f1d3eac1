const { test, expect } = require('./support')

const PLACE = 'GPS 48.8584 N'

// An EXIF block that says "turn right", with text after its one field.
function withExif (jpeg) {
  const block = Buffer.from(`Exif\0\0MM\0*\0\0\0\x08\0\x01\x01\x12\0\x03\0\0\0\x01\0\x06\0\0\0\0\0\0${PLACE}`, 'latin1')
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from([0xff, 0xe1, 0, block.length + 2]), block, jpeg.subarray(2)])
}

test('a photo is stored upright, without its metadata', async ({ app, page }) => {
  await app.startInFolder()
  const picture = await app.picture({ width: 400, height: 300 })
  await app.addPhotos([{ ...picture, buffer: withExif(picture.buffer) }])
  await expect(app.field('Caption')).toBeVisible()
  const { size, text } = await page.evaluate(async ([name]) => {
    const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media')
    const file = await (await media.getFileHandle(name)).getFile()
    const { width, height } = await window.createImageBitmap(file)
    return { size: [width, height], text: await file.text() }
  }, await app.storedFiles('media'))
  expect([size, text.includes('Exif'), text.includes(PLACE)]).toEqual([[300, 400], false, false])
})

test('Back from a result restores the query and the scroll position', async ({ app, page }) => {
  await app.startInFolder()
  for (const number of [1, 2, 3, 4]) await app.addNote({ title: `Cell ${number}`, body: 'Membranes' })
  await app.back()
  await page.setViewportSize({ width: 390, height: 300 })
  await app.tab('Search')
  await app.search('cell')
  const oldest = app.results().filter({ hasText: 'Cell 1' })
  await expect(oldest).toBeAttached()
  await expect(oldest).not.toBeInViewport()
  await oldest.scrollIntoViewIfNeeded()
  const place = await oldest.boundingBox()
  await oldest.tap()
  await expect(app.field('Title')).toHaveValue('Cell 1')
  await app.back()
  await app.back()
  await expect(page.getByRole('searchbox')).toHaveValue('cell')
  await expect.poll(() => oldest.boundingBox()).toEqual(place)
})
