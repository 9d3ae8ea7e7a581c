import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { SharedSurface } from '@/components/calls/surface/SharedSurface'
import { overlayStyles } from '@/components/core/overlayStyles'
import { HudPanel } from '@/components/handsFree/hud/HudPanel'
import { HudText } from '@/components/handsFree/hud/HudText'
import type { JobCall } from '@/lib/calls/useJobCall'
import { useSessionState } from '@/lib/calls/useSessionState'

/** Right of the step card, between the call's status and its buttons. */
const SURFACE_INSETS = { top: '17%', right: '2%', bottom: '33%', left: '45%' } as const

/** The call's picture in the head-mounted view. */
export function HudCallSurface({
  call: { session, surfaceVisibility }
}: {
  call: JobCall
}): ReactNode {
  const { t } = useTranslation('calls', { keyPrefix: 'surface' })
  const surfaceType = useSessionState(session, (state) => state?.shared.surface.type)
  if (!session || surfaceVisibility === 'none') return null

  return (
    <View className="absolute inset-0 bg-background" style={overlayStyles.ignoreTouches}>
      <View className="absolute" style={SURFACE_INSETS}>
        <SharedSurface session={session} />
        {(surfaceType === 'frame' || surfaceType === 'map') && (
          <View className="absolute inset-0 items-center justify-end p-1">
            <HudPanel role="status" className="rounded-full">
              <HudText text={t(surfaceType)} color="caution" />
            </HudPanel>
          </View>
        )}
      </View>
    </View>
  )
}
