export const errorCodes = {
  ALREADY_OPEN: 'ALREADY_OPEN',
  CANCELLED: 'CANCELLED',
  DAMAGED: 'DAMAGED',
  DENIED: 'DENIED',
  FAILED: 'FAILED',
  NEWER_FORMAT: 'NEWER_FORMAT',
  REFUSED: 'REFUSED',
  STORAGE_FULL: 'STORAGE_FULL'
}

// An error whose message is written for the owner.
export class AppError extends Error {
  constructor (code, message) {
    super(message)
    this.name = 'AppError'
    this.code = code
  }
}

export const refusal = message => new AppError(errorCodes.REFUSED, message)

export const storageFull = () => new AppError(errorCodes.STORAGE_FULL, 'storage is full')

// SQLite and the phones' file libraries report a full disk by text alone.
const FULL_DISK = /disk is full|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|ENOSPC|no space left|enough space|out of space|QuotaExceeded/i
const CORRUPTION = /disk image is malformed|malformed database schema|file is not a database|SQLITE_CORRUPT|vtable constructor failed/

export function describeError (error) {
  if (error instanceof AppError) return { code: error.code, message: error.message }
  if (FULL_DISK.test(`${error.name} ${error.code} ${error.message}`)) {
    return { code: errorCodes.STORAGE_FULL, message: 'storage is full' }
  }
  if (CORRUPTION.test(`${error.code} ${error.message}`)) {
    return { code: errorCodes.DAMAGED, message: 'the library is damaged. Run Check library in Settings.' }
  }
  return { code: errorCodes.FAILED, message: error.message || 'an unknown error' }
}

export const isFull = error => describeError(error).code === errorCodes.STORAGE_FULL
