import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { showToast } from '@/lib/feedback/toast'
import { listCommandCalls } from '@/lib/voice/commandGroups'
import { useIsSpeaking } from '@/lib/voice/speechOutput'
import type { VoiceStatus } from '@/lib/voice/useSpeechRecognition'
import { useSystemVoice } from '@/lib/voice/useSystemVoice'
import { useVoiceControl, type VoiceControl } from '@/lib/voice/useVoiceControl'
import type { CommandTable, VoiceScope } from '@/lib/voice/voiceScope'
import { useServices } from '@/services/services'
import type { CommandCall, CommandName } from '@domain/voice/types'

import { createPromptContent } from './createPromptContent'
import { returnToHandsFreeStart, setHandsFree, useHandsFreeStore } from './handsFreeMode'
import type { HudContent } from './hudContent'
import { useCallCommands } from './useCallCommands'
import { type HudPager, useHudPager } from './useHudPager'
import { useRejoinPrompt } from './useRejoinPrompt'

const RECOGNIZING_STATUSES: VoiceStatus[] = ['starting', 'listening']

export interface Hud {
  voice: VoiceControl
  pager: HudPager
  /** The screen's own content, or the prompt or help that replaces it. */
  content: HudContent
  isHelpShown: boolean
  /** A danger step awaits its confirmation and speech recognition runs, so a press is refused. */
  isSpeechRequired: boolean
}

function createListeningCommands(isListening: boolean): CommandTable {
  const toggle = { runCommand: () => useHandsFreeStore.setState({ isListening: !isListening }) }
  return isListening ? { stopListening: toggle } : { startListening: toggle }
}

/** Adds help, paging and the ways out to `scope`, and listens for its commands. */
export function useHud(scope: VoiceScope, screenContent: HudContent): Hud {
  const { t } = useTranslation(['voice', 'handsFree'])
  const { permissions } = useServices()
  const systemVoice = useSystemVoice()
  const isSpeaking = useIsSpeaking()
  const callCommands = useCallCommands()
  const isListening = useHandsFreeStore((state) => state.isListening)
  const [isHelpOpen, setIsHelpOpen] = useState(false)
  const prompt = useRejoinPrompt() ?? scope.prompt
  const isHelpShown = isHelpOpen && !prompt
  const listeningCommands = systemVoice ? {} : createListeningCommands(isListening)

  function getContent(dictatedText: string): HudContent {
    if (prompt) return createPromptContent(prompt, dictatedText, screenContent.type === 'card')
    if (!isHelpShown) return screenContent
    const calls = listCommandCalls({
      ...scope.commands,
      ...callCommands,
      ...listeningCommands,
      exit: undefined
    })
    return { type: 'help', key: 'help', heading: t('help.title'), calls }
  }

  const pager = useHudPager(getContent(''))

  function closeHelpUnlessPaging(name: CommandName): void {
    if (name !== 'nextPage' && name !== 'previousPage') setIsHelpOpen(false)
  }

  const commands: CommandTable = {
    goBack: { runCommand: returnToHandsFreeStart },
    exit: { runCommand: () => setHandsFree(false) },
    showHelp: { runCommand: () => setIsHelpOpen(true) },
    ...scope.commands,
    ...callCommands,
    ...(isHelpShown && { close: { runCommand: () => setIsHelpOpen(false) } })
  }
  const voice = useVoiceControl(
    { ...scope, commands, prompt },
    {
      // Dictation also works after "stop listening", for places too noisy for commands.
      isOn: isListening || prompt?.type === 'dictation',
      viewCommands: {
        ...(prompt?.type !== 'dictation' && pager.commands),
        ...listeningCommands,
        ...(!systemVoice && { openSettings: { runCommand: () => permissions.openSettings() } })
      },
      onCommand: closeHelpUnlessPaging
    }
  )
  const canRecognizeSpeech =
    voice.status === 'paused' ? isSpeaking : RECOGNIZING_STATUSES.includes(voice.status)
  const isDangerPrompt = prompt?.type === 'question' && prompt.isDanger === true
  // A system engine reports speech as a press.
  const isSpeechRequired = isDangerPrompt && canRecognizeSpeech && !systemVoice

  function pressCommand(call: CommandCall): void {
    if (!isSpeechRequired || call.name !== 'confirm') return voice.pressCommand(call)
    showToast({ type: 'warning', message: t('handsFree:refusal.speechRequired') })
  }

  return {
    voice: { ...voice, pressCommand },
    pager,
    content: getContent(voice.dictatedText),
    isHelpShown,
    isSpeechRequired
  }
}
