const { expect, test } = require('./support')

const position = app => app.page.getByTestId('position')
const slider = app => app.page.getByRole('slider', { name: 'Position' })
const route = (app, name) => app.page.getByRole('radio', { name })

async function recordUntil (app, time) {
  await app.add('Voice')
  await app.tap('Record')
  await waitForTimer(app, time)
}

// A busy machine may skip a second, so this waits for `seconds` or more.
const waitForTimer = (app, seconds) => app.page.waitForFunction(
  least => Number(document.querySelector('[role=timer]').textContent.split(':')[1]) >= least, seconds, { timeout: 30000 })

// Runs `source` before the app does, on this and every later load.
async function prepare (app, source) {
  await app.page.addInitScript(source)
  await app.open()
}

// The player's element is not in the page.
const exposeAudio = () => {
  const { play } = window.HTMLMediaElement.prototype
  window.HTMLMediaElement.prototype.play = function () {
    window.played = this
    return play.call(this)
  }
}

test('a denied microphone explains itself and creates no item', async ({ app, context }) => {
  await context.grantPermissions([])
  await app.startInFolder()
  await app.add('Voice')
  await expect(app.dialog('Microphone access is off')).toContainText('needed to record a voice note')
  await app.tap('Open Settings')
  await app.tap('Close')
  await expect(app.text('Add your first item')).toBeVisible()
  await app.addNote({ title: 'Still usable' })
  await expect(app.rows()).toHaveCount(1)
})

test.describe('with a microphone', () => {
  test.use({ permissions: ['microphone'] })

  test('records 10 s, then plays, seeks and remembers the route', async ({ app, page }) => {
    await prepare(app, exposeAudio)
    await app.startInFolder()
    await app.add('Voice')
    await app.tap('Record')
    await page.waitForFunction(() => document.querySelector('[role=meter]').ariaValueNow > 0)
    // Pressed from inside the page, so that a slow test runner adds no second.
    await page.waitForFunction(() => {
      if (document.querySelector('[role=timer]').textContent < '0:10') return false
      document.querySelector('[aria-label=Stop]').click()
      return true
    }, null, { timeout: 30000 })
    await expect(page.getByTestId('duration')).toHaveText('0:10')

    const { width, height } = await slider(app).boundingBox()
    await slider(app).tap({ position: { x: width / 2, y: height / 2 } })
    await expect(position(app)).toHaveText('0:05')
    await app.tap('Play')
    await page.waitForFunction(() => window.played?.currentTime > 5.2)
    const heard = await page.evaluate(() => ({ from: window.played.played.start(0), duration: window.played.duration }))
    expect(heard.from).toBeCloseTo(5, 0)
    expect(Math.abs(heard.duration - 10)).toBeLessThan(1)

    // At the end it rewinds and waits.
    await app.tap('Forward 15 seconds')
    await expect(app.button('Play')).toBeVisible()
    await expect(position(app)).toHaveText('0:00')
    await slider(app).press('ArrowRight')
    await slider(app).press('ArrowRight')
    await expect(position(app)).toHaveText('0:02')
    await app.tap('Back 15 seconds')
    await expect(position(app)).toHaveText('0:00')
    await app.tap('Play')
    await app.tap('Pause')
    expect(await page.evaluate(() => window.played.paused)).toBe(true)

    await route(app, 'Earpiece').tap()
    await expect(app.text('The earpiece needs a phone.')).toBeVisible()
    await app.tap('Play')
    await app.field('Title').fill('Lecture')
    await app.back()
    await expect.poll(() => page.evaluate(() => window.played.paused)).toBe(true)
    await expect(app.row('Lecture')).toContainText('0:10')

    await app.open()
    await app.tab('Search')
    await app.search('lect')
    await app.results().tap()
    await expect(route(app, 'Earpiece')).toBeChecked()
  })

  test('leaving asks, and recording goes on while it does', async ({ app }) => {
    await app.startInFolder()
    await recordUntil(app, 1)
    await app.tap('Back')
    await expect(app.dialog('Save recording?')).toBeVisible()
    await waitForTimer(app, 3)
    await app.tap('Keep recording')
    await app.tap('Back')
    await app.tap('Discard')
    await expect(app.text('Add your first item')).toBeVisible()
    expect(await app.storedFiles('recordings')).toEqual([])

    await recordUntil(app, 2)
    await app.tap('Back')
    await app.tap('Save')
    await expect(app.row('Voice note')).toBeVisible()
    expect(await app.storedFiles('media')).toHaveLength(1)
  })

  test('a reload recovers what was recorded, once', async ({ app, page }) => {
    await app.startInFolder()
    await recordUntil(app, 1)
    await expect.poll(async () => (await app.storedFiles('recordings')).length).toBeGreaterThan(4)
    await page.reload()
    await expect(app.dialog('Recording recovered')).toContainText('Biology')
    await expect.poll(() => app.storedFiles('recordings')).toEqual([])
    await app.open()
    await app.openFolder('Biology')
    await app.row('Voice note').tap()
    await app.tap('Play')
    await expect(position(app)).not.toHaveText('0:00')
  })

  test('a full disk stops the recording, and Retry saves it', async ({ app, page }) => {
    await app.startInFolder()
    await recordUntil(app, 2)
    await page.evaluate(() => {
      const { prototype } = window.FileSystemWritableFileStream
      const { write } = prototype
      prototype.write = () => Promise.reject(new DOMException('', 'QuotaExceededError'))
      window.freeSpace = () => { prototype.write = write }
    })
    await expect(app.dialog('Not saved: storage is full')).toBeVisible()
    await page.evaluate(() => window.freeSpace())
    await app.tap('Retry')
    await expect(app.dialog('Recording stopped and saved')).toContainText('Storage is full')
    await app.tap('Close')
    await expect(page.getByTestId('duration')).not.toHaveText(/0:0[01]/)
  })

  test('a missing microphone is named', async ({ app }) => {
    await prepare(app, () => { navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', 'NotFoundError')) })
    await app.startInFolder()
    await app.add('Voice')
    await app.tap('Record')
    await expect(app.text('No microphone was found')).toBeVisible()
    await app.back()
    await expect(app.text('Add your first item')).toBeVisible()
  })
})
