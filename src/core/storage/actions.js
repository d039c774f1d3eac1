import { command, event } from '@core/utils'

export const storageActions = {
  measure: command('storage/measure'),
  measured: event('storage/measured'),
  // Takes what is left of deleted text out of storage. `isThorough` allows steps that hold up the database.
  cleanUp: command('storage/cleanUp'),
  // Its value is { isDatabaseSound, wasIndexRebuilt, missing, strayCount }.
  check: command('storage/check'),
  recoveryChosen: event('storage/recoveryChosen'),
  removeSetAside: command('storage/removeSetAside'),
  // The library is about to be erased or set aside.
  libraryLeft: event('storage/libraryLeft')
}
