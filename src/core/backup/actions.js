import { command } from '@core/utils'

// Each gives true once done, and false when the owner backed out of a picker or a question.
export const backupActions = {
  backUp: command('backup/backUp'),
  restore: command('backup/restore')
}
