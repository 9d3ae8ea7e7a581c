import { type ReactNode, useState } from 'react'

import { useVoiceControl } from '@/lib/voice/useVoiceControl'
import { VoiceContext } from '@/lib/voice/voiceContext'
import type { VoiceScope } from '@/lib/voice/voiceScope'
import { useServices } from '@/services/services'

import { QuestionSheet } from './QuestionSheet'
import { VoiceHelpSheet } from './VoiceHelpSheet'

interface TouchVoiceProps {
  scope: VoiceScope
  children: ReactNode
}

/** Adds voice to a touch view, which places a `MicrophoneButton` and a `VoicePill`. */
export function TouchVoice({ scope, children }: TouchVoiceProps): ReactNode {
  const { permissions } = useServices()
  const [isOn, setIsOn] = useState(false)
  const [isHelpOpen, setIsHelpOpen] = useState(false)
  const closeHelp = (): void => setIsHelpOpen(false)

  const voice = useVoiceControl(
    {
      ...scope,
      commands: { ...scope.commands, showHelp: { runCommand: () => setIsHelpOpen(true) } }
    },
    {
      isOn,
      viewCommands: {
        [isOn ? 'stopListening' : 'startListening']: { runCommand: () => setIsOn(!isOn) },
        close: isHelpOpen ? { runCommand: closeHelp } : undefined,
        openSettings: { runCommand: () => permissions.openSettings() }
      },
      onCommand: closeHelp
    }
  )

  return (
    <VoiceContext value={voice}>
      {children}
      {isHelpOpen && <VoiceHelpSheet voice={voice} onClose={closeHelp} />}
      {voice.prompt?.type === 'question' && <QuestionSheet voice={voice} prompt={voice.prompt} />}
    </VoiceContext>
  )
}
