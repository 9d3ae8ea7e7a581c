import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { hideMessage } from 'react-native-flash-message'

import { showToast } from '@/lib/feedback/toast'
import { runAction } from '@/lib/procedures/editor/runAction'
import { parseVoiceCommand } from '@domain/voice/parseVoiceCommand'
import { getCommandLabel, toCommandCall } from '@domain/voice/phrases'
import type { CommandCall, CommandName } from '@domain/voice/types'

import { playCommandTone } from './playCommandTone'
import { useDictation } from './useDictation'
import { type HeardSpeech, useHeardSpeech } from './useHeardSpeech'
import { useSpeechRecognition, type VoiceStatus } from './useSpeechRecognition'
import { useSystemVoice } from './useSystemVoice'
import type { CommandTable, VoicePrompt, VoiceScope } from './voiceScope'

export interface VoiceControl {
  status: VoiceStatus
  heard: HeardSpeech | null
  prompt: VoicePrompt | null
  dictatedText: string
  /** The commands that apply now. */
  commands: CommandTable
  /** For buttons and gestures. It runs the action that speaking the command runs. */
  pressCommand(call: CommandCall): void
}

interface VoiceControlOptions {
  isOn: boolean
  /** Commands of the view itself, such as paging. They also apply while a prompt is open. */
  viewCommands: CommandTable
  /** Called before the action of each command. */
  onCommand(name: CommandName): void
}

export function useVoiceControl(
  scope: VoiceScope,
  { isOn, viewCommands, onCommand }: VoiceControlOptions
): VoiceControl {
  const { t, i18n } = useTranslation('voice')
  const { prompt = null, isPaused = false } = scope
  const isDictating = prompt?.type === 'dictation'
  const dictation = useDictation(isDictating ? prompt : null)
  const systemVoice = useSystemVoice()
  const [heard, setHeard] = useHeardSpeech()
  const [deferredCall, setDeferredCall] = useState<CommandCall | null>(null)
  const [runningNames] = useState(() => new Set<CommandName>())

  function getScopeCommands(): CommandTable {
    if (!prompt) return scope.commands
    const cancel = prompt.cancelPrompt && { runCommand: prompt.cancelPrompt }
    if (prompt.type === 'question') return { ...prompt.commands, cancel }
    const finishDictation = {
      runCommand: () => dictation.finishDictation({ isInterimIncluded: true })
    }
    return { cancel, finishDictation }
  }

  const commands = { ...getScopeCommands(), ...viewCommands }

  function refuseCommand(message: string): void {
    showToast({ type: 'warning', message })
    playCommandTone(false)
  }

  async function runCommand({ name, argument = 0 }: CommandCall): Promise<void> {
    const action = commands[name]
    if (!action) return refuseCommand(t(prompt ? 'refusal.answerFirst' : 'refusal.notHere'))
    onCommand(name)
    if (action.disabledReason) return refuseCommand(action.disabledReason)
    if (runningNames.has(name)) return

    // The previous command's toast cannot be tapped away hands-free.
    hideMessage()
    runningNames.add(name)
    const isAccepted = await runAction(() => action.runCommand(argument))
    runningNames.delete(name)
    playCommandTone(isAccepted)
  }

  /** A command ends a dictation first, and then runs against the next render's table. */
  async function dispatchCommand(call: CommandCall, source: 'speech' | 'press'): Promise<void> {
    if (!isDictating || call.name === 'cancel') return runCommand(call)
    // The interim text of a spoken command is the command itself.
    const hasEnded = await dictation.finishDictation({ isInterimIncluded: source === 'press' })
    if (hasEnded && call.name !== 'finishDictation') setDeferredCall({ ...call })
  }

  const runDeferredCall = useEffectEvent(runCommand)
  useEffect(() => {
    if (deferredCall) void runDeferredCall(deferredCall)
  }, [deferredCall])

  function showHeardCommand(call: CommandCall): void {
    setHeard({ text: getCommandLabel(call, i18n.language).toLowerCase(), isCommand: true })
  }

  /** During a dictation, the commands of other screens are text. */
  function parseCall(text: string): CommandCall | null {
    const command = parseVoiceCommand(text, i18n.language)
    if (!command) return null
    const call = toCommandCall(command)
    const isOffered = call.name === 'confirm' || commands[call.name] || scope.commands[call.name]
    return isDictating && !isOffered ? null : call
  }

  function handleTranscript(text: string, isFinal: boolean): void {
    const call = isFinal ? parseCall(text) : null
    if (call) {
      showHeardCommand(call)
      void dispatchCommand(call, 'speech')
    } else if (isDictating) dictation.addTranscript(text, isFinal)
    else if (isFinal) setHeard({ text, isCommand: false })
  }

  const status = useSpeechRecognition({
    isOn,
    isPaused,
    onSessionStart: dictation.commitInterimText,
    onTranscript: handleTranscript
  })

  function pressCommand(call: CommandCall): void {
    // A system engine presses controls for speech, which may be the app's own.
    if (systemVoice && status === 'paused' && call.name !== 'readAloud') return
    if (systemVoice) showHeardCommand(call)
    void dispatchCommand(call, 'press')
  }

  return { status, heard, prompt, dictatedText: dictation.text, commands, pressCommand }
}
