import { clipboard } from './clipboard'
import { files } from './files'
import { newId } from './ids'
import { lifecycle } from './lifecycle'
import { links } from './links'
import { permissions } from './permissions'
import { photos } from './photos'
import { printer } from './printer'
import { sqlite } from './sqlite'

export const services = {
  clipboard,
  clock: { now: () => Date.now() },
  files,
  ids: { newId },
  lifecycle,
  links,
  permissions,
  photos,
  printer,
  sqlite
}
