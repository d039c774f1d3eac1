// How phones report keys in a checklist. Enter and pastes arrive as changed text; only Backspace needs a key event.
import { useEffect, useRef, useState } from 'react'

// A key event and the change of text that it made arrive within this time, in either order.
const SAME_KEY_MS = 40
// The input refuses new text from JavaScript while it has changes of its own on the way.
const IN_FLIGHT_MS = 250

const shownCursors = new WeakSet()

function useProps ({ cursor, onText, onCommand }) {
  const input = useRef({ isAtStart: false, changedAt: 0, text: '', takenLines: '', joinTimer: null }).current
  // Android runs focus() before it attaches a new input, and then shows no keyboard. autoFocus waits for that.
  const [autoFocus] = useState(() => !shownCursors.has(cursor))

  useEffect(() => {
    shownCursors.add(cursor)
    if (cursor.caret !== undefined) input.isAtStart = cursor.caret === 0
  }, [cursor, input])
  useEffect(() => () => clearTimeout(input.joinTimer), [input])

  return {
    autoFocus,
    submitBehavior: 'newline',
    scrollEnabled: false,

    onSelectionChange ({ nativeEvent: { selection } }) {
      input.isAtStart = selection.end === 0
    },

    // A key that closely follows Enter comes with the lines that have already become entries.
    onChangeText (text) {
      clearTimeout(input.joinTimer)
      const isInFlight = Date.now() - input.changedAt < IN_FLIGHT_MS && text !== input.text && text.startsWith(input.takenLines)
      onText(isInFlight ? text.slice(input.takenLines.length) : text)
      Object.assign(input, { text, takenLines: text.slice(0, text.lastIndexOf('\n') + 1), changedAt: Date.now() })
    },

    // Android also reports Backspace while a word is being composed. A real one at the start changes no text.
    onKeyPress ({ nativeEvent: { key } }) {
      if (key !== 'Backspace' || !input.isAtStart || Date.now() - input.changedAt < SAME_KEY_MS) return
      clearTimeout(input.joinTimer)
      input.joinTimer = setTimeout(() => onCommand('join'), SAME_KEY_MS)
    }
  }
}

export const entryInput = {
  useProps,

  focus (input, caret) {
    input.focus()
    if (caret !== undefined) input.setSelection(caret, caret)
  },

  // A phone's text does not tell which letter was pressed.
  caretAt: () => undefined,
  useHistoryKeys: () => {},
  rowProps: () => null,
  keepsFocus: null,
  neverDrags: null,
  // On Android, a tabIndex of -1 would keep the input from taking the focus at all.
  outOfTabOrder: null
}
