import './scheduling'

import { BackStep } from './back-step'
import { clipboard } from './clipboard'
import { documents } from './documents'
import { entryInput } from './entry-input'
import { files } from './files'
import { newId } from './ids'
import './keys'
import { lifecycle } from './lifecycle'
import { links } from './links'
import { ModalHost, ModalLayer } from './modal-layer'
import { PdfView } from './pdf-view'
import { permissions } from './permissions'
import { photos } from './photos'
import { player } from './player'
import { Slider } from './player/slider'
import { printer } from './printer'
import { recorder } from './recorder'
import { SheetInput } from './sheet-input'
import { SmallPicture } from './small-picture'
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
  player,
  printer,
  recorder,
  sqlite
}

// The few components that differ by platform. Screens get them from useWidgets.
export const widgets = {
  BackStep,
  entryInput,
  ModalHost,
  ModalLayer,
  PdfView,
  SheetInput,
  Slider,
  SmallPicture
}
