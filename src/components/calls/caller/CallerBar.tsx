import HeadphonesIcon from '@hugeicons/core-free-icons/HeadphonesIcon'
import Video01Icon from '@hugeicons/core-free-icons/Video01Icon'
import VideoOffIcon from '@hugeicons/core-free-icons/VideoOffIcon'
import { StatusBar } from 'expo-status-bar'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'

import { AudioButtons } from '@/components/calls/AudioButtons'
import { CallButton } from '@/components/calls/CallButton'
import { Icon } from '@/components/core/Icon'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import type { CallSession } from '@/lib/calls/CallSession'
import { useCallNotice } from '@/lib/calls/useCallNotice'
import { useCallStatus } from '@/lib/calls/useCallStatus'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { ThemeScope } from '@/providers/ThemeScope'

import { CallerBarStatus } from './CallerBarStatus'
import { CallerNotice } from './CallerNotice'

/** In a narrower window, four buttons leave too little width for the status beside them. */
const SINGLE_ROW_MIN_WIDTH = 375

/** The caller's controls, docked above every screen. It takes over the top safe area. */
export function CallerBar({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls')
  const { top, left, right } = useSafeAreaInsets()
  const { width } = useWindowDimensions()
  const status = useCallStatus(session)
  const notice = useCallNotice(session)
  const canShareVideo = useStore(
    session.store,
    ({ jobRun, isCameraDenied }) => jobRun !== null && !isCameraDenied
  )
  const isVideoShared = useStore(session.store, ({ isVideoDeclined }) => !isVideoDeclined)
  const isStacked = canShareVideo && width < SINGLE_ROW_MIN_WIDTH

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
          <View className={mergeClasses('gap-1.5', !isStacked && 'flex-row items-center')}>
            <CallerBarStatus session={session} status={status} isFullWidth={isStacked} />
            <View className="flex-row justify-between gap-1.5">
              {canShareVideo && (
                <CallButton
                  size="compact"
                  label={t('shareVideo')}
                  icon={isVideoShared ? Video01Icon : VideoOffIcon}
                  isOn={isVideoShared}
                  onPress={() => session.setVideoShared(!isVideoShared)}
                />
              )}
              <AudioButtons session={session} size="compact" />
            </View>
          </View>
          {status.viewersText ? (
            <View className="flex-row items-center gap-1.5">
              <Icon icon={HeadphonesIcon} size={16} color="foreground-muted" />
              <Text
                aria-live="polite"
                variant="caption"
                color="foreground-muted"
                numberOfLines={2}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                className="shrink"
              >
                {status.viewersText}
              </Text>
            </View>
          ) : null}
        </View>
        {notice && <CallerNotice key={notice.title} {...notice} />}
      </View>
    </ThemeScope>
  )
}
