import type { ReactNode } from 'react'
import { View } from 'react-native'

import { SharedSurface } from '@/components/calls/surface/SharedSurface'
import { overlayStyles } from '@/components/core/overlayStyles'
import type { JobCall } from '@/lib/calls/useJobCall'

/** The call's picture in the head-mounted view, right of the step card and above the call's buttons. */
export function HudCallSurface({
  call: { session, surfaceVisibility }
}: {
  call: JobCall
}): ReactNode {
  if (!session || surfaceVisibility === 'none') return null

  return (
    <View className="absolute inset-0 bg-background" style={overlayStyles.ignoreTouches}>
      <View className="absolute bottom-[33%] left-[44%] right-[2%] top-[15%]">
        <SharedSurface session={session} />
      </View>
    </View>
  )
}
