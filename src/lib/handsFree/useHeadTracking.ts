import { useEffect } from 'react'

import { useIsForeground } from '@/lib/lifecycle/useIsForeground'
import type { HeadDirection } from '@/services/motionSensor'
import { useServices } from '@/services/services'

import { moveAim } from './headAim'
import type { PhotoAim } from './usePhotoAim'

/** Moves the aim with the head while `isEnabled`. A turn made meanwhile is ignored. */
export function useHeadTracking({ aimStore, keyframe, zoom }: PhotoAim, isEnabled: boolean): void {
  const { motionSensor } = useServices()
  const isForeground = useIsForeground()
  const { width, height } = keyframe

  useEffect(() => {
    if (!isEnabled || !isForeground) return
    let previousDirection: HeadDirection | null = null
    return motionSensor.subscribeToDirection((direction) => {
      const turn = { from: previousDirection ?? direction, to: direction }
      aimStore.setState((aim) => moveAim(aim, turn, { width, height, zoom }))
      previousDirection = direction
    })
  }, [isEnabled, isForeground, motionSensor, aimStore, width, height, zoom])
}
