import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { hasBriefing } from '@/lib/jobs/run/runSteps'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import type { CommandTable } from '@/lib/voice/voiceScope'

import { createBriefingPage } from './createRunContent'
import type { HudTextContent } from './hudContent'

type OverlayState = { type: 'briefing' } | { type: 'media'; mediaIndex: number }

interface RunOverlay {
  content: HudTextContent
  commands: CommandTable
  mediaKey?: string
}

/** "Before you start" and the step's media, which are shown in place of the step on request. */
export function useRunOverlay({ work, step }: JobRun): {
  overlay: RunOverlay | null
  openCommands: CommandTable
} {
  const { t } = useTranslation('handsFree')
  const [state, setState] = useState<OverlayState | null>(null)
  const mediaCount = step.mediaKeys.length
  const close = { runCommand: () => setState(null) }

  function showMedia(mediaIndex: number): void {
    setState({ type: 'media', mediaIndex: mediaIndex % mediaCount })
  }

  function createOverlay(openState: OverlayState): RunOverlay {
    if (openState.type === 'briefing')
      return { content: createBriefingPage(work), commands: { close } }
    const { mediaIndex } = openState
    const heading = t('run.mediaPosition', { mediaNumber: mediaIndex + 1, mediaCount })
    const nextPhoto = mediaCount > 1 ? { runCommand: () => showMedia(mediaIndex + 1) } : undefined
    return {
      content: { type: 'card', key: 'media', heading, paragraphs: [] },
      commands: { close, nextPhoto },
      mediaKey: step.mediaKeys[mediaIndex]
    }
  }

  return {
    overlay: state && createOverlay(state),
    openCommands: {
      showBriefing: hasBriefing(work)
        ? { runCommand: () => setState({ type: 'briefing' }) }
        : undefined,
      showMedia: mediaCount > 0 ? { runCommand: () => showMedia(0) } : undefined
    }
  }
}
