import type { ReactNode } from 'react'

import { useLayout } from '@/lib/layout/useLayout'

import { VoicePill } from './VoicePill'

/** The voice status in a tablet editor's scene. A phone has it below its panes. */
export function SceneVoiceBar({ className }: { className?: string }): ReactNode {
  return useLayout().isTablet && <VoicePill screenName="editor" className={className} />
}
