import StopCircleIcon from '@hugeicons/core-free-icons/StopCircleIcon'
import VolumeHighIcon from '@hugeicons/core-free-icons/VolumeHighIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { GetExpertTile } from '@/components/calls/caller/GetExpertTile'
import { Text } from '@/components/core/Text'
import { HandOffTile } from '@/components/handoffs/HandOffTile'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { stopSpeaking, useIsSpeaking } from '@/lib/voice/speechOutput'
import { useIsOnline } from '@/state/connectionStore'

import { ActionTile } from './ActionTile'

export function StepActionRow({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation(['jobRun', 'handoffs'])
  const isOnline = useIsOnline()
  const isSpeaking = useIsSpeaking()
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2">
        <ActionTile
          label={t(isSpeaking ? 'stopReading' : 'readAloud')}
          icon={isSpeaking ? StopCircleIcon : VolumeHighIcon}
          isActive={isSpeaking}
          onPress={isSpeaking ? stopSpeaking : run.readAloud}
        />
        <HandOffTile state={run.work.state} onPress={() => run.openDialog('handOff')} />
        <GetExpertTile call={run.call} />
      </View>
      {!isOnline && (
        <Text variant="caption" color="foreground-muted" className="text-center">
          {t('handoffs:tile.offline')}
        </Text>
      )}
    </View>
  )
}
