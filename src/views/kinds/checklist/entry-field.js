import { useLayoutEffect, useRef } from 'react'

import { Field } from '@components/field'
import { getCursor } from '@core/checklists'
import { useWidgets } from '@views/hooks'

import { useControls } from './controls'

export function EntryField ({ entryId, text, cursor, style }) {
  const { edit, run, select, focus } = useControls()
  const { entryInput } = useWidgets()
  const input = useRef(null)
  const inputProps = entryInput.useProps({
    cursor,
    onText: typed => edit('write', entryId, { text: typed }),
    onCommand: name => run(name, entryId)
  })

  // A row that merely scrolls back into view must not bring up a keyboard that was put away.
  useLayoutEffect(() => {
    const isNew = cursor !== focus.takenCursor
    if (isNew || focus.standIn.isFocused()) entryInput.focus(input.current, isNew ? cursor.caret : text.length)
    focus.takenCursor = cursor
  }, [cursor])

  // Removing a focused input closes the keyboard, so the focus is handed over first.
  useLayoutEffect(() => {
    const field = input.current
    return () => {
      if (field.isFocused() && select(getCursor) && focus.standIn) entryInput.focus(focus.standIn)
    }
  }, [])

  return <Field ref={input} label='Entry' placeholder='' grows value={text} style={style} {...inputProps} />
}
