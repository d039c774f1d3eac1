import without from 'lodash/without'
import { useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { useDispatch } from 'react-redux'

import { itemActions } from '@core/items'
import { limits } from '@core/rules/limits'
import { hasTagSeparator, withTypedTags } from '@core/rules/tags'
import { TARGET } from '@styles'
import { useWidgets } from '@views/hooks'

import { Button } from './button'
import { Chip, ChipRow } from './chip'
import { Field } from './field'
import { Problem } from './problem'
import { Sheet } from './sheet'
import { Text } from './text'

function useSuggestions (typed, except) {
  const dispatch = useDispatch()
  const [suggestions, setSuggestions] = useState([])
  useEffect(() => {
    dispatch(itemActions.suggestTags({ typed, except })).then(({ ok, value }) => ok && setSuggestions(value))
  }, [dispatch, typed, except])
  return suggestions
}

export function TagSheet ({ tags, onChange, onClose }) {
  const { SheetInput } = useWidgets()
  const [typed, setTyped] = useState('')
  const [problem, setProblem] = useState(null)
  const suggestions = useSuggestions(typed, tags)

  // What cannot be added stays in the field, beside the reason.
  function commit (text) {
    const result = withTypedTags(tags, text)
    if (result.tags.length > tags.length) onChange(result.tags)
    setTyped(result.rest)
    setProblem(result.problem)
    return !result.problem
  }

  function type (text) {
    if (!problem && hasTagSeparator(text)) return commit(text)
    setTyped(text)
    if (problem) setProblem(withTypedTags(tags, text).problem)
  }

  function remove (name) {
    onChange(without(tags, name))
    setProblem(null)
  }

  // Once the reason has been shown, leaving gives the text up.
  const leave = () => (problem || commit(typed)) && onClose()

  return (
    <Sheet title='Tags' onClose={leave}>
      <View style={styles.tags}>
        {tags.map(name => <Chip key={name} text={name} icon='close' label={`Remove tag ${name}`} onPress={() => remove(name)} />)}
      </View>
      <Field
        as={SheetInput}
        isBoxed
        autoFocus
        label='Add a tag'
        value={typed}
        autoCapitalize='none'
        autoCorrect={false}
        blurOnSubmit={false}
        enterKeyHint='done'
        onChangeText={type}
        onSubmitEditing={() => commit(typed)}
      />
      <Problem message={problem} />
      <ChipRow style={styles.suggestions}>
        {suggestions.map(name => <Chip key={name} isPlain text={name} icon='plus' label={`Add tag ${name}`} onPress={() => commit(name)} />)}
      </ChipRow>
      <View style={styles.footer}>
        <Text variant='meta'>{tags.length}/{limits.tagsPerItem} tags</Text>
        <Button mode='contained' label='Done' onPress={leave} />
      </View>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3, marginTop: -8 },
  suggestions: { minHeight: TARGET + 4, marginHorizontal: -16 },
  footer: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' }
})
