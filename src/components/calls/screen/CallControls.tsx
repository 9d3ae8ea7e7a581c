import { memo, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import { AnnotationButtons } from '@/components/calls/AnnotationButtons'
import { AudioButtons } from '@/components/calls/AudioButtons'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import type { CallSession } from '@/lib/calls/CallSession'
import { useScreenWakeLock } from '@/lib/lifecycle/screenWakeLock'

import { ToolPicker } from './ToolPicker'
import { useIsPanelNarrow } from './useIsPanelNarrow'

function ViewerControls({ session }: { session: CallSession }): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'viewer' })
  const expertName = useStore(session.store, ({ call }) => call.expertName)
  useScreenWakeLock()

  return (
    <View className="flex-row items-center gap-3 p-3">
      <View className="flex-1 gap-0.5 pl-1">
        <Text variant="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('title')}
        </Text>
        <Text variant="caption" color="foreground-muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
          {t('message', { expertName })}
        </Text>
      </View>
      <AudioButtons session={session} />
    </View>
  )
}

function ExpertControls({ session }: { session: CallSession }): ReactNode {
  const isNarrow = useIsPanelNarrow()

  return (
    <View className="gap-3 p-3">
      <ToolPicker session={session} />
      <View className="-mx-3 flex-row justify-evenly">
        <AnnotationButtons session={session} hasUndo={!isNarrow} />
        <AudioButtons session={session} />
      </View>
    </View>
  )
}

/** Memoised, because its parent renders again once it has measured it. */
export const CallControls = memo(function CallControls({
  session
}: {
  session: CallSession
}): ReactNode {
  if (session.role === 'viewer') return <ViewerControls session={session} />
  return <ExpertControls session={session} />
})
