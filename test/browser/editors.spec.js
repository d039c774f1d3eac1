const { test, expect } = require('./support')

const alert = app => app.page.getByRole('alert')

test('a blank or overlong folder name is explained, and typed text is not lost', async ({ app }) => {
  await app.tap('New Folder')
  await app.sheet('New Folder')
  await app.tap('Save')
  await expect(alert(app)).toContainText('Give the folder a name.')
  await app.field('Folder name').fill('x'.repeat(61))
  await expect(alert(app)).toContainText('60 characters. This has 61.')
  await app.tap('Save')
  await app.page.keyboard.press('Escape')
  await app.tap('Cancel')
  await expect(app.field('Folder name')).toHaveValue('x'.repeat(61))
})

test.describe('in a folder', () => {
  test.beforeEach(({ app }) => app.startInFolder())

  test('a note saves by itself, and at once on Back', async ({ app }) => {
    await app.add('Note')
    await expect(app.field('Title')).toBeFocused()
    await app.page.keyboard.type('Cells\nfirst line\nsecond')
    await app.saved()
    await app.open()
    await app.openFolder('Biology')
    await app.row('Cells').tap()
    await expect(app.field('Note')).toHaveValue('first line\nsecond')
    await app.field('Note').fill('last words')
    await app.back()
    await expect(app.rows()).toHaveText([/last words/])
  })

  test('an untouched note leaves nothing, and a double tap on Back goes back once', async ({ app }) => {
    await app.add('Note')
    await expect(app.field('Note')).toBeVisible()
    await app.button('Back').evaluate(button => [button.click(), button.click()])
    await expect(app.text('Add your first item')).toBeVisible()
  })

  test('an overlong note is kept on screen, and leaving asks first', async ({ app }) => {
    await app.addNote({ title: 'Cells', body: 'stored' })
    await app.row('Cells').tap()
    await app.field('Note').fill('word '.repeat(20001))
    await expect(alert(app)).toContainText('100,000 characters. This has 100,005.')
    await app.tap('Back')
    await app.tap('Keep editing')
    expect(await app.field('Note').inputValue()).toHaveLength(100005)
    await app.tap('Back')
    await app.tap('Discard changes')
    await expect(app.rows()).toHaveText([/stored/])
  })

  test('Delete in the editor can be undone, last words included', async ({ app }) => {
    await app.add('Note')
    await app.field('Note').fill('just typed')
    await app.tap('Delete')
    await expect(app.text('Add your first item')).toBeVisible()
    await app.tap('Undo')
    await expect(app.rows()).toHaveText([/Note \d+ \w+ \d\d:\d\d.*just typed/])
  })

  test('tags autocomplete and commit on a comma or on leaving, and an eleventh is refused', async ({ app }) => {
    await app.addNote({ title: 'Cells', tags: ['exam'] })
    await app.add('Note')
    await app.tap('Edit tags')
    await app.sheet('Tags')
    await app.field('Add a tag').pressSequentially('#Lab,ex')
    await app.tap('Add tag exam')
    await app.field('Add a tag').fill('week 1')
    await app.tap('Close')
    await expect(app.button(/^Tag /)).toHaveText(['exam', 'lab', 'week 1'])

    await app.tap('Edit tags')
    await app.sheet('Tags')
    await app.field('Add a tag').fill('a, b, c, d, e, f, g, eleventh')
    await expect(alert(app)).toContainText('An item can have 10 tags')
    await expect(app.field('Add a tag')).toHaveValue('eleventh')
    await app.tap('Remove tag a')
    await app.tap('Done')
    await expect(app.button('Tag eleventh')).toBeAttached()
  })

  test('a bad address blocks Save, and Open hands a good one to the browser', async ({ app }) => {
    await app.add('Link')
    await app.field('Web address').fill('name@example.org')
    await app.tap('Save')
    await expect(alert(app)).toContainText('e-mail address')
    await app.field('Web address').fill('example.org/größe')
    await app.page.evaluate(() => { window.open = address => { window.openedAddress = address } })
    await app.tap('Open')
    await expect.poll(() => app.page.evaluate(() => window.openedAddress)).toBe('https://example.org/gr%C3%B6%C3%9Fe')
    await app.tap('Save')
    await expect(app.rows()).toHaveText([/example\.org.*https:\/\/example\.org\/größe/])
  })

  test('a photo from the camera zooms with a pinch, and its caption is found', async ({ app }) => {
    await app.addPhotos([await app.picture()], 'Camera')
    const photo = app.page.getByRole('img', { name: 'Photo' })
    expect(await photo.boundingBox()).toMatchObject({ x: 0, width: 390 })
    expect(await photo.evaluate(view => view.offsetWidth)).toBe(780)
    const { x, y } = await app.centreOf(photo)
    await app.touch([[{ x: x - 30, y }, { x: x - 150, y }], [{ x: x + 30, y }, { x: x + 150, y }]])
    await expect.poll(async () => (await photo.boundingBox()).width).toBeGreaterThan(600)
    await app.field('Caption').fill('Onion skin')
    await app.back()
    await app.open()
    await app.tab('Search')
    await app.search('onion')
    await expect(app.results()).toHaveText([/Photo/])
  })

  test('a file that is no picture is refused, and the others are added', async ({ app }) => {
    const notAPicture = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('plain text') }
    await app.addPhotos([await app.picture(), notAPicture, await app.picture({ name: 'b.png', mimeType: 'image/png' })])
    await expect(app.text(/1 of 3 not added\. This file is not a picture/)).toBeVisible()
    await expect(app.rows()).toHaveCount(2)
    expect((await app.storedFiles('media')).map(name => name.slice(-3)).sort()).toEqual(['jpg', 'png'])
  })

  test('a denied camera is explained', async ({ app, context, baseURL }) => {
    // Granting a list denies all that is not on it.
    await context.grantPermissions([], { origin: baseURL })
    await app.add('Photo (Camera)')
    await expect(app.dialog('Camera access is off').getByRole('button', { name: 'Open Settings' })).toBeVisible()
    await app.tap('Not now')
    await expect(app.text('Add your first item')).toBeVisible()
  })

  test('a photo whose file is gone shows a placeholder', async ({ app }) => {
    await app.addPhotos([await app.picture()])
    await expect(app.field('Caption')).toBeVisible()
    await app.back()
    await app.page.evaluate(async () => (await navigator.storage.getDirectory()).removeEntry('media', { recursive: true }))
    await app.rows().tap()
    await expect(app.text('File not found')).toBeVisible()
  })
})
