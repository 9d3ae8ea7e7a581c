import StopCircleIcon from '@hugeicons/core-free-icons/StopCircleIcon'
import VolumeHighIcon from '@hugeicons/core-free-icons/VolumeHighIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { stopSpeaking, useIsSpeaking } from '@/lib/voice/speechOutput'

import { ActionTile } from './ActionTile'

export function StepActionRow({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const isSpeaking = useIsSpeaking()
  return (
    <View className="flex-row gap-2">
      <ActionTile
        label={t(isSpeaking ? 'stopReading' : 'readAloud')}
        icon={isSpeaking ? StopCircleIcon : VolumeHighIcon}
        isActive={isSpeaking}
        onPress={isSpeaking ? stopSpeaking : run.readAloud}
      />
    </View>
  )
}
