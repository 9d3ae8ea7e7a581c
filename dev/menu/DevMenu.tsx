import { type CSSProperties, type ReactNode, useState } from 'react'

import { COLORS } from '@/lib/theme/tokens'
import type { Services } from '@/services/services'

import { DeviceSection } from './DeviceSection'
import { useDevSettings } from './devSettings'
import { LoginSection } from './LoginSection'
import { PANEL_STYLE } from './menuControls'
import { NetworkSection } from './NetworkSection'
import { PumpRoomSection } from './PumpRoomSection'
import { PushSection } from './PushSection'
import { VoiceSection } from './VoiceSection'

const LAYER_STYLE: CSSProperties = { position: 'fixed', zIndex: 1000, border: 0, padding: 0 }

/** Narrower than the screens' padding, so it covers no control. */
const HANDLE_STYLE: CSSProperties = {
  ...LAYER_STYLE,
  top: '34%',
  right: 0,
  width: 14,
  height: 52,
  background: COLORS.light['foreground-muted'],
  borderRadius: '7px 0 0 7px',
  color: COLORS.light.surface,
  cursor: 'pointer',
  font: 'bold 9px/14px sans-serif',
  letterSpacing: 1,
  writingMode: 'vertical-rl'
}

const SCRIM_STYLE: CSSProperties = { ...LAYER_STYLE, inset: 0, background: COLORS.light.scrim }

const DRAWER_STYLE: CSSProperties = {
  ...LAYER_STYLE,
  ...PANEL_STYLE,
  inset: '0 0 0 auto',
  width: 'min(330px, 86vw)',
  padding: '16px 16px 0'
}

export function DevMenu({ services }: { services: Services }): ReactNode {
  const isMenuHidden = useDevSettings((settings) => settings.isMenuHidden)
  const [isOpen, setIsOpen] = useState(false)
  const closeMenu = (): void => setIsOpen(false)

  if (isMenuHidden) return null
  if (!isOpen) {
    return (
      <button
        type="button"
        aria-label="Open dev menu"
        style={HANDLE_STYLE}
        onClick={() => setIsOpen(true)}
      >
        DEV
      </button>
    )
  }
  return (
    <>
      <button type="button" aria-label="Close dev menu" style={SCRIM_STYLE} onClick={closeMenu} />
      <div role="dialog" aria-label="Dev menu" style={DRAWER_STYLE}>
        <LoginSection auth={services.auth} onSignedIn={closeMenu} />
        <NetworkSection />
        <DeviceSection />
        <VoiceSection />
        <PushSection backend={services} />
        <PumpRoomSection />
      </div>
    </>
  )
}
