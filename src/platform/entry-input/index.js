// How a browser reports keys in a checklist. Enter and pastes need nothing here: they arrive as changed text.
import { useEffect, useLayoutEffect, useState } from 'react'

const WITH_COMMAND = { Enter: 'toggle', ']': 'indent', '[': 'outdent' }
const WITH_ALT = { ArrowUp: 'moveUp', ArrowDown: 'moveDown' }

// AltGr types brackets on many layouts, and Windows reports it as Ctrl and Alt.
const hasCommand = event => (event.ctrlKey || event.metaKey) && !event.altKey

function historyKey (event) {
  if (!hasCommand(event)) return null
  return { z: event.shiftKey ? 'redo' : 'undo', y: 'redo' }[event.key.toLowerCase()]
}

const rowKey = event => hasCommand(event) ? WITH_COMMAND[event.key] : event.altKey && WITH_ALT[event.key]

function caretKey ({ key, shiftKey, target }) {
  const { selectionStart, selectionEnd, value } = target
  if (key === 'Escape') return 'finish'
  if (selectionStart !== selectionEnd) return null
  if (key === 'Backspace') return selectionStart === 0 && 'join'
  if (shiftKey || !['ArrowUp', 'ArrowDown'].includes(key)) return null
  const { lineHeight, paddingTop, paddingBottom } = window.getComputedStyle(target)
  const isOneLine = target.clientHeight - parseFloat(paddingTop) - parseFloat(paddingBottom) < 2 * parseFloat(lineHeight)
  if (key === 'ArrowUp') return (isOneLine || selectionStart === 0) && 'previous'
  return (isOneLine || selectionStart === value.length) && 'next'
}

const listener = (read, onCommand) => event => {
  const command = !(event.nativeEvent ?? event).isComposing && read(event)
  if (!command) return
  event.preventDefault()
  onCommand(command)
}

const stopPropagation = event => event.stopPropagation()

export const entryInput = {
  // Props for the input of the entry being edited.
  useProps ({ onText, onCommand }) {
    // react-native-web puts the caret back in an effect after mounting, which would move it behind a key that
    // came first. Drawing again at once makes React run that effect before any key can arrive.
    const [, setIsMounted] = useState(false)
    useLayoutEffect(() => setIsMounted(true), [])
    return {
      onChangeText: onText,
      onKeyPress: listener(event => historyKey(event) || rowKey(event) || caretKey(event), onCommand)
    }
  },

  focus (input, caret) {
    input.focus({ preventScroll: true })
    if (caret !== undefined) input.setSelectionRange(caret, caret)
  },

  // The place in a row's text that was pressed. A key press has none.
  caretAt ({ currentTarget, detail, clientX, clientY }) {
    if (!detail) return undefined
    const place = document.caretPositionFromPoint?.(clientX, clientY)
    return place?.offsetNode.nodeType === window.Node.TEXT_NODE && currentTarget.contains(place.offsetNode) ? place.offset : undefined
  },

  // Undo and redo work wherever the focus is, except in another field or a dialog.
  useHistoryKeys (onCommand) {
    useEffect(() => {
      const onKeyDown = listener(event => !event.target.closest('input, textarea, [role=dialog]') && historyKey(event), onCommand)
      document.addEventListener('keydown', onKeyDown)
      return () => document.removeEventListener('keydown', onKeyDown)
    }, [onCommand])
  },

  // react-native-web presses only buttons with Space.
  rowProps: onCommand => ({
    onKeyDown: listener(event => event.key === ' ' && event.target.role === 'checkbox' ? 'toggle' : event.key !== 'Enter' && rowKey(event), onCommand)
  }),

  // For a control that must leave the focus, and so the keyboard, in the input.
  keepsFocus: { onMouseDown: event => event.preventDefault() },

  // For a control in the list. The drag gesture measures the page at each press that reaches it.
  neverDrags: { ref: control => control?.addEventListener('pointerdown', stopPropagation) },

  outOfTabOrder: { tabIndex: -1 }
}
