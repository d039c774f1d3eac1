const PAGES_PER_STEP = 256

export async function measureDatabase (tx) {
  const { page_count: pages } = await tx.get('PRAGMA page_count')
  const { page_size: pageBytes } = await tx.get('PRAGMA page_size')
  return pages * pageBytes
}

// The log keeps old versions of pages until it is cut to nothing.
export async function emptyLog (tx) {
  if ((await tx.get('PRAGMA wal_checkpoint(TRUNCATE)'))?.busy) throw new Error('the database is busy')
}

const countFreePages = async tx => (await tx.get('PRAGMA freelist_count')).freelist_count

// Hands some unused pages back to the disk, and says whether another step would hand back more.
export async function returnFreePages (tx) {
  const before = await countFreePages(tx)
  if (before === 0) return false
  await tx.run(`PRAGMA incremental_vacuum(${PAGES_PER_STEP})`)
  const after = await countFreePages(tx)
  return after > 0 && after < before
}

// secure_delete misses the copy that a row can leave behind when SQLite rearranges a page. Only this removes it.
export const rewriteDatabase = tx => tx.run('VACUUM')
