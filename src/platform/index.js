import { clipboard } from './clipboard'
import { documents } from './documents'
import { entryInput } from './entry-input'
import { files } from './files'
import { newId } from './ids'
import { lifecycle } from './lifecycle'
import { links } from './links'
import { ModalLayer } from './modal-layer'
import { permissions } from './permissions'
import { photos } from './photos'
import { printer } from './printer'
import { SheetInput } from './sheet-input'
import { sqlite } from './sqlite'

export const services = {
  clipboard,
  clock: { now: () => Date.now() },
  documents,
  files,
  ids: { newId },
  lifecycle,
  links,
  permissions,
  photos,
  printer,
  sqlite
}

// The few components that differ by platform. Screens get them from useWidgets.
export const widgets = {
  entryInput,
  ModalLayer,
  SheetInput
}
