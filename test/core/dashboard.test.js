/* eslint-env jest */
import { dashboardActions, getDashboard } from '@core/dashboard'
import { itemActions } from '@core/items'

import { addFile, addSample } from './storage/sample'
import { createClock, startApp } from './support'

test('storage used is the sum of the files of every type', async () => {
  const app = await startApp()
  const { folderId } = await addSample(app)
  await addFile(app, 'jpg', '12345', { folderId, type: 'photo' })
  await app.run(dashboardActions.load())
  expect(app.select(getDashboard).fileBytes).toBe(['photo bytes', 'voice bytes', 'pdf bytes', '12345'].join('').length)
})

test('the cards, breakdown, chart and top tags count what is stored', async () => {
  const clock = createClock(new Date(2027, 0, 1, 12))
  const app = await startApp(() => ({ clock }))
  const folderId = await app.addFolder('Biology')
  await app.addFolder('Empty')
  const old = await app.addItem({ folderId, title: 'too old for the chart', tags: ['exam', 'lab'] })
  clock.time = +new Date(2027, 0, 2, 0, 0, 0)
  const gone = await app.addItem({ folderId, title: 'first day' })
  clock.time = +new Date(2027, 0, 31, 23, 59, 59)
  await app.editItem(old, { body: 'edited' })
  await app.addItem({ folderId, type: 'link', url: 'example.org', tags: ['lab'], pinned: true })
  await addFile(app, 'jpg', '12345', { folderId, type: 'photo' })
  await app.run(itemActions.remove(gone))

  await app.run(dashboardActions.load())
  const { activity, ...rest } = app.select(getDashboard).toObject()
  expect(activity.map(day => day.count)).toEqual([1, ...Array(28).fill(0), 3])
  expect(rest).toEqual({
    folderCount: 2,
    itemCount: 3,
    pinnedCount: 1,
    fileBytes: 5,
    breakdown: [{ type: 'note', count: 1, percent: 34 }, { type: 'photo', count: 1, percent: 33 }, { type: 'link', count: 1, percent: 33 }],
    topTags: [{ name: 'lab', count: 2 }, { name: 'exam', count: 1 }]
  })
})
