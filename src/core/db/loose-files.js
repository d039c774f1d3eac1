import { IN_LIST, insertRows } from './sql'

// A loose file is one that no item owns: on its way in, or left by a deletion. Start-up clears those that
// remain, so the media folder is never swept by guesswork. One with an `origin` goes back there.
export const markLoose = (tx, paths, origin = null) =>
  insertRows(tx, 'looseFile', paths.map(path => ({ path, origin })), 'ON CONFLICT DO NOTHING')

export async function unmarkLoose (tx, paths) {
  if (paths.length) await tx.run(`DELETE FROM looseFile WHERE path ${IN_LIST}`, [JSON.stringify(paths)])
}

export const listLoose = async tx => (await tx.all('SELECT path FROM looseFile')).map(row => row.path)

export const findLoose = (tx, paths) => tx.all(`SELECT path, origin FROM looseFile WHERE path ${IN_LIST}`, [JSON.stringify(paths)])
