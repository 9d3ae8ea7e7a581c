import type { ReactNode } from 'react'

import { useDevSettings } from './devSettings'
import { FlagButton, MenuButton, MenuSection } from './menuControls'

const REQUEST_DELAYS_MS = [500, 3000, 30_000]

export function NetworkSection(): ReactNode {
  const requestDelayMs = useDevSettings((settings) => settings.requestDelayMs)
  return (
    <MenuSection title="Network">
      <FlagButton flag="isOffline" label="Go offline" />
      {REQUEST_DELAYS_MS.map((delayMs) => (
        <MenuButton
          key={delayMs}
          label={`Delay by ${delayMs / 1000} s`}
          isSelected={delayMs === requestDelayMs}
          onClick={() =>
            useDevSettings.setState({ requestDelayMs: delayMs === requestDelayMs ? 0 : delayMs })
          }
        />
      ))}
    </MenuSection>
  )
}
