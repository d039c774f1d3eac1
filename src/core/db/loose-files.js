import { IN_LIST, insertRows } from './sql'

// A loose file is one that no item owns: on its way in, or left by a deletion. Start-up removes those that
// remain, so the media folder is never swept by guesswork.
export const markLoose = (tx, paths) => insertRows(tx, 'looseFile', paths.map(path => ({ path })), 'ON CONFLICT DO NOTHING')

export async function unmarkLoose (tx, paths) {
  if (paths.length) await tx.run(`DELETE FROM looseFile WHERE path ${IN_LIST}`, [JSON.stringify(paths)])
}

export const listLoose = async tx => (await tx.all('SELECT path FROM looseFile')).map(row => row.path)
