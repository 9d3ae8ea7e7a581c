import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { GestureSurface } from '@/components/core/GestureSurface'
import { Illustration } from '@/components/core/Illustration'
import { overlayStyles } from '@/components/core/overlayStyles'
import { StatusPill } from '@/components/core/StatusPill'
import { playSuccessHaptic } from '@/lib/feedback/haptics'
import { useViewSize } from '@/lib/layout/useViewSize'
import { findMarkerAtPoint } from '@/lib/spatial/layOutMarkers'
import { type ArSession, getUnavailableReason } from '@/lib/spatial/useArSession'
import { useServices } from '@/services/services'
import type { Marker, NormalizedPoint, Point3, TrackingState } from '@domain/spatial/types'

import { OffScreenArrow } from './OffScreenArrow'
import { Reticle } from './Reticle'
import { TagViewfinder } from './TagViewfinder'
import { UNAVAILABLE_ICONS } from './useUnavailableContent'

const NO_MARKERS: Marker[] = []

interface ArViewProps {
  session: ArSession
  markers?: Marker[]
  /** Enlarges the drawn markers, but not the targets of `onMarkerPress`. */
  markerScale?: number
  /** A tag-frame position that an arrow points to while it is off screen. */
  guideTarget?: Point3 | null
  hasReticle?: boolean
  isPointCloudVisible?: boolean
  /** Called only while aligned. */
  onTap?(point: NormalizedPoint): void
  /** Called instead of `onTap` for a tap on a marker's head. */
  onMarkerPress?(markerId: string): void
}

function TrackingAdvice({ trackingState }: { trackingState: TrackingState }): ReactNode {
  const { t } = useTranslation('spatial')
  const insets = useSafeAreaInsets()
  if (trackingState === 'normal' || trackingState === 'initializing') return null
  return (
    <View className="absolute inset-x-4 top-[70px] items-center" style={{ marginTop: insets.top }}>
      <StatusPill icon={Alert02Icon} color="caution" label={t(`tracking.${trackingState}`)} />
    </View>
  )
}

/** The live camera of `session`. It fills its parent. */
export function ArView({
  session,
  markers = NO_MARKERS,
  markerScale = 1,
  guideTarget,
  hasReticle = false,
  isPointCloudVisible = false,
  onTap,
  onMarkerPress
}: ArViewProps): ReactNode {
  const { ArCamera } = useServices().ar
  const { size, onLayout } = useViewSize()
  const { controller, equipment, status, isAligned, getCameraView } = session
  const isFindingTag = status.type === 'searching' || status.type === 'aligning'
  const unavailableReason = getUnavailableReason(status)

  useEffect(() => {
    if (isAligned) playSuccessHaptic()
  }, [isAligned])

  function handleTap(point: NormalizedPoint): void {
    const view = getCameraView()
    if (!view) return
    const marker = findMarkerAtPoint(markers, view, point)
    if (marker && onMarkerPress) onMarkerPress(marker.id)
    else onTap?.(point)
  }

  return (
    <View className="absolute inset-0" onLayout={onLayout}>
      {(isFindingTag || isAligned) && (
        <GestureSurface size={size} onTap={handleTap}>
          <ArCamera
            {...controller.cameraProps}
            equipmentId={equipment.id}
            originPose={status.type === 'aligned' ? status.alignment.originPose : null}
            markers={markers}
            markerScale={markerScale}
            isPointCloudVisible={isPointCloudVisible}
          />
        </GestureSurface>
      )}
      <View
        className="absolute inset-0 items-center justify-center"
        style={overlayStyles.ignoreTouches}
      >
        {unavailableReason && (
          <View className="mb-40">
            <Illustration icon={UNAVAILABLE_ICONS[unavailableReason]} tone="caution" />
          </View>
        )}
        {isFindingTag && <TagViewfinder controller={controller} />}
        {isAligned && hasReticle && <Reticle />}
        {isAligned && guideTarget && (
          <OffScreenArrow getCameraView={getCameraView} target={guideTarget} />
        )}
        <TrackingAdvice trackingState={session.trackingState} />
      </View>
    </View>
  )
}
