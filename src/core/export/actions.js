import { command } from '@core/utils'

export const exportActions = {
  // Takes the folder's id.
  exportFolder: command('export/exportFolder'),
  // The first half of exportFolder.
  print: command('export/print')
}
