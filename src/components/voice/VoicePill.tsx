import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { Notice } from '@/components/core/Notice'
import { overlayStyles } from '@/components/core/overlayStyles'
import { StatusPill } from '@/components/core/StatusPill'
import { Text } from '@/components/core/Text'
import { useSystemVoice } from '@/lib/voice/useSystemVoice'
import type { VoiceControl } from '@/lib/voice/useVoiceControl'
import { useVoice } from '@/lib/voice/voiceContext'
import type { DictationPrompt } from '@/lib/voice/voiceScope'

import { CommandButton } from './CommandButton'
import { describeVoiceStatus } from './describeVoiceStatus'

/** The end of a long dictation is what the user needs to see. */
const MAX_SHOWN_LENGTH = 160

function DictationPanel({
  voice,
  prompt
}: {
  voice: VoiceControl
  prompt: DictationPrompt
}): ReactNode {
  const { icon, color } = describeVoiceStatus(voice)
  const text = voice.dictatedText
  const shownText = text.length > MAX_SHOWN_LENGTH ? `…${text.slice(-MAX_SHOWN_LENGTH)}` : text
  return (
    <View className="gap-2 rounded-card border border-info bg-panel p-3">
      <View className="flex-row items-center gap-2">
        <Icon icon={icon} size={18} color={color} />
        <Text role="heading" variant="heading" className="shrink">
          {prompt.title}
        </Text>
      </View>
      <Text color={text ? 'foreground' : 'foreground-muted'}>{shownText || prompt.hint}</Text>
      <View className="flex-row gap-2">
        <CommandButton voice={voice} call={{ name: 'cancel' }} />
        <CommandButton
          voice={voice}
          call={{ name: 'finishDictation' }}
          variant="primary"
          className="flex-1"
        />
      </View>
    </View>
  )
}

function VoiceState({ voice, hint }: { voice: VoiceControl; hint: string }): ReactNode {
  const { t } = useTranslation(['voice', 'common'])
  const { status, prompt, pressCommand } = voice
  const { label, icon, color } = describeVoiceStatus(voice, hint)

  if (status === 'denied' || status === 'unavailable') {
    const onPress = (): void => pressCommand({ name: 'openSettings' })
    return (
      <Notice
        tone="caution"
        icon={icon}
        title={t(`status.${status}`)}
        message={t(`advice.${status}`)}
        action={status === 'denied' ? { label: t('common:openSettings'), onPress } : undefined}
      />
    )
  }
  if (prompt?.type === 'dictation') return <DictationPanel voice={voice} prompt={prompt} />
  return (
    <Pressable
      role="button"
      className="min-h-12 max-w-full justify-center self-center active:opacity-70"
      onPress={() => pressCommand({ name: 'showHelp' })}
    >
      <StatusPill label={label} icon={icon} color={color} />
    </Pressable>
  )
}

interface VoicePillProps {
  screenName: 'editor' | 'phoneEditor' | 'run' | 'briefing'
  className?: string
}

/** What to say, what was heard, the dictation in progress, or why voice cannot run. */
export function VoicePill({ screenName, className }: VoicePillProps): ReactNode {
  const { t } = useTranslation('voice')
  const voice = useVoice()
  if (useSystemVoice() || voice.status === 'off') return null
  return (
    <View className={className} style={overlayStyles.touchChildrenOnly}>
      <VoiceState voice={voice} hint={t(`hint.${screenName}`)} />
    </View>
  )
}
