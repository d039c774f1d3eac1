import { countCharacters, isLongerThan } from './text'
import { formatCount } from './wording'

export const limits = {
  folderName: 60,
  title: 120,
  body: 100000,
  url: 8000,
  tag: 30,
  tagsPerItem: 10,
  entry: 2000,
  entriesPerList: 5000,
  query: 1000,
  pdfBytes: 200 * 1000 * 1000,
  shortestRecordingMs: 1000,
  longestRecordingMs: 2 * 60 * 60 * 1000,
  searchResults: 100,
  recentSearches: 10
}

export function lengthProblem (subject, text, limit) {
  if (!isLongerThan(text, limit)) return null
  return `${subject} can have ${formatCount(limit)} characters. This has ${formatCount(countCharacters(text))}.`
}
