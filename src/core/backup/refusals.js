import { formatSize } from '@core/rules/wording'
import { AppError, errorCodes, refusal } from '@core/utils'

export const refusals = {
  foreign: () => refusal('This file is not a backup made by Offline Folder Organizer.'),
  several: () => refusal('This zip holds several backups. Unpack it, and zip one of them alone.'),
  cutShort: () => refusal('This zip is cut short or damaged. Copy it again from where it was saved.'),
  locked: () => refusal('This zip has a password. Unpack it, and zip it again without one.'),
  oddCompression: () => refusal('This zip uses an unusual compression. Unpack it, and zip it again with standard settings.'),
  newer: () => refusal('A newer version of the app made this backup. Update the app to restore it.'),
  incomplete: name => refusal(`This backup is incomplete: ${name} is missing.`),
  damaged: (name, problem = 'It cannot be read.') => refusal(`This backup is damaged in ${name}. ${problem}`),
  tooLarge: what => refusal(`This file is too large to restore: ${what}.`)
}

export async function requireSpace (files, bytes) {
  const free = await files.freeSpace()
  if (bytes > free) throw new AppError(errorCodes.STORAGE_FULL, `it needs ${formatSize(bytes)} of storage, and ${formatSize(free)} is free`)
}
