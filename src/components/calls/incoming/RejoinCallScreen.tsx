import Call02Icon from '@hugeicons/core-free-icons/Call02Icon'
import CallEnd01Icon from '@hugeicons/core-free-icons/CallEnd01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { CallButton } from '@/components/calls/CallButton'
import type { InterruptedCall } from '@/lib/calls/useInterruptedCall'

import { CallPrompt } from './CallPrompt'

export function RejoinCallScreen({
  call,
  peerName,
  isRejoining,
  rejoinCall,
  endCall
}: InterruptedCall): ReactNode {
  const { t } = useTranslation('calls')

  return (
    <CallPrompt call={call} name={peerName} title={t('rejoin.title')}>
      <View className="flex-row justify-evenly gap-10 px-4 py-4">
        <CallButton
          size="large"
          variant="end"
          label={t('rejoin.end')}
          icon={CallEnd01Icon}
          disabled={isRejoining}
          onPress={endCall}
        />
        <CallButton
          size="large"
          variant="answer"
          label={t('rejoin.confirm')}
          icon={Call02Icon}
          isLoading={isRejoining}
          onPress={rejoinCall}
        />
      </View>
    </CallPrompt>
  )
}
