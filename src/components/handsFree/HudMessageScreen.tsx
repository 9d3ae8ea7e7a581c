import type { ReactNode } from 'react'

import { HudScreen } from '@/components/handsFree/hud/HudScreen'
import {
  createMessagePage,
  createRetryCommands,
  describeLoadState,
  type HudMessage
} from '@/lib/handsFree/describeLoadState'
import type { Loadable } from '@/lib/query/loadable'

interface HudMessageScreenProps {
  heading: string
  loadable: Loadable<unknown>
  /** Replaces the description of `loadable`. */
  message?: HudMessage | null
}

/** Stands in for a head-mounted screen whose data is not there. */
export function HudMessageScreen({ heading, loadable, message }: HudMessageScreenProps): ReactNode {
  return (
    <HudScreen
      scope={{ commands: createRetryCommands(loadable) }}
      content={createMessagePage(heading, message ?? describeLoadState(loadable))}
      primaryName="retry"
      barNames={['goBack', 'exit']}
    />
  )
}
