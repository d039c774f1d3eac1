import { command, event } from '@core/utils'

export const draftActions = {
  // { folderId, type, tags }. Its value is the id of a new item, which is stored once it has content.
  begin: command('drafts/begin'),
  open: command('drafts/open'),
  opened: event('drafts/opened'),
  // { id, patch, isUrgent }. An urgent change is saved at once, and any other after a pause.
  changed: event('drafts/changed'),
  save: command('drafts/save'),
  saveBegan: event('drafts/saveBegan'),
  saved: event('drafts/saved'),
  saveFailed: event('drafts/saveFailed'),
  saveAll: command('drafts/saveAll'),
  // Saves, and asks if that fails. Its value says whether the editor may close.
  leave: command('drafts/leave'),
  // The editor is gone. The draft goes too, unless it holds unsaved work.
  close: command('drafts/close'),
  remove: command('drafts/remove'),
  dropped: event('drafts/dropped'),
  move: command('drafts/move'),
  copyText: command('drafts/copyText')
}
