import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import { useStore } from 'zustand'

import { Avatar } from '@/components/core/Avatar'
import { BAR_MAX_FONT_SCALE, Text } from '@/components/core/Text'
import { selectSurfaceBlocker } from '@/lib/calls/callSelectors'
import type { CallSession } from '@/lib/calls/CallSession'

/** At a font scale of 1. In a lower window, the avatar would push the text under the controls. */
const AVATAR_MIN_WINDOW_HEIGHT = 620
/** Two rows of pills. */
const HEADER_HEIGHT = 112

interface SurfaceMessageProps {
  session: CallSession
  coveredHeight: number
}

/** Says why there is no picture. The video stays mounted behind it, so that it misses no frame. */
export function SurfaceMessage({
  session: { store },
  coveredHeight
}: SurfaceMessageProps): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'notice' })
  const { height, fontScale } = useWindowDimensions()
  const blocker = useStore(store, selectSurfaceBlocker)
  const callerName = useStore(store, ({ call }) => call.callerName)
  if (!blocker) return null

  const isFailure = blocker === 'unreachable' || blocker === 'lost'
  return (
    <View
      role={isFailure ? 'alert' : 'status'}
      className="absolute inset-0 items-center justify-center gap-1.5 bg-background px-6"
      style={{ paddingTop: HEADER_HEIGHT, paddingBottom: coveredHeight }}
    >
      {height / fontScale >= AVATAR_MIN_WINDOW_HEIGHT && <Avatar name={callerName} size={96} />}
      <Text
        role="heading"
        variant="title"
        color={isFailure ? 'danger' : 'foreground'}
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="mt-3 text-center"
      >
        {t(`${blocker}.title`)}
      </Text>
      <Text
        variant="secondary"
        color="foreground-muted"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        className="max-w-80 text-center"
      >
        {t(`${blocker}.message`, { name: callerName })}
      </Text>
    </View>
  )
}
