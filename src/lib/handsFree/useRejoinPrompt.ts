import { use } from 'react'
import { useTranslation } from 'react-i18next'

import { InterruptedCallContext } from '@/lib/calls/useInterruptedCall'
import type { QuestionPrompt } from '@/lib/voice/voiceScope'

/** After a restart during a call, offers to rejoin it or to end it. */
export function useRejoinPrompt(): QuestionPrompt | null {
  const { t } = useTranslation(['calls', 'jobRun'])
  const interruptedCall = use(InterruptedCallContext)
  if (!interruptedCall) return null

  const { call, peerName, isRejoining, rejoinCall, endCall } = interruptedCall
  return {
    type: 'question',
    title: t('title'),
    paragraphs: [
      { text: t('rejoin.title'), variant: 'title' },
      {
        text: isRejoining ? t('connection.connecting') : (peerName ?? t('calling')),
        variant: 'strong'
      },
      { text: t('jobRun:equipment', { name: call.equipmentName, tagCode: call.tagCode }) }
    ],
    commands: {
      rejoinCall: { runCommand: rejoinCall },
      endCall: {
        runCommand: endCall,
        disabledReason: isRejoining ? t('connection.connecting') : undefined
      }
    }
  }
}
