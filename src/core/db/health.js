import { describeError, errorCodes } from '@core/utils/errors'

// Leaves out virtual tables, since the search index has a check of its own and can be rebuilt.
export const listTables = async tx =>
  (await tx.all("SELECT name FROM pragma_table_list WHERE schema = 'main' AND type = 'table'")).map(row => row.name)

async function passes (check) {
  try {
    return await check()
  } catch (error) {
    if (describeError(error).code === errorCodes.DAMAGED) return false
    throw error
  }
}

const saysOk = (tx, pragma) => passes(async () => Object.values(await tx.get(`PRAGMA ${pragma}`))[0] === 'ok')

export const isTableSound = async (tx, name) =>
  await saysOk(tx, `integrity_check("${name}")`) && passes(async () => !await tx.get(`PRAGMA foreign_key_check("${name}")`))

// Covers what lies between the tables, such as the list of free pages.
export const isFileSound = tx => saysOk(tx, 'quick_check(1)')

export const listFileItems = tx => tx.all(
  'SELECT filePath, fileSize, title, name AS folderName FROM item JOIN folder ON folder.id = folderId WHERE filePath IS NOT NULL'
)

export const sumFileSizes = async tx => (await tx.get('SELECT total(fileSize) AS bytes FROM item')).bytes
