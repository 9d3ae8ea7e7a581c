import { useEffect, useEffectEvent } from 'react'

import type { Pose } from '@domain/spatial/types'

/** Calls `onViewChange` on mount and whenever the identity of `pose` changes. */
export function useViewChange(pose: Pose, onViewChange?: (pose: Pose) => void): void {
  const reportPose = useEffectEvent((changedPose: Pose) => void onViewChange?.(changedPose))
  useEffect(() => reportPose(pose), [pose])
}
