import type { IconSvgElement } from '@hugeicons/react-native'

import type { Tone } from '@/lib/theme/tokens'
import type { ActionResult, Paragraph } from '@/lib/voice/voiceScope'
import type { CommandCall } from '@domain/voice/types'

export interface HudListItem {
  id: string
  title: string
  detail: string
  status?: Paragraph | null
  selectItem(): ActionResult
}

interface ContentHeader {
  /** Paging starts again when this changes. */
  key: string
  heading: string
}

/** A `card` leaves the centre of the scene clear; a `page` covers the scene. */
export interface HudTextContent extends ContentHeader {
  type: 'card' | 'page'
  paragraphs: Paragraph[]
  status?: Paragraph | null
  tone?: Exclude<Tone, 'neutral'>
  /** Illustrates a page. */
  icon?: IconSvgElement
  /** Follows the end of text that is still growing. */
  isLive?: boolean
}

export interface HudListContent extends ContentHeader {
  type: 'list'
  items: HudListItem[]
  /** Called when the user nears the end of `items`. */
  loadNextPage?(): void
}

interface HudHelpContent extends ContentHeader {
  type: 'help'
  calls: CommandCall[]
}

export type HudContent = HudTextContent | HudListContent | HudHelpContent
