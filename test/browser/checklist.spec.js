const { driveChecklist, numberedLines } = require('./checklist-driver')
const { test: base, expect } = require('./support')

const test = base.extend({
  list: async ({ app }, use) => {
    const list = driveChecklist(app)
    await app.startInFolder()
    await list.begin()
    await use(list)
  },
  keys: ({ page }, use) => use(page.keyboard)
})

async function dragOnto (app, list, name, other) {
  await app.touch([[await app.centreOf(list.handle(name)), await app.centreOf(list.handle(other))]], { holdMs: 200 })
}

async function press (keys, ...names) {
  for (const name of names) await keys.press(name)
}

test('two of four ticked shows "2/4 done" after reopening, in the row and on the pinned card', async ({ app, page, list, keys }) => {
  await keys.type('pen\nink\npad\nmap\n')
  await list.box('pen').tap()
  await list.box('pad').tap()
  await page.getByRole('switch', { name: 'Pin' }).tap()
  await expect(page.getByRole('switch', { name: 'Pin' })).toBeChecked()
  await list.reload()
  await expect(app.text('2/4 done')).toBeVisible()
  await app.back()
  await expect(app.row('Kit')).toContainText('2/4 done')
  await app.back()
  await expect(app.text('2/4 done')).toBeVisible()
})

test('an entry is dragged by its handle, and a parent takes its sub-entries along', async ({ app, list, keys }) => {
  await keys.type('pen\nink\npad\nmap')
  await dragOnto(app, list, 'map', 'ink')
  await list.shows(['pen', 'map', 'ink', 'pad'])
  await list.box('pad').tap()
  await list.keeps(['pen', 'map', 'ink', 'x pad'])

  await list.handle('map').tap()
  await app.choose('Indent')
  await dragOnto(app, list, 'pen', 'ink')
  await list.shows(['ink', 'pen', '  map', 'x pad'])
})

test('a drag is not cancelled by work that a busy browser has put off', async ({ app, page, list, keys }) => {
  await keys.type('pen')
  await page.addInitScript(() => { window.requestIdleCallback = work => window.addEventListener('touchmove', work, { once: true }) ?? 1 })
  await list.reload()
  await app.tap('Add entry')
  await list.paste('ink\npad\nmap')
  await dragOnto(app, list, 'map', 'ink')
  await list.shows(['pen', 'map', 'ink', 'pad'])
  await dragOnto(app, list, 'pad', 'pen')
  await list.shows(['pad', 'pen', 'map', 'ink'])
})

test('an unticked entry returns to its place, and the view is remembered', async ({ app, list, keys }) => {
  await list.option('Ticked to bottom')
  await app.tap('Add entry')
  await keys.type('Mon\nTue\nWed')
  await list.box('Mon').tap()
  await list.shows(['Tue', 'Wed', 'x Mon'])
  await app.tap('1 ticked')
  await list.shows(['Tue', 'Wed'])
  await app.tap('1 ticked')
  await list.box('Mon').tap()
  await list.keeps(['Mon', 'Tue', 'Wed'])
  await list.box('Tue').tap()
  await list.shows(['Mon', 'Wed', 'x Tue'])
})

test('Backspace joins and Enter splits, with the caret at the seam', async ({ list, keys }) => {
  await keys.type('lab \ncoat')
  await press(keys, 'Home', 'Backspace')
  await list.shows(['lab coat'])
  await keys.type('rain\nover')
  await list.shows(['lab rain', 'overcoat'])
  await press(keys, 'Control+z', 'Control+z', 'Control+z')
  await list.keeps(['lab coat'])
})

test('Undo brings back deleted ticked entries', async ({ app, list, keys }) => {
  await keys.type('a\nb\nc\nd\ne')
  await list.box('b').tap()
  await list.box('e').tap()
  await list.option('Delete ticked')
  await list.shows(['a', 'c', 'd'])
  await app.tap('Undo')
  await list.keeps(['a', 'x b', 'c', 'd', 'x e'])
})

test('Back straight after the last key keeps the whole entry', async ({ app, list, keys }) => {
  // Pressed from inside the page, since a tap sent from here could take longer than 50 ms.
  await app.button('Back').evaluate(back => document.addEventListener('keyup', ({ key }) => key === '!' && back.click()))
  await keys.type('goggles!')
  await expect(app.row('Kit')).toContainText('goggles!')
  await app.open()
  await app.openFolder('Biology')
  await app.row('Kit').tap()
  await list.shows(['goggles!'])
})

test('a paste is one step, keeps the text after the caret, and is refused past a limit', async ({ app, list, keys }) => {
  await keys.type('tent')
  await keys.press('Home')
  await list.paste('- Chem\r\n  - [x] Acids\r\n')
  await list.shows(['Chem', '  x Acids', 'tent'])
  await app.tap('Undo')
  await list.shows(['tent'])
  await list.paste(numberedLines(5001))
  await expect(app.text(/A checklist can have 5,000 entries/)).toBeVisible()
  await expect(list.input()).toHaveValue('tent')
})

test('a copied list pastes back as the same list, and converts to a note and back', async ({ app, page, list, keys }) => {
  const rows = ['Chem', '  x Acids', '- 5 off']
  await list.paste('Chem\n\t☑ Acids\n☐ - 5 off')
  await list.option('Copy as text')
  await expect(app.text('Copied')).toBeVisible()
  await app.back()
  await list.begin('Again')
  await keys.press('ControlOrMeta+v')
  await list.shows(rows)
  await list.option('Convert to note')
  await expect(app.field('Note')).toHaveValue('- [ ] Chem\n  - [x] Acids\n- [ ] - 5 off')
  await list.option('Convert to checklist')
  await list.keeps(rows, 'Again')
})

test('the keyboard alone is enough', async ({ app, list, keys }) => {
  await keys.type('a\nb\nc')
  await press(keys, 'Alt+ArrowUp', 'Control+]', 'Control+Enter')
  await list.shows(['a', '  x c', 'b'])
  await press(keys, 'ArrowDown', '!', 'ArrowUp', 'Alt+ArrowUp', 'Control+[', 'Alt+ArrowDown', '?')
  await list.shows(['a', 'b!', 'x c?'])
  await press(keys, 'Shift+Tab', 'Space')
  await list.shows(['a', 'b!', 'c?'])
  await press(keys, 'Shift+Tab', 'Enter')
  await app.page.getByRole('menuitem', { name: 'Delete entry' }).press('Enter')
  await list.shows(['a', 'c?'])
  await app.button('Edit a').press('Enter')
  await press(keys, 'Control+z')
  await list.shows(['a', 'b!', 'c?'])
  await press(keys, 'Escape')
  await expect(list.input()).toBeHidden()
  await press(keys, 'Control+Shift+z')
  await list.shows(['a', 'c?'])
})

test('the focus passes from row to row through inputs alone, so that the keyboard stays up', async ({ page, list, keys }) => {
  await keys.type('pen\nink')
  await page.evaluate(() => {
    window.focused = []
    document.addEventListener('focusin', ({ target }) => window.focused.push(target.dataset.testid ?? target.value))
  })
  await keys.press('ArrowUp')
  await expect(list.input()).toHaveValue('pen')
  expect(await page.evaluate(() => window.focused)).toEqual(['stand-in-input', 'pen'])
})

test('a tap on the words puts the caret under the finger, and one beside them or a key puts it at the end', async ({ app, list, keys }) => {
  await keys.type('coat\nمعطف\npen')
  await app.button('Edit coat').tap({ position: { x: 1, y: 24 } })
  await keys.type('lab ')
  await app.button('Edit pen').tap()
  await keys.type('cil')
  await app.tap('Stop editing')
  await app.button('Edit معطف').press('Enter')
  await keys.type('!')
  await list.shows(['lab coat', 'معطف!', 'pencil'])
})

test('a tick redraws its own row and no other', async ({ app, list, keys }) => {
  await keys.type('a\nb\nc')
  await app.tap('Stop editing')
  await app.saved()
  // React gives an element new props each time that its component is drawn.
  const markRedrawn = () => list.scroller().evaluate(scroller => [...scroller.querySelectorAll('[data-testid=entry]')].map(row => {
    const props = row[Object.keys(row).find(key => key.startsWith('__reactProps'))]
    const isRedrawn = row.lastProps !== props
    row.lastProps = props
    return isRedrawn
  }))
  await markRedrawn()
  await list.box('b').tap()
  await expect(app.text('1/3 done')).toBeVisible()
  await app.saved()
  expect(await markRedrawn()).toEqual([false, true, false])
})

test.describe('a long list', () => {
  test('takes every key while the edited row is far away or the keyboard opens', async ({ app, page, list, keys }) => {
    await list.paste(numberedLines(1000))
    await keys.type('!\nnext')
    await expect(list.input()).toBeInViewport({ ratio: 1 })
    await page.setViewportSize({ width: 390, height: 480 })
    await expect(list.input()).toBeInViewport({ ratio: 1 })

    await list.scroller().dispatchEvent('wheel')
    await list.scroller().evaluate(scroller => { scroller.scrollTop = 0 })
    await expect(list.box('entry 1')).toBeInViewport()
    await keys.type(' one')
    await expect(list.input()).toBeInViewport()
    await list.reload()
    await app.tap('Add entry')
    await keys.type('last\nvery last')
    await expect.poll(async () => (await list.rows()).slice(-4)).toEqual(['entry 1000!', 'next one', 'last', 'very last'])
    await expect(list.input()).toBeInViewport({ ratio: 1 })
  })

  test('scrolls under a finger, and at the edge during a drag', async ({ app, page, list }) => {
    await list.paste(numberedLines(150))
    await expect(app.text('0/150 done')).toBeVisible()
    await list.reload()
    const scrollTop = () => list.scroller().evaluate(scroller => scroller.scrollTop)
    await app.touch([[{ x: 200, y: 700 }, { x: 200, y: 400 }]])
    await expect.poll(scrollTop).toBeGreaterThan(100)
    await list.reload()
    await list.scroller().evaluate(scroller => { scroller.scrollTop = 2000 })
    await expect(list.handle('entry 47')).toBeInViewport()
    await list.handle('entry 42').tap()
    await expect(app.dialog('entry 42')).toBeVisible()
    await page.keyboard.press('Escape')
    expect(await scrollTop()).toBe(2000)
    await dragOnto(app, list, 'entry 47', 'entry 45')
    await expect.poll(async () => (await list.rows()).join()).toContain('entry 44,entry 47,entry 45,entry 46,entry 48')

    const from = await app.centreOf(list.handle('entry 48'))
    const { y, height } = await list.scroller().boundingBox()
    const touch = await page.context().newCDPSession(page)
    const send = (type, ...touchPoints) => touch.send('Input.dispatchTouchEvent', { type, touchPoints })
    await send('touchStart', from)
    for (let at = from.y; at < y + height; at += 10) await send('touchMove', { x: from.x, y: at })
    await expect.poll(scrollTop, { timeout: 60000 }).toBeGreaterThan(3500)
    await send('touchEnd')
    await expect.poll(async () => (await list.rows()).join()).toMatch(/entry (8|9|1\d)\d,entry 48/)
  })

  test('opens at the entry that a search found', async ({ app, page, list }) => {
    await list.paste(`${numberedLines(700).replace(/0\n/g, `0 ${'and more words '.repeat(9)}\n`)}\nbunsen burner\n${numberedLines(99)}`)
    await app.back()
    await app.back()
    await app.tab('Search')
    await app.search('bunsen')
    await app.results().tap()
    await expect(page.getByTestId('found-entry')).toContainText('bunsen burner')
    await expect(page.getByTestId('found-entry')).toBeInViewport({ ratio: 1 })
  })
})
