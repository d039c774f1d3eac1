const { chromium } = require('@playwright/test')

const { launchOptions } = require('../../scripts/chromium')
const { createDriver } = require('./driver')
const { test, expect } = require('./support')

const MARKER = 'zyxqwombat'

async function openStorage (app) {
  await app.tab('Settings')
  await app.tap(/^Storage and privacy/)
  await expect(app.heading('Storage and privacy')).toBeVisible()
}

// How many files of the origin, the database's included, hold the text.
const countHolders = (page, text) => page.evaluate(async text => {
  async function count (handle) {
    if (handle.kind === 'file') return Number((await (await handle.getFile()).text()).includes(text))
    const counts = await Promise.all((await Array.fromAsync(handle.values())).map(count))
    return counts.reduce((sum, each) => sum + each, 0)
  }
  // A file that is being written cannot be read.
  return count(await navigator.storage.getDirectory()).catch(() => -1)
}, text)

// Leaves the app, so that it lets go of the database, and overwrites the database's header.
async function ruinDatabase (page) {
  await page.route('**/blank', route => route.fulfill({ contentType: 'text/html', body: '' }))
  await page.goto('/blank')
  await expect(() => page.evaluate(async () => {
    const root = await navigator.storage.getDirectory()
    const pool = await (await root.getDirectoryHandle('.opfs-sahpool')).getDirectoryHandle('.opaque')
    for await (const handle of pool.values()) {
      if (await (await handle.getFile()).slice(4096, 4102).text() !== 'SQLite') continue
      const stream = await handle.createWritable({ keepExistingData: true })
      await stream.write({ type: 'write', position: 4096, data: 'ruined' })
      await stream.close()
    }
  })).toPass()
}

async function addPhoto (app) {
  await app.addPhotos([await app.picture()])
  await expect.poll(() => app.storedFiles('media')).toHaveLength(1)
  await expect(app.dialog('Adding photo')).toBeHidden()
}

async function deleteOpenItem (app) {
  await app.tap('Delete')
  await expect(app.text(/deleted$/)).toBeVisible()
}

test('the storage page shows the space used, checks the library and erases everything', async ({ app, page }) => {
  await app.startInFolder()
  await app.addNote({ title: 'Cells', body: MARKER })
  await addPhoto(app)
  await app.open()
  await openStorage(app)
  await expect(page.getByTestId('space-line').filter({ hasText: 'Photos' })).toContainText(/[1-9][\d.]* K?B/)
  await app.tap(/^Check library/)
  await expect(app.dialog('The library is sound')).toBeVisible()
  await app.tap('Close')
  await expect.poll(() => countHolders(page, MARKER)).toBe(1)

  await app.tap(/^Erase everything/)
  await app.tap('Erase')
  await expect(app.text('Everything was erased')).toBeVisible()
  await expect(app.text('No folders yet')).toBeVisible()
  expect(await app.storedFiles('media')).toEqual([])
  await expect.poll(() => countHolders(page, MARKER)).toBe(0)
  await app.createFolder('Physics')
})

test('a deleted word leaves the browser’s storage, also when the page is closed at once', async ({ app, page }) => {
  await app.startInFolder()
  await app.addNote({ title: 'Cells', body: MARKER })
  await app.row('Cells').tap()
  await expect.poll(() => countHolders(page, MARKER.slice(3))).toBe(1)
  await deleteOpenItem(app)
  await app.open()
  await expect.poll(() => countHolders(page, MARKER.slice(3)), { timeout: 40000 }).toBe(0)
})

test('a second tab says that the app is already open, and opens it once the first is closed', async ({ app, context }) => {
  await app.createFolder('Biology')
  const second = createDriver(await context.newPage())
  await second.page.goto('/')
  await expect(second.text('The app is already open')).toBeVisible()
  await expect(second.button('Start an empty library')).toBeHidden()
  await app.page.close()
  await second.tap('Try again')
  await expect(second.folderCard('Biology')).toBeVisible()
})

test('a damaged database gets the recovery screen, keeps its files, and is replaced from a backup', async ({ app, page }, testInfo) => {
  await app.startInFolder()
  await addPhoto(app)
  await app.open()
  await app.tab('Settings')
  const [download] = await Promise.all([page.waitForEvent('download'), app.tap(/^Back up/)])
  await download.saveAs(testInfo.outputPath('backup.zip'))
  await expect(app.text('Backed up 1 item')).toBeVisible()

  await ruinDatabase(page)
  await page.goto('/')
  await expect(app.text(/database is damaged\. Your files are kept/)).toBeVisible()
  expect(await app.storedFiles('media')).toHaveLength(1)
  await app.pickFiles(testInfo.outputPath('backup.zip'), () => app.tap('Restore a backup'))
  await app.tap('Restore')
  await app.tap('Set aside')
  await expect(app.text('1 item added')).toBeVisible()
  await expect(app.folderCard('Biology')).toBeVisible()
  await openStorage(app)
  await expect(app.button(/^Delete set-aside files/)).toContainText('2 files')
})

// A private window counts its quota in another way, so this one has a profile on disk.
test('over the browser’s quota a save fails whole, and launching, reading and deleting work', async ({ baseURL, viewport }, testInfo) => {
  const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), { ...launchOptions(), baseURL, viewport, hasTouch: true })
  const page = await context.newPage()
  const app = createDriver(page)
  const session = await context.newCDPSession(page)
  const setQuota = quotaSize => session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize })
  try {
    await app.open()
    await app.startInFolder()
    await app.addNote({ title: 'Cells', body: 'mitochondria' })
    await app.addNote({ title: 'Spare', body: 'ribosome' })

    await setQuota(1000)
    await app.open()
    await app.openFolder('Biology')
    await expect(app.rows()).toHaveCount(2)

    await setQuota(await page.evaluate(async () => (await navigator.storage.estimate()).usage))
    await app.open()
    await app.openFolder('Biology')
    await app.row('Spare').tap()
    await deleteOpenItem(app)
    await expect(app.rows()).toHaveCount(1)

    await setQuota(1000)
    await app.open()
    await app.openFolder('Biology')
    await app.row('Cells').tap()
    await app.field('Note').fill('nucleus')
    await expect(app.text('Not saved: storage is full')).toBeVisible()
    await app.tap('Back')
    await app.tap('Keep editing')
    await setQuota()
    await app.tap('Retry')
    await app.saved()
    await app.open()
    await app.openFolder('Biology')
    await expect(app.row('Cells')).toContainText('nucleus')
  } finally {
    await context.close()
  }
})
