import { useLayoutEffect } from 'react'

import { useWidgets } from '@views/hooks'

import { shieldLastTap, TapShield } from './tap-shield'

// The base of every menu, dialog and sheet. It covers the app while mounted, and Back or Escape calls `onClose`.
export function Overlay ({ label, onClose, children }) {
  const { BackStep, ModalLayer } = useWidgets()
  useLayoutEffect(() => {
    shieldLastTap()
    return shieldLastTap
  }, [])
  return (
    <ModalLayer label={label} onClose={onClose}>
      <BackStep onBack={onClose} />
      <TapShield>{children}</TapShield>
    </ModalLayer>
  )
}
