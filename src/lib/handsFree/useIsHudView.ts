import { useEffect, useState } from 'react'

import type { ArSession } from '@/lib/spatial/useArSession'

import { useIsHandsFree } from './handsFreeMode'

/** Follows `useIsHandsFree` with the camera released, because two AR views must never overlap. */
export function useIsHudView({ runWithCameraReleased }: ArSession): boolean {
  const isHandsFree = useIsHandsFree()
  const [isHudView, setIsHudView] = useState(isHandsFree)

  useEffect(() => {
    if (isHudView !== isHandsFree) void runWithCameraReleased(async () => setIsHudView(isHandsFree))
  }, [isHudView, isHandsFree, runWithCameraReleased])

  return isHudView
}
