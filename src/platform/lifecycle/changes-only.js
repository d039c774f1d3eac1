// Leaving fires several events in a row. The listener hears the first.
export function changesOnly (listener) {
  let last = null
  return state => {
    if (state === last) return
    last = state
    listener(state)
  }
}
