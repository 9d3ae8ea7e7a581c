import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'

import type { CallSession } from '@/lib/calls/CallSession'

import { FrameSurface } from './FrameSurface'
import { MapSurface } from './MapSurface'
import { VideoSurface } from './VideoSurface'

interface SharedSurfaceProps {
  session: CallSession
  /** The height of controls over the bottom edge, which the surface stays clear of if it can. */
  coveredHeight?: number
}

/** What the participants look at together. It fills its parent. */
export function SharedSurface({ session, coveredHeight = 0 }: SharedSurfaceProps): ReactNode {
  const surface = useStore(session.store, ({ shared }) => shared.surface)

  if (surface.type === 'map') {
    return (
      <View className="flex-1" style={{ marginBottom: coveredHeight }}>
        <MapSurface session={session} />
      </View>
    )
  }
  if (surface.type === 'frame') {
    return <FrameSurface session={session} frame={surface.frame} coveredHeight={coveredHeight} />
  }
  return <VideoSurface session={session} coveredHeight={coveredHeight} />
}
