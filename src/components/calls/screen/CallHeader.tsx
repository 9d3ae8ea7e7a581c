import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import MicOff01Icon from '@hugeicons/core-free-icons/MicOff01Icon'
import WifiLowSignalIcon from '@hugeicons/core-free-icons/WifiLowSignalIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'

import { Icon } from '@/components/core/Icon'
import { overlayStyles } from '@/components/core/overlayStyles'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import type { CallSession } from '@/lib/calls/CallSession'
import { useCallStatus } from '@/lib/calls/useCallStatus'
import { mergeClasses } from '@/lib/theme/mergeClasses'

const PILL_CLASSES =
  'min-h-10 max-w-full flex-row items-center gap-2 rounded-full border border-border bg-panel px-3 py-1.5'

interface CallHeaderProps {
  session: CallSession
  /** Adds a button for the caller's step. */
  stepAction?: { label: string; onPress(): void }
}

function PillLabel({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="label"
      numberOfLines={1}
      maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
      className="shrink text-[14px] leading-[19px]"
    >
      {text}
    </Text>
  )
}

/** The pills over the top of the video. Touches between them reach the video. */
export function CallHeader({ session, stepAction }: CallHeaderProps): ReactNode {
  const { t } = useTranslation('calls')
  const { title, timer, mutedText, viewersText } = useCallStatus(session)
  const isWeak = useStore(session.store, ({ peerState }) => peerState === 'weak')

  return (
    <View className="items-start gap-2" style={overlayStyles.touchChildrenOnly}>
      <View className="w-full flex-row flex-wrap gap-2" style={overlayStyles.ignoreTouches}>
        <View className={PILL_CLASSES}>
          {mutedText ? (
            <View accessible role="img" aria-label={mutedText}>
              <Icon icon={MicOff01Icon} size={18} color="danger" />
            </View>
          ) : (
            <View className="h-2 w-2 rounded-full bg-danger" />
          )}
          <PillLabel text={title} />
          <Text variant="mono" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} className="text-[14px]">
            {timer}
          </Text>
        </View>
        {viewersText ? (
          <View role="status" aria-live="polite" className={PILL_CLASSES}>
            <PillLabel text={viewersText} />
          </View>
        ) : null}
        {isWeak && (
          <View role="status" aria-live="polite" className={PILL_CLASSES}>
            <Icon icon={WifiLowSignalIcon} size={18} color="caution" />
            <PillLabel text={t('connection.weak')} />
          </View>
        )}
      </View>
      {stepAction && (
        <Pressable
          role="button"
          accessibilityHint={t('context.title')}
          onPress={() => stepAction.onPress()}
          className={mergeClasses(PILL_CLASSES, 'min-h-12 pl-4 active:opacity-70')}
        >
          <PillLabel text={stepAction.label} />
          <Icon icon={ArrowRight01Icon} size={18} color="foreground-muted" />
        </Pressable>
      )}
    </View>
  )
}
