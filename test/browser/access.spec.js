const axe = require('axe-core')

const { test, expect } = require('./support')
const { doubleTextSize, tour } = require('./tour')

async function findViolations (page) {
  await page.evaluate(axe.source)
  const { violations } = await page.evaluate(() => window.axe.run({ preload: false, resultTypes: ['violations'] }))
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 160)}`))
}

const findLayoutFaults = page => page.evaluate(() => {
  const isShown = element => element.checkVisibility() && !element.closest('[aria-hidden="true"]')
  const scrollsSideways = element => element && (window.getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement))
  const name = element => element.ariaLabel ?? element.textContent
  const faults = []
  for (const control of document.querySelectorAll('button, input, textarea, [role=tab], [role=radio], [role=checkbox], [role=switch], [role=menuitem], [role=slider]')) {
    const { width, height } = control.getBoundingClientRect()
    if (isShown(control) && Math.min(width, height) < 43.5) faults.push(`small target: ${name(control)}`)
  }
  for (const element of document.querySelectorAll('button, [dir=auto]')) {
    const { left, right } = element.getBoundingClientRect()
    const isOutside = left < -1 || right > document.documentElement.clientWidth + 1
    if (isOutside && isShown(element) && !scrollsSideways(element)) faults.push(`off the screen: ${name(element)}`)
  }
  return faults
})

function tourAndCheck (title, find, prepare) {
  test(title, async ({ app, page, context }) => {
    test.slow()
    await context.grantPermissions(['microphone'])
    await prepare?.(page)
    const faults = []
    await tour(app, async (screen, shown = page) => faults.push(...(await find(shown)).map(fault => `${screen}: ${fault}`)))
    expect(faults).toEqual([])
  })
}

tourAndCheck('axe finds nothing serious on any screen', findViolations)

for (const [width, height, prepare] of [[320, 568], [390, 844, doubleTextSize], [768, 1024]]) {
  test.describe(`${width} wide${prepare ? ', with text at 200%' : ''}`, () => {
    test.use({ viewport: { width, height } })
    tourAndCheck('every control is on the screen and large enough for a thumb', findLayoutFaults, prepare)
  })
}
