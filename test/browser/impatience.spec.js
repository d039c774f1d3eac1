const { test, expect } = require('./support')

// The second touch comes as soon as the first has changed the screen, as a quick finger's does.
async function doubleTap (app, control, outcome) {
  const { page } = app
  await app.rested()
  const { x, y } = await app.centreOf(control)
  await page.clock.pauseAt(await page.evaluate(() => Date.now()) + 5000)
  await page.touchscreen.tap(x, y)
  await expect(outcome).toBeVisible()
  await page.touchscreen.tap(x, y)
  await page.clock.resume()
  await app.rested()
  await expect(outcome).toBeVisible()
}

test('a double tap does not press what the first tap put under the finger', async ({ app, page }) => {
  await page.clock.install()
  await app.startInFolder()
  await doubleTap(app, app.button('Add item'), app.dialog('Menu'))
  await doubleTap(app, page.getByRole('menuitem', { name: 'Link' }), app.field('Web address'))
  await expect(app.field('Web address')).toBeFocused()
  await doubleTap(app, app.button('Back'), app.heading('Biology'))
})

test('the browser’s Back closes a sheet, saves and leaves an editor, and leaves the app only from Home', async ({ app, page, baseURL }) => {
  await app.startInFolder()
  await app.add('Note')
  await app.tap('Edit tags')
  await app.field('Add a tag').fill('exam')
  await page.goBack()
  await expect(app.button('Tag exam')).toBeVisible()
  await app.field('Note').fill('last words')
  await page.goBack()
  await expect(app.rows()).toHaveText([/last words.*exam/])

  await app.add('Link')
  await app.field('Web address').fill('half')
  await page.goBack()
  await app.tap('Keep editing')
  await page.goBack()
  await app.tap('Discard changes')
  await expect(app.heading('Biology')).toBeVisible()
  expect([page.url(), await page.evaluate(() => window.history.state)]).toEqual([`${baseURL}/`, { depth: expect.any(Number) }])

  await page.reload()
  await app.tab('Settings')
  await expect(app.heading('Settings')).toBeVisible()
  await page.goBack()
  await expect(app.heading('Home')).toBeVisible()
  await page.evaluate(() => window.history.back())
  await expect(page).toHaveURL('about:blank')
})

test('the keyboard alone makes a folder and a pinned note, and goes on from where it was', async ({ app, page }) => {
  await app.button('New Folder').press('Enter')
  await app.field('Folder name').fill('Art')
  await page.keyboard.press('Enter')
  await app.button('Art, 0 items, blue').press('Enter')
  await app.button('Add item').press('Enter')
  await expect(app.dialog('Menu')).toBeVisible()
  for (const key of ['ArrowUp', 'ArrowDown', 'Space']) await page.keyboard.press(key)
  await app.field('Title').fill('Cubism')
  await page.getByRole('switch', { name: 'Pin' }).press('Space')
  await app.button('Back').press('Enter')
  await expect(app.button(/^Cubism, .*Note, pinned$/)).toBeVisible()
  await app.button('Back').press('Enter')
  await expect(app.folderCard('Art')).toBeFocused()

  for (const name of ['Search', 'Home', 'Search']) await page.getByRole('tab', { name }).press('Space')
  await expect(page.getByRole('searchbox')).toBeFocused()
  await page.keyboard.press('Shift+Tab')
  await expect(page.getByLabel('New Folder')).not.toBeFocused()
})
