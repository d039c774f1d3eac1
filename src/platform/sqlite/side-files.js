// The database comes last, so that an interrupted move or removal is found and finished at the next start.
export const withSideFiles = name => [`${name}-journal`, `${name}-wal`, `${name}-shm`, name]
