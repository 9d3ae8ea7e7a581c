import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { StrokeLayer } from '@/components/calls/surface/StrokeLayer'
import type { CallSession } from '@/lib/calls/CallSession'
import { listStrokes } from '@domain/calls/sharedState'

/** Draws the expert's strokes over the whole window while it is shared. */
export function ScreenStrokes({ session: { store } }: { session: CallSession }): ReactNode {
  const shared = useStore(store, (state) => state.shared)
  const { callerStatus, surface } = shared
  if (callerStatus?.video !== 'screen' || surface.type !== 'video') return null

  return (
    <StrokeLayer
      testID="screen-strokes"
      strokes={listStrokes(shared)}
      size={callerStatus.videoSize}
    />
  )
}
