import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useStore } from 'zustand'

import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { selectVideoSource } from '@/lib/calls/callSelectors'
import type { CallSession } from '@/lib/calls/CallSession'
import type { CallStatus } from '@/lib/calls/useCallStatus'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { COLORS } from '@/lib/theme/tokens'

interface CallerBarStatusProps {
  session: CallSession
  status: CallStatus
  /** Set when the status has a row of its own, above the buttons. */
  isFullWidth: boolean
}

/** The expert, the timer and the state of the call. Outside Job run, it is a button that opens it. */
export function CallerBarStatus({ session, status, isFullWidth }: CallerBarStatusProps): ReactNode {
  const { t } = useTranslation('calls')
  const { title, timer, color, connectionText, mutedText } = status
  const isJobRunShown = useStore(session.store, ({ jobRun }) => jobRun !== null)
  const isVideoDeclined = useStore(session.store, (state) => state.isVideoDeclined)
  const isCameraDenied = useStore(session.store, (state) => state.isCameraDenied)
  const videoSource = useStore(session.store, selectVideoSource)

  function getVideoText(): string | null {
    if (!isJobRunShown) return t('openJob')
    if (isVideoDeclined || isCameraDenied) return t('videoStopped')
    return videoSource && t('videoShared')
  }

  return (
    <Pressable
      role={isJobRunShown ? undefined : 'button'}
      disabled={isJobRunShown}
      onPress={() => router.navigate(`/jobs/${session.jobId}/run`)}
      className={mergeClasses(
        'active:opacity-70',
        isFullWidth
          ? 'flex-row flex-wrap items-center justify-between gap-x-3'
          : 'min-h-12 flex-1 justify-center'
      )}
    >
      <View
        className={mergeClasses('flex-row items-center gap-2', isFullWidth && 'min-w-24 flex-1')}
      >
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: COLORS.dark[color] }} />
        <Text
          variant="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          className="shrink"
        >
          {title}
        </Text>
      </View>
      <View className="max-w-full flex-row flex-wrap gap-x-2">
        <Text variant="mono" color="foreground-muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {timer}
        </Text>
        <Text
          aria-live="polite"
          variant="captionStrong"
          color={connectionText ? color : 'foreground-muted'}
          maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        >
          {connectionText ?? mutedText ?? getVideoText()}
        </Text>
      </View>
    </Pressable>
  )
}
