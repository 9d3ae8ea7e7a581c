import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { CallDialog } from '@/components/calls/CallDialog'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { StepNumber } from '@/components/core/StepNumber'
import { TapGuard } from '@/components/core/TapGuard'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { ToastAnchor } from '@/components/core/ToastAnchor'
import { Thumbnail } from '@/components/media/Thumbnail'
import { useLayout } from '@/lib/layout/useLayout'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import type { HelpCall } from '@domain/calls/types'

import { RingingAvatar } from './RingingAvatar'

/** At a font scale of 1. In a lower window, the avatar would push the step out of view. */
const AVATAR_MIN_WINDOW_HEIGHT = 740

interface CallPromptProps {
  call: HelpCall
  /** The other speaker's name. Null for a caller whom no expert has answered. */
  name: string | null
  title: string
  /** The buttons. */
  children: ReactNode
}

function CallSubject({ call }: { call: HelpCall }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { isTextLarge } = useLayout()

  return (
    <ListGroup className="mt-3 w-full">
      <ListRow
        title={t('equipment', { name: call.equipmentName, tagCode: call.tagCode })}
        subtitle={call.siteName}
        leading={!isTextLarge && <Thumbnail mediaKey={call.coverMediaKey} className="h-14 w-14" />}
        className="p-3"
      />
      <ListRow
        title={call.stepTitle}
        subtitle={call.procedureTitle}
        leading={
          !isTextLarge && (
            <View className="w-14 items-center">
              <StepNumber order={call.stepOrder} variant="current" />
            </View>
          )
        }
        className="p-3"
      />
    </ListGroup>
  )
}

/** Fills the window with a call that the user can join. */
export function CallPrompt({ call, name, title, children }: CallPromptProps): ReactNode {
  const { t } = useTranslation('calls')
  const insets = useSafeAreaInsets()
  const { isTablet, isLandscape } = useLayout()
  const { height, fontScale } = useWindowDimensions()
  const hasAvatar = height / fontScale >= AVATAR_MIN_WINDOW_HEIGHT
  const hasColumns = isLandscape && !isTablet

  return (
    <CallDialog label={title}>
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
            {hasAvatar && name !== null && <RingingAvatar name={name} />}
            <View role="alert" className="gap-0.5">
              <Text
                variant="display"
                numberOfLines={3}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                className="text-center"
              >
                {name ?? t('calling')}
              </Text>
              <Text
                color="foreground-muted"
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                className="text-center"
              >
                {title}
              </Text>
            </View>
            <CallSubject call={call} />
          </ScrollView>
          <View className="justify-center p-4">
            <ToastAnchor />
            {/* The call appears under a finger that may be about to tap something else. */}
            <TapGuard>{children}</TapGuard>
          </View>
        </View>
      </View>
    </CallDialog>
  )
}
