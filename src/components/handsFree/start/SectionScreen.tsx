import type { ReactNode } from 'react'

import { HudScreen } from '@/components/handsFree/hud/HudScreen'
import {
  createMessagePage,
  createRetryCommands,
  describeLoadState,
  type HudMessage
} from '@/lib/handsFree/describeLoadState'
import type { HudContent, HudListContent } from '@/lib/handsFree/hudContent'
import type { Loadable } from '@/lib/query/loadable'
import type { CommandTable, VoicePrompt } from '@/lib/voice/voiceScope'
import type { CommandName } from '@domain/voice/types'

/** The commands and buttons that lead to the other sections. */
export interface SectionProps {
  commands: CommandTable
  barNames: CommandName[]
}

interface SectionScreenProps extends SectionProps {
  heading: string
  list: Loadable<Pick<HudListContent, 'items' | 'loadNextPage'>>
  emptyMessage: HudMessage
  prompt?: VoicePrompt | null
}

/** One list of the start screen, with its loading, offline, error and empty states. */
export function SectionScreen({
  heading,
  list,
  emptyMessage,
  prompt,
  commands,
  barNames
}: SectionScreenProps): ReactNode {
  function getContent(): HudContent {
    if (!list.data) return createMessagePage(heading, describeLoadState(list))
    if (list.data.items.length === 0) return createMessagePage(heading, emptyMessage)
    return { ...list.data, type: 'list', key: heading, heading }
  }

  return (
    <HudScreen
      scope={{ commands: { ...commands, ...createRetryCommands(list) }, prompt }}
      content={getContent()}
      primaryName="retry"
      barNames={barNames}
    />
  )
}
