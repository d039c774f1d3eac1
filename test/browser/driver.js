// Uses the app as its owner does, by what the screen says. Shared by the browser tests and the benchmarks.
const { expect } = require('@playwright/test')

const MOVE_STEPS = 12
const REST_MS = 150

function createDriver (page) {
  const byRole = role => name => page.getByRole(role, { name, exact: typeof name === 'string' })
  const shown = locator => locator.filter({ visible: true })
  let touchSession

  const app = {
    page,
    button: byRole('button'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    dialog: byRole('dialog'),
    text: words => shown(page.getByText(words, { exact: typeof words === 'string' })),
    folderCard: name => page.getByRole('button', { name: `${name}, ` }).filter({ has: page.getByTestId('folder-colour') }),
    rows: () => shown(page.getByTestId('item-row')),
    row: title => app.rows().filter({ hasText: title }),
    results: () => shown(page.getByTestId('search-result')),

    tap: name => app.button(name).tap(),
    choose: name => byRole('menuitem')(name).tap(),
    tab: name => byRole('tab')(name).tap(),

    async open () {
      await page.goto('/')
      await expect(app.heading('Home')).toBeVisible()
    },

    // Waits until the screen has gone, since an editor saves before it closes. A screen that is loading has no title yet.
    async back () {
      const header = page.getByTestId('header').filter({ has: app.heading(/\S/) })
      const button = await header.getByRole('button', { name: 'Back', exact: true }).elementHandle()
      await button.tap()
      await button.waitForElementState('hidden')
    },

    // The word stays through a save that is over in a moment, but the page objects to closing until then.
    async saved () {
      await expect.poll(() => page.evaluate(() => window.dispatchEvent(new Event('beforeunload', { cancelable: true })))).toBe(true)
      await expect(app.text('Saved')).toBeVisible()
    },

    // Waits until a touch no longer counts as the second half of a double tap.
    rested: () => page.getByTestId('tap-shield').first().waitFor({ state: 'detached' }),

    settled: async locator => (await locator.elementHandle()).waitForElementState('stable'),

    // A sheet slides in, and a tap on the way would miss.
    async sheet (title) {
      const sheet = app.dialog(title)
      await expect(sheet.getByRole('button', { name: 'Close' })).toBeInViewport({ ratio: 1 })
      await app.settled(sheet.getByRole('button', { name: 'Close' }))
      return sheet
    },

    async createFolder (name, colour = 'Green') {
      await app.tap('New Folder')
      await app.sheet('New Folder')
      await app.field('Folder name').fill(name)
      await byRole('radio')(colour).tap()
      await app.tap('Save')
      await expect(app.dialog('New Folder')).toBeHidden()
    },

    async openFolder (name) {
      await app.folderCard(name).tap()
      await expect(app.heading(name)).toBeVisible()
    },

    async startInFolder (name = 'Biology') {
      await app.createFolder(name)
      await app.openFolder(name)
    },

    async add (menuRow) {
      await app.tap('Add item')
      await app.choose(menuRow)
    },

    async addTags (...names) {
      await app.tap('Edit tags')
      await app.sheet('Tags')
      for (const name of names) {
        await app.field('Add a tag').fill(name)
        await app.field('Add a tag').press('Enter')
      }
      await app.tap('Done')
    },

    async addNote ({ title, body, tags = [] }) {
      await app.add('Note')
      await app.field('Title').fill(title)
      if (body) await app.field('Note').fill(body)
      if (tags.length) await app.addTags(...tags)
      await app.back()
    },

    async addLink (address) {
      await app.add('Link')
      await app.field('Web address').fill(address)
      await app.tap('Save')
      await expect(app.field('Web address')).toBeHidden()
    },

    // `act` opens the file chooser.
    async pickFiles (files, act) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), act()])
      await chooser.setFiles(files)
    },

    addPhotos: (files, source = 'Library') => app.pickFiles(files, () => app.add(`Photo (${source})`)),

    search: query => byRole('searchbox')('Search all folders').fill(query),

    // Real touch events. Each finger is [from, to], as { x, y }.
    async touch (fingers, { holdMs = 0 } = {}) {
      touchSession ??= await page.context().newCDPSession(page)
      const send = (type, touchPoints) => touchSession.send('Input.dispatchTouchEvent', { type, touchPoints })
      const at = share => fingers.map(([from, to], id) => ({ id, x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share }))
      await app.rested()
      await send('touchStart', at(0))
      await page.waitForTimeout(holdMs)
      for (let step = 1; step <= MOVE_STEPS; step++) await send('touchMove', at(step / MOVE_STEPS))
      // Resting before the lift keeps it from being a fling, which would swallow the next tap.
      await page.waitForTimeout(REST_MS)
      await send('touchEnd', [])
    },

    async centreOf (locator) {
      const { x, y, width, height } = await locator.boundingBox()
      return { x: x + width / 2, y: y + height / 2 }
    },

    // The names of the files in a folder of the origin's private file system.
    storedFiles: folder => page.evaluate(async name => {
      const root = await navigator.storage.getDirectory()
      const directory = await root.getDirectoryHandle(name).catch(() => null)
      return directory ? Array.fromAsync(directory.keys()) : []
    }, folder),

    async picture ({ name = 'picture.jpg', width = 400, height = 300, mimeType = 'image/jpeg' } = {}) {
      const dataUrl = await page.evaluate(({ width, height, mimeType }) => {
        const canvas = Object.assign(document.createElement('canvas'), { width, height })
        Object.assign(canvas.getContext('2d'), { fillStyle: 'teal' }).fillRect(0, 0, width, height)
        return canvas.toDataURL(mimeType)
      }, { width, height, mimeType })
      return { name, mimeType, buffer: Buffer.from(dataUrl.split(',')[1], 'base64') }
    }
  }
  return app
}

module.exports = { createDriver }
