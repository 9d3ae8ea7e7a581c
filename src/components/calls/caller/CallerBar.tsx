import HeadphonesIcon from '@hugeicons/core-free-icons/HeadphonesIcon'
import { router } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { AudioButtons } from '@/components/calls/AudioButtons'
import { IconText } from '@/components/core/IconText'
import { Notice } from '@/components/core/Notice'
import { Text } from '@/components/core/Text'
import type { CallSession } from '@/lib/calls/CallSession'
import { selectVideoSource } from '@/lib/calls/callStore'
import { useCallNotice } from '@/lib/calls/useCallNotice'
import { useCallStatus } from '@/lib/calls/useCallStatus'
import { COLORS } from '@/lib/theme/tokens'
import { ThemeScope } from '@/providers/ThemeScope'

/** The caller's controls, docked above every screen. It takes over the top safe area. */
export function CallerBar({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls')
  const { top, left, right } = useSafeAreaInsets()
  const { title, timer, color, connectionText, mutedText, viewersText } = useCallStatus(session)
  const notice = useCallNotice(session)
  const isJobRunShown = useStore(session.store, ({ jobRun }) => jobRun !== null)
  const videoSource = useStore(session.store, selectVideoSource)
  const videoText = isJobRunShown ? videoSource && t('videoShared') : t('openJob')

  return (
    <ThemeScope scheme="dark">
      <StatusBar style="light" />
      <View
        role="region"
        aria-label={t('title')}
        className="border-b border-border bg-background"
        style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
      >
        <View className="gap-1.5 py-2 pl-4 pr-3">
          <View className="flex-row items-center gap-1.5">
            <Pressable
              role={isJobRunShown ? undefined : 'button'}
              disabled={isJobRunShown}
              onPress={() => router.navigate(`/jobs/${session.jobId}/run`)}
              className="min-h-12 flex-1 justify-center active:opacity-70"
            >
              <View className="flex-row items-center gap-2">
                <View
                  className="h-2 w-2 rounded-full"
                  style={{ backgroundColor: COLORS.dark[color] }}
                />
                <Text
                  variant="heading"
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.4}
                  className="shrink"
                >
                  {title}
                </Text>
              </View>
              <View className="flex-row flex-wrap gap-x-2">
                <Text variant="mono" color="foreground-muted" maxFontSizeMultiplier={1.4}>
                  {timer}
                </Text>
                <Text
                  aria-live="polite"
                  variant="captionStrong"
                  color={connectionText ? color : 'foreground-muted'}
                  maxFontSizeMultiplier={1.4}
                >
                  {connectionText ?? mutedText ?? videoText}
                </Text>
              </View>
            </Pressable>
            <AudioButtons session={session} size="compact" />
          </View>
          {viewersText ? <IconText icon={HeadphonesIcon} text={viewersText} /> : null}
          {notice && <Notice {...notice} className="-ml-1 mb-0.5" />}
        </View>
      </View>
    </ThemeScope>
  )
}
