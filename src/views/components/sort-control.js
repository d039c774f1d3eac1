import { useDispatch, useSelector } from 'react-redux'

import { getPreferences, preferenceActions } from '@core/preferences'
import { folderSorts } from '@core/rules/folders'

import { Segments } from './segments'

export const useFolderSort = () => useSelector(state => getPreferences(state).sort)

export function SortControl ({ label }) {
  const dispatch = useDispatch()
  return (
    <Segments label={label} options={folderSorts} value={useFolderSort()} onChange={sort => dispatch(preferenceActions.change({ sort }))} />
  )
}
