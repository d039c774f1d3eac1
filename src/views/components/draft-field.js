import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'react-redux'

import { getDraftItem } from '@core/drafts'
import { GUTTER } from '@styles'
import { useDraftChange, useDraftProblem } from '@views/hooks'

import { Field } from './field'
import { Problem } from './problem'

// Edits one text field of a draft. The input keeps its own text, since a controlled one lags when it is long.
export function DraftField ({ id, field, style, hidesProblem, ...props }) {
  const store = useStore()
  const [initialText] = useState(() => getDraftItem(store.getState(), id).get(field) ?? '')
  const change = useDraftChange(id)
  const problem = useDraftProblem(id, field)
  return (
    <>
      <Field
        defaultValue={initialText}
        onChangeText={text => change({ [field]: text })}
        style={[props.isBoxed ? styles.boxed : styles.open, style]}
        {...props}
      />
      <Problem message={!hidesProblem && problem} style={styles.open} />
    </>
  )
}

const styles = StyleSheet.create({
  open: { paddingHorizontal: GUTTER },
  boxed: { marginHorizontal: GUTTER }
})
