import type { ReactNode } from 'react'

import { FlagButton, MenuButton, MenuNote, MenuSection } from './menuControls'

export function PumpRoomSection(): ReactNode {
  return (
    <MenuSection title="Pump room">
      <FlagButton flag="isTagHidden" label="Hide the tag" />
      <FlagButton flag="isTrackingPoor" label="Poor tracking" />
      {window.pumpRoom && (
        <>
          <MenuButton label="Look at the tag" onClick={() => window.pumpRoom?.lookAtTag()} />
          <MenuButton label="Step back" onClick={() => window.pumpRoom?.showOverview()} />
        </>
      )}
      <MenuNote>
        Drag to walk round the pump. Scroll or pinch to approach. Drag with Shift, the right button
        or two fingers to aim.
      </MenuNote>
    </MenuSection>
  )
}
