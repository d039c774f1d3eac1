import { useEffect, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useSelector, useStore } from 'react-redux'

import { CrashBoundary } from '@components/crash-boundary'
import { DraftField } from '@components/draft-field'
import { draftActions, getDraft, getDraftItem } from '@core/drafts'
import { kinds, shownTitle } from '@core/kinds'
import { Screen } from '@layouts/screen'
import { type as typeStyles } from '@styles'
import { kindViews } from '@views/kinds'

import { ItemButtons } from './item-buttons'
import { LeaveGuard, SaveFailure, SaveStatus } from './save-state'
import { TagBar } from './tag-bar'

// The frame that all six editors share.
function EditorFrame ({ id, entryId, type, onBack }) {
  const store = useStore()
  const [{ isStored, item }] = useState(() => getDraft(store.getState(), id))
  const firstInput = useRef(null)
  const { Editor, takesFocus } = kindViews[type]
  return (
    <Screen title={kinds[type].label} subtitle={<SaveStatus id={id} />} onBack={onBack} actions={<ItemButtons id={id} onDeleted={onBack} />}>
      <SaveFailure id={id} />
      <DraftField
        id={id}
        field='title'
        label='Title'
        placeholder={item.createdAt && !item.title ? shownTitle(item) : 'Title'}
        grows
        blurOnSubmit
        autoFocus={!isStored && !takesFocus}
        enterKeyHint='next'
        style={styles.title}
        onSubmitEditing={() => firstInput.current?.focus()}
      />
      <TagBar id={id} />
      <Editor id={id} entryId={entryId} firstInput={firstInput} />
    </Screen>
  )
}

export function ItemScreen ({ navigation, route: { params: { id, entryId } } }) {
  const { dispatch } = useStore()
  const type = useSelector(state => getDraftItem(state, id)?.type)
  const leave = () => navigation.isFocused() && navigation.goBack()

  useEffect(() => {
    dispatch(draftActions.open(id)).then(({ ok }) => ok || leave())
    return () => { dispatch(draftActions.close(id)) }
  }, [dispatch, id])

  // The guard stands outside the boundary, so that Back still saves after a crash.
  return (
    <>
      <LeaveGuard id={id} navigation={navigation} />
      <CrashBoundary onBack={leave}>
        {type ? <EditorFrame key={id} id={id} entryId={entryId} type={type} onBack={leave} /> : <Screen onBack={leave} />}
      </CrashBoundary>
    </>
  )
}

const styles = StyleSheet.create({
  // A share of the screen, so that a long title leaves room to write above the keyboard.
  title: { ...typeStyles.title, flexShrink: 0, maxHeight: '26%', paddingBottom: 4 }
})
