import type { ReactNode } from 'react'

import { FlagButton, MenuSection } from './menuControls'

export function DeviceSection(): ReactNode {
  return (
    <MenuSection title="Device">
      <FlagButton flag="isCameraDenied" label="Deny camera" />
      <FlagButton flag="isMicrophoneDenied" label="Deny microphone" />
      <FlagButton flag="isArUnsupported" label="No AR support" />
      <FlagButton flag="isDiskFull" label="Full disk" />
      <FlagButton flag="isKilledDuringPhoto" label="Kill app in camera" />
    </MenuSection>
  )
}
