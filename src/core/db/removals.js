// Triggers count every write that takes text away. `cleaned` and `rewritten` are that count as it stood when
// each kind of clean-up last began and then ran to its end, so one that a kill cut short is still due.
export const readRemovals = tx => tx.get('SELECT count, cleaned, rewritten FROM removals')

export const recordCleanUp = (tx, { cleaned, rewritten }) => tx.run('UPDATE removals SET cleaned = ?, rewritten = ?', [cleaned, rewritten])
