const { test, expect } = require('./support')

const chart = app => app.page.getByRole('img', { name: /^Items created or edited/ })

async function addNotesAt (app, times) {
  await app.startInFolder()
  for (const time of times) {
    await app.page.clock.setFixedTime(time)
    await app.addNote({ title: time })
  }
  await app.back()
  await app.tab('Dashboard')
}

test('check 11: three items today', async ({ app }) => {
  await app.page.clock.setFixedTime('2027-01-06T12:00:00')
  await app.tab('Dashboard')
  await expect(app.text('Nothing to count yet')).toBeVisible()
  await app.tab('Home')
  await app.startInFolder()
  await app.addNote({ title: 'Cells', body: 'Membranes', tags: ['exam'] })
  await app.addLink('example.org')
  await app.addPhotos([await app.picture()])
  await app.field('Caption').fill('Onion skin')
  await app.back()
  await app.back()
  await app.tab('Dashboard')
  await expect(chart(app)).toHaveAccessibleName(/: today 3, other days 0$/)
  await expect(chart(app).locator('rect')).toHaveCount(30)
  for (const name of ['Folders: 1', 'Items: 3', 'Pinned: 0', 'Content breakdown: Note 34%, Photo 33%, Link 33%']) {
    await expect(app.page.getByRole('img', { name })).toBeVisible()
  }
  await expect(app.text('exam')).toBeVisible()
})

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' })

  test('days of 25 hours are counted whole, from midnight to midnight', async ({ app }) => {
    await addNotesAt(app, ['2027-10-30T23:59:59+02:00', '2027-10-31T00:00:00+02:00', '2027-10-31T23:59:59+01:00', '2027-11-01T00:00:00+01:00'])
    await expect(chart(app)).toHaveAccessibleName(/: today 1, 31 Oct 2, 30 Oct 1, other days 0$/)
  })
})

test.describe('in Santiago', () => {
  test.use({ timezoneId: 'America/Santiago' })

  test('a day that has no midnight is counted whole', async ({ app }) => {
    await addNotesAt(app, ['2027-09-04T23:59:59-04:00', '2027-09-05T01:00:00-03:00', '2027-09-05T23:59:59-03:00', '2027-09-06T00:00:00-03:00'])
    await expect(chart(app)).toHaveAccessibleName(/: today 1, 5 Sep 2, 4 Sep 1, other days 0$/)
  })
})

test('after a flight, the days are those of the new time zone', async ({ app, context }) => {
  const session = await context.newCDPSession(app.page)
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' })
  await addNotesAt(app, ['2027-01-06T10:00:00Z', '2027-01-06T20:00:00Z'])
  await expect(chart(app)).toHaveAccessibleName(/: today 2, other/)
  await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' })
  await app.tab('Home')
  await app.tab('Dashboard')
  await expect(chart(app)).toHaveAccessibleName(/: today 1, 6 Jan 1, other/)
})
