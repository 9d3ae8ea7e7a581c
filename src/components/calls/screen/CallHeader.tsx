import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import HeadphonesIcon from '@hugeicons/core-free-icons/HeadphonesIcon'
import MicOff01Icon from '@hugeicons/core-free-icons/MicOff01Icon'
import WifiLowSignalIcon from '@hugeicons/core-free-icons/WifiLowSignalIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { Icon } from '@/components/core/Icon'
import { overlayStyles } from '@/components/core/overlayStyles'
import { StatusPill } from '@/components/core/StatusPill'
import { Text } from '@/components/core/Text'
import type { CallSession } from '@/lib/calls/CallSession'
import { useCallStatus } from '@/lib/calls/useCallStatus'
import { mergeClasses } from '@/lib/theme/mergeClasses'

const PILL_CLASSES =
  'max-w-full flex-row items-center gap-2 rounded-full border border-border bg-panel px-4 py-1.5'
const LABEL_CLASSES = 'shrink text-[14px] leading-[19px]'

interface CallHeaderProps {
  session: CallSession
  /** Adds a button for the caller's step. */
  stepAction?: { label: string; onPress(): void }
}

/** The pills over the top of the video. Touches between them reach the video. */
export function CallHeader({ session, stepAction }: CallHeaderProps): ReactNode {
  const { t } = useTranslation('calls')
  const { title, timer, connectionText, mutedText, viewersText } = useCallStatus(session)

  return (
    <View className="items-start gap-2 px-1" style={overlayStyles.touchChildrenOnly}>
      <View className="w-full flex-row flex-wrap gap-2" style={overlayStyles.ignoreTouches}>
        <View className={mergeClasses(PILL_CLASSES, 'min-h-10')}>
          <View className="h-2 w-2 rounded-full bg-danger" />
          <Text variant="label" numberOfLines={1} className={LABEL_CLASSES}>
            {title}
          </Text>
          <Text variant="mono" className="text-[14px]">
            {timer}
          </Text>
        </View>
        {connectionText ? (
          <StatusPill icon={WifiLowSignalIcon} color="caution" label={connectionText} />
        ) : null}
        {viewersText ? <StatusPill icon={HeadphonesIcon} label={viewersText} /> : null}
        {mutedText ? <StatusPill icon={MicOff01Icon} label={mutedText} /> : null}
      </View>
      {stepAction && (
        <Pressable
          role="button"
          accessibilityHint={t('context.title')}
          onPress={() => stepAction.onPress()}
          className={mergeClasses(PILL_CLASSES, 'min-h-12 pr-3 active:opacity-70')}
        >
          <Text variant="label" numberOfLines={1} className={LABEL_CLASSES}>
            {stepAction.label}
          </Text>
          <Icon icon={ArrowRight01Icon} size={18} color="foreground-muted" />
        </Pressable>
      )}
    </View>
  )
}
