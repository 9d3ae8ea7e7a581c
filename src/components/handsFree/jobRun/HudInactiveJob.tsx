import type { ReactNode } from 'react'

import type { IconSource } from '@/components/core/Icon'
import { HudScreen } from '@/components/handsFree/hud/HudScreen'
import { createMessagePage, type HudMessage } from '@/lib/handsFree/describeLoadState'
import type { Paragraph } from '@/lib/voice/voiceScope'

export interface InactiveNotice {
  tone: 'info' | 'danger'
  icon?: IconSource
  title: string
  message: string
}

interface HudInactiveJobProps {
  heading: string
  message: HudMessage
  notices: InactiveNotice[]
}

export function HudInactiveJob({ heading, message, notices }: HudInactiveJobProps): ReactNode {
  const page = createMessagePage(heading, message)
  const noticeParagraphs = notices.flatMap((notice): Paragraph[] => [
    { text: notice.title, variant: 'strong', color: notice.tone },
    { text: notice.message }
  ])
  return (
    <HudScreen
      scope={{ commands: {} }}
      content={{ ...page, paragraphs: [...page.paragraphs, ...noticeParagraphs] }}
      primaryName="goBack"
      barNames={['exit']}
    />
  )
}
