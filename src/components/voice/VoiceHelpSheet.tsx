import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LabeledGroup } from '@/components/core/LabeledGroup'
import { Sheet } from '@/components/core/Sheet'
import { Text } from '@/components/core/Text'
import { COMMAND_GROUPS, listCommandCalls } from '@/lib/voice/commandGroups'
import type { VoiceControl } from '@/lib/voice/useVoiceControl'

import { CommandButton } from './CommandButton'

interface VoiceHelpSheetProps {
  voice: VoiceControl
  onClose(): void
}

export function VoiceHelpSheet({ voice, onClose }: VoiceHelpSheetProps): ReactNode {
  const { t } = useTranslation('voice')
  const groups = COMMAND_GROUPS.map(({ name, commandNames }) => ({
    name,
    calls: listCommandCalls(voice.commands, commandNames)
  })).filter(({ calls }) => calls.length > 0)

  return (
    <Sheet title={t('help.title')} onClose={onClose}>
      <Text variant="secondary" color="foreground-muted">
        {t('help.advice')}
      </Text>
      {groups.map(({ name, calls }) => (
        <LabeledGroup key={name} label={t(`help.group.${name}`)}>
          <View className="flex-row flex-wrap gap-2">
            {calls.map((call) => (
              <CommandButton key={call.name} voice={voice} call={call} className="rounded-full" />
            ))}
          </View>
        </LabeledGroup>
      ))}
    </Sheet>
  )
}
