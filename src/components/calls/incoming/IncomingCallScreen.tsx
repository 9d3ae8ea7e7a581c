import Call02Icon from '@hugeicons/core-free-icons/Call02Icon'
import CallEnd01Icon from '@hugeicons/core-free-icons/CallEnd01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CallButton } from '@/components/calls/CallButton'
import { CallDialog } from '@/components/calls/CallDialog'
import { Button } from '@/components/core/Button'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { StepNumber } from '@/components/core/StepNumber'
import { TapGuard } from '@/components/core/TapGuard'
import { Text } from '@/components/core/Text'
import { ToastAnchor } from '@/components/core/ToastAnchor'
import { Thumbnail } from '@/components/media/Thumbnail'
import type { IncomingCall } from '@/lib/calls/useIncomingCall'
import { useRinging } from '@/lib/calls/useRinging'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { formatTimer } from '@/lib/time/formatTime'
import type { HelpCall } from '@domain/calls/types'

import { RingingAvatar } from './RingingAvatar'

/** In a lower window, the avatar would push the step out of view. */
const AVATAR_MIN_WINDOW_HEIGHT = 740

interface IncomingCallScreenProps {
  incomingCall: IncomingCall
  remainingSec: number
  onTurnOff(): void
}

function CallSubject({ call }: { call: HelpCall }): ReactNode {
  const { t } = useTranslation('jobRun')

  return (
    <ListGroup className="mt-3 w-full">
      <ListRow
        title={t('equipment', { name: call.equipmentName, tagCode: call.tagCode })}
        subtitle={call.siteName}
        leading={<Thumbnail mediaKey={call.coverMediaKey} className="h-14 w-14" />}
        className="p-3"
      />
      <ListRow
        title={call.stepTitle}
        subtitle={call.procedureTitle}
        leading={
          <View className="w-14 items-center">
            <StepNumber order={call.stepOrder} variant="current" />
          </View>
        }
        className="p-3"
      />
    </ListGroup>
  )
}

export function IncomingCallScreen({
  incomingCall,
  remainingSec,
  onTurnOff
}: IncomingCallScreenProps): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'incoming' })
  const insets = useSafeAreaInsets()
  const { isTablet, isLandscape } = useLayout()
  const hasAvatar = useWindowDimensions().height >= AVATAR_MIN_WINDOW_HEIGHT
  const hasColumns = isLandscape && !isTablet
  const { call, isAnswering, answerCall, declineCall } = incomingCall
  useRinging(incomingCall)

  return (
    <CallDialog label={t('title')}>
      <View className="absolute items-center justify-center" style={insets}>
        <View
          className={mergeClasses(
            'max-h-[820px] w-full flex-1',
            hasColumns ? 'flex-row' : 'max-w-md'
          )}
        >
          <ScrollView
            className="flex-1"
            contentContainerClassName="grow items-center justify-center gap-3 p-4"
          >
            {hasAvatar && <RingingAvatar name={call.callerName} />}
            <View role="alert" className="gap-0.5">
              <Text variant="display" numberOfLines={2} className="text-center">
                {call.callerName}
              </Text>
              <Text color="foreground-muted" className="text-center">
                {t('title')}
              </Text>
            </View>
            <CallSubject call={call} />
          </ScrollView>
          <View className="justify-center p-4">
            <ToastAnchor />
            {/* The call appears under a finger that may be about to tap something else. */}
            <TapGuard>
              <Text variant="mono" color="foreground-muted" className="text-center">
                {t('timeLeft', { timer: formatTimer(remainingSec) })}
              </Text>
              <View className="flex-row justify-evenly gap-10 px-4 py-4">
                <CallButton
                  size="large"
                  variant="end"
                  label={t('decline')}
                  icon={CallEnd01Icon}
                  disabled={isAnswering}
                  onPress={declineCall}
                />
                <CallButton
                  size="large"
                  variant="answer"
                  label={t('answer')}
                  icon={Call02Icon}
                  isLoading={isAnswering}
                  onPress={answerCall}
                />
              </View>
              <Button
                variant="plain"
                label={t('turnOff')}
                disabled={isAnswering}
                onPress={onTurnOff}
              />
            </TapGuard>
          </View>
        </View>
      </View>
    </CallDialog>
  )
}
