import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { overlayStyles } from '@/components/core/overlayStyles'
import type { HudContent } from '@/lib/handsFree/hudContent'
import { type Hud, useHud } from '@/lib/handsFree/useHud'
import { useHudMetrics } from '@/lib/handsFree/useHudMetrics'
import { useHudWindow } from '@/lib/handsFree/useHudWindow'
import { ANSWER_NAMES, listCommandCalls } from '@/lib/voice/commandGroups'
import { useSystemVoice } from '@/lib/voice/useSystemVoice'
import { VoiceContext } from '@/lib/voice/voiceContext'
import type { Paragraph, VoiceScope } from '@/lib/voice/voiceScope'
import { ThemeScope } from '@/providers/ThemeScope'
import type { CommandCall, CommandName } from '@domain/voice/types'

import { HudBody } from './HudBody'
import { HudButton } from './HudButton'
import { HudGestures } from './HudGestures'
import { VoiceLabels } from './VoiceLabels'

const HELP_BAR_NAMES: CommandName[] = ['close', 'nextPage', 'goBack', 'exit']

interface HudScreenProps {
  scope: VoiceScope
  content: HudContent
  /** The main action, first in the command bar. */
  primaryName?: CommandName
  /** The other buttons of the bar. Here and in `sideNames`, commands that `scope` lacks are omitted. */
  barNames: CommandName[]
  /** Buttons at the right of the scene. */
  sideNames?: CommandName[]
  /** Lays those buttons out in a row instead of a column. */
  hasSideRow?: boolean
  /** Shown over the scene, below the status. */
  notice?: Paragraph[]
  /** `isActive` is false while help or a prompt is open. */
  renderScene?(isActive: boolean): ReactNode
}

function listBarCalls(
  { voice, content, isHelpShown, isSpeechRequired }: Hud,
  names: CommandName[],
  sideNames: CommandName[]
): CommandCall[] {
  if (isHelpShown) return listCommandCalls(voice.commands, HELP_BAR_NAMES)
  const extraNames: CommandName[] = []
  if (content.type !== 'card') extraNames.push('nextPage')
  if (voice.status === 'denied') extraNames.push('openSettings')
  if (voice.status === 'off') extraNames.push('startListening')
  if (isSpeechRequired) extraNames.push('stopListening')
  // Every screen needs a button that ends a call, and the bar fits no additional one.
  const lastName = voice.commands.endCall && !sideNames.includes('endCall') ? 'endCall' : 'showHelp'
  return listCommandCalls(
    voice.commands,
    voice.prompt ? [...extraNames, ...ANSWER_NAMES] : [...names, ...extraNames, lastName]
  )
}

/** The frame of every head-mounted screen: scene, content, voice status and command bar. */
export function HudScreen({
  scope,
  content,
  primaryName,
  barNames,
  sideNames = [],
  hasSideRow = false,
  notice = [],
  renderScene
}: HudScreenProps): ReactNode {
  const { padding, gap } = useHudMetrics()
  const insets = useSafeAreaInsets()
  const isFocused = useIsFocused()
  const systemVoice = useSystemVoice()
  const hud = useHud(scope, content)
  useHudWindow()

  const { voice } = hud
  const isActive = !voice.prompt && !hud.isHelpShown
  const barCalls = listBarCalls(hud, primaryName ? [primaryName, ...barNames] : barNames, sideNames)
  const sideCalls = isActive ? listCommandCalls(voice.commands, sideNames) : []
  const highlightedName = voice.prompt ? barCalls.at(-1)?.name : primaryName

  return (
    <VoiceContext value={voice}>
      <ThemeScope scheme="dark" className="flex-1 overflow-hidden bg-background">
        {isFocused && <StatusBar hidden />}
        {renderScene && <HudGestures>{renderScene(isActive)}</HudGestures>}
        {hud.content.type !== 'card' && <View className="absolute inset-0 bg-panel" />}
        <View
          role="group"
          aria-label={systemVoice?.rootLabel}
          className="absolute"
          style={[overlayStyles.touchChildrenOnly, insets, { padding, gap }]}
        >
          <HudBody
            hud={hud}
            notice={isActive ? notice : []}
            sideCalls={sideCalls}
            hasSideRow={hasSideRow}
          />
          <View className="flex-row" style={{ gap }}>
            {/* Keyed by position, so that D-pad focus stays when the main action changes. */}
            {barCalls.map((call, index) => (
              <HudButton
                key={`${isActive}/${index}`}
                call={call}
                isPrimary={call.name === highlightedName}
                isInBar
              />
            ))}
          </View>
          {systemVoice && (
            <VoiceLabels visibleCalls={[...barCalls, ...sideCalls, { name: 'nextPage' }]} />
          )}
        </View>
      </ThemeScope>
    </VoiceContext>
  )
}
