import { useCallback } from 'react'
import { FlatList, ScrollView } from 'react-native'
import { useSelector, useStore } from 'react-redux'

import { EmptyState } from '@components/empty-state'
import { ListRow } from '@components/list-row'
import { SectionTitle } from '@components/section-title'
import { getSearch, searchActions } from '@core/search'
import { Screen } from '@layouts/screen'
import { useOpen, useRefresh } from '@views/hooks'

import { ResultRow } from './result-row'
import { SearchField } from './search-field'

function Recents ({ recents, onChoose }) {
  if (!recents.length) return <EmptyState icon='magnify' message='Search your library' detail='Titles, text, captions, links, checklists and tags.' />
  return (
    <ScrollView keyboardShouldPersistTaps='handled'>
      <SectionTitle title='Recent searches' />
      {recents.map(query => <ListRow key={query} icon='history' title={query} onPress={() => onChoose(query)} />)}
    </ScrollView>
  )
}

function Results ({ results }) {
  const { dispatch, getState } = useStore()
  const open = useOpen()

  const openResult = useCallback(({ id, folderId, entryId }) => {
    open(['Folder', { folderId }], ['Item', { id, entryId }])
    dispatch(searchActions.remember(getSearch(getState()).foundQuery))
  }, [dispatch, getState, open])

  const reveal = useCallback(({ viewableItems }) => {
    if (viewableItems.length) dispatch(searchActions.reveal(viewableItems.at(-1).index))
  }, [dispatch])

  if (!results.length) return <EmptyState icon='magnify' message='Nothing found' />
  return (
    <FlatList
      data={results}
      keyExtractor={result => `${result.num}`}
      windowSize={5}
      keyboardShouldPersistTaps='handled'
      onViewableItemsChanged={reveal}
      renderItem={({ item }) => <ResultRow result={item} onOpen={openResult} />}
    />
  )
}

export function SearchScreen () {
  const { dispatch, getState } = useStore()
  const { query, foundQuery, results, recents } = useSelector(getSearch)
  const find = text => dispatch(searchActions.find(text))
  useRefresh(() => searchActions.loadRecents(), [])
  useRefresh(() => searchActions.find(getSearch(getState()).query), [])

  function submit () {
    find(query)
    dispatch(searchActions.remember(query))
  }

  return (
    <Screen isTab header={<SearchField query={query} onChange={text => dispatch(searchActions.typed(text))} onSubmit={submit} />}>
      {foundQuery.trim() ? <Results key={foundQuery} results={results} /> : <Recents recents={recents} onChoose={find} />}
    </Screen>
  )
}
