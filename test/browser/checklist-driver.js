// Uses the checklist editor as its owner does. Shared by the browser tests and the benchmark.
const { expect } = require('@playwright/test')

function driveChecklist (app) {
  const { page } = app
  const list = {
    box: name => page.getByRole('checkbox', { name: new RegExp(`^${name}(, sub-entry)?$`) }),
    input: () => app.field('Entry'),
    handle: name => app.button(`Options for ${name}`),
    scroller: () => page.getByTestId('entry-list'),

    // The drawn rows, as "pen", "x ticked" or "  nested".
    rows: () => page.getByRole('checkbox').evaluateAll(boxes => boxes.map(({ ariaLabel, ariaChecked }) => {
      const text = ariaLabel.replace(/, sub-entry$/, '')
      return `${text === ariaLabel ? '' : '  '}${ariaChecked === 'true' ? 'x ' : ''}${text}`
    })),

    shows: rows => expect.poll(list.rows).toEqual(rows),

    async begin (title = 'Kit') {
      await app.add('Checklist')
      await app.field('Title').fill(title)
      await app.field('Title').press('Enter')
      await expect(list.input()).toBeFocused()
    },

    async paste (text) {
      await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
      await page.evaluate(copied => navigator.clipboard.writeText(copied), text)
      await page.keyboard.press('ControlOrMeta+v')
    },

    async option (name) {
      await app.tap('Item options')
      await app.choose(name)
    },

    // The rows are shown now, and again after a reload.
    async keeps (rows, title) {
      await list.shows(rows)
      await list.reload(title)
      await list.shows(rows)
    },

    async reload (title = 'Kit') {
      await app.saved()
      await app.open()
      await app.openFolder('Biology')
      await app.row(title).tap()
      await expect(app.button('Add entry')).toBeVisible()
    }
  }
  return list
}

const numberedLines = count => Array.from({ length: count }, (_, index) => `entry ${index + 1}`).join('\n')

module.exports = { driveChecklist, numberedLines }
