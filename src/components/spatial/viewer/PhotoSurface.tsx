import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { type GestureHandlers, GestureSurface } from '@/components/core/GestureSurface'
import { overlayStyles } from '@/components/core/overlayStyles'
import { useMediaUri } from '@/lib/media/useMediaUri'
import { calculateImageFit, type Framing } from '@/lib/spatial/framing'
import type { ViewerMarker } from '@/lib/spatial/layOutMarkers'
import { mapImageToView, mapViewToImage, projectPoint } from '@domain/spatial/projection'
import type { Keyframe, NormalizedPoint, Point3, Size } from '@domain/spatial/types'

import { MarkerOverlay } from './MarkerOverlay'
import { ViewerLoadState } from './ViewerMessage'

const BACKDROP_BLUR_RADIUS = 30
const BACKDROP_OPACITY = 0.45

/** `onTap` receives a point of the image. */
interface PhotoSurfaceProps extends GestureHandlers {
  keyframe: Keyframe
  markers: readonly ViewerMarker[]
  markerScale?: number
  size: Size
  framing: Framing
  label: string
  onMarkerPress?(markerId: string): void
  /** Replaces `onTap` for a tap beside the image. */
  onOutsidePress?(): void
}

function isInsideImage({ x, y }: NormalizedPoint): boolean {
  return x >= 0 && x <= 1 && y >= 0 && y <= 1
}

export function PhotoSurface({
  keyframe,
  markers,
  markerScale,
  size,
  framing,
  label,
  onMarkerPress,
  onOutsidePress,
  onTap,
  ...gestureHandlers
}: PhotoSurfaceProps): ReactNode {
  const { t } = useTranslation('viewer')
  const uri = useMediaUri(keyframe.mediaKey)
  const fit = calculateImageFit(keyframe, size, framing)
  const { left, top, width, height } = fit

  function projectPosition(position: Point3): NormalizedPoint | null {
    const imagePoint = projectPoint(keyframe, position)
    return imagePoint && isInsideImage(imagePoint) ? mapImageToView(imagePoint, fit) : null
  }

  function handleTap(viewPoint: NormalizedPoint): void {
    const imagePoint = mapViewToImage(viewPoint, fit)
    if (isInsideImage(imagePoint)) onTap?.(imagePoint)
    else onOutsidePress?.()
  }

  if (uri.status !== 'ready') {
    return <ViewerLoadState loadable={uri} offlineMessage={t('photoOffline')} />
  }
  return (
    <>
      <GestureSurface size={size} onTap={onTap && handleTap} {...gestureHandlers}>
        <View className="flex-1 overflow-hidden" style={overlayStyles.ignoreTouches}>
          {framing.zoom < 1 && (
            <Image
              accessibilityLabel=""
              source={uri.data}
              blurRadius={BACKDROP_BLUR_RADIUS}
              style={[StyleSheet.absoluteFill, { opacity: BACKDROP_OPACITY }]}
            />
          )}
          <Image
            accessible
            accessibilityLabel={label}
            source={uri.data}
            contentFit="fill"
            allowDownscaling={false}
            style={{ position: 'absolute', left, top, width, height }}
          />
        </View>
      </GestureSurface>
      <MarkerOverlay
        markers={markers}
        markerScale={markerScale}
        size={size}
        projectPosition={projectPosition}
        onMarkerPress={onMarkerPress}
      />
    </>
  )
}
