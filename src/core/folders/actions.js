import { command } from '@core/utils'

export const folderActions = {
  // { id, name, color }, with no id for a new folder. Its value is the id.
  save: command('folders/save'),
  // Asks whether a typed name may be given up.
  confirmDiscard: command('folders/confirmDiscard'),
  // Asks first. Its value says whether the folder was deleted.
  remove: command('folders/remove')
}
