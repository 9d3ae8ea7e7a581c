import { type ReactNode, useEffect } from 'react'
import { useWindowDimensions } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'

import { KeyframePhoto } from '@/components/spatial/KeyframePhoto'
import type { HudMarkers } from '@/lib/handsFree/createHudMarkers'
import { useHeadTracking } from '@/lib/handsFree/useHeadTracking'
import type { PhotoAim } from '@/lib/handsFree/usePhotoAim'
import { useKeyframePrefetch } from '@/lib/spatial/useKeyframePrefetch'
import { calculateCoverFit, VIEW_CENTER } from '@domain/spatial/projection'

interface PannedPhotoProps extends HudMarkers {
  photo: PhotoAim
  isTrackingHead: boolean
  onTap?(): void
}

/** Slides the whole photo, so that any point of it, also on its edge, can reach the centre. */
export function PannedPhoto({
  photo,
  markers,
  markerScale,
  isTrackingHead,
  onTap
}: PannedPhotoProps): ReactNode {
  const { keyframe, zoom, aimStore } = photo
  const { width, height } = calculateCoverFit(keyframe, useWindowDimensions(), { zoom })
  const aim = useSharedValue(aimStore.getState())
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -aim.get().x * width }, { translateY: -aim.get().y * height }]
  }))

  useKeyframePrefetch(photo.map.keyframes)
  useHeadTracking(photo, isTrackingHead)
  useEffect(() => aimStore.subscribe((point) => aim.set(point)), [aimStore, aim])

  return (
    <Animated.View
      style={[{ position: 'absolute', left: '50%', top: '50%', width, height }, animatedStyle]}
    >
      <KeyframePhoto
        keyframe={keyframe}
        markers={markers}
        markerScale={markerScale}
        focus={VIEW_CENTER}
        onTap={onTap}
      />
    </Animated.View>
  )
}
