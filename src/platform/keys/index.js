// The keys that a browser gives its own controls, and react-native-web leaves out.
const PRESSED_BY_SPACE = ['checkbox', 'menuitem', 'radio', 'switch', 'tab']
const MENU_STEPS = { ArrowDown: 1, ArrowUp: -1 }

function moveInMenu (rows, step) {
  const from = Math.max(rows.indexOf(document.activeElement), step > 0 ? -1 : 0)
  rows.at((from + step) % rows.length).focus()
}

window.addEventListener('keydown', event => {
  const { defaultPrevented, key, repeat, target } = event
  if (defaultPrevented) return
  const menu = MENU_STEPS[key] && document.querySelector('[role=menu]')
  if (menu) {
    event.preventDefault()
    moveInMenu([...menu.children], MENU_STEPS[key])
  } else if (key === ' ' && PRESSED_BY_SPACE.includes(target.role)) {
    event.preventDefault()
    if (!repeat) target.click()
  }
})
