import { EmptyState } from './empty-state'

export const MissingFile = () => (
  <EmptyState icon='file-question-outline' message='File not found' detail='This item’s file is no longer on this device.' />
)
