import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Box3 } from 'three/src/math/Box3.js'
import { Vector3 } from 'three/src/math/Vector3.js'

import { GestureSurface } from '@/components/core/GestureSurface'
import { overlayStyles } from '@/components/core/overlayStyles'
import { useViewChange } from '@/lib/spatial/useViewChange'
import { getCoverKeyframe } from '@domain/spatial/mapFile'
import {
  calculateOrbit,
  clampOrbit,
  createOrbitView,
  type OrbitTarget
} from '@domain/spatial/orbit'
import { toVector3 } from '@domain/spatial/pose'
import { createRay, projectPoint } from '@domain/spatial/projection'
import { castRayAtMap } from '@domain/spatial/rayCast'
import { IDENTITY_POSE, type Marker, type SpatialMapFile } from '@domain/spatial/types'

import { ZoomButtons } from './CornerButtons'
import { MapScene } from './MapScene'
import { MarkerOverlay } from './MarkerOverlay'
import type { ModeProps } from './modeProps'

const ROTATION_DEG_PER_POINT = 0.4
/** Further back than the expert stood, which leaves space for marker heads and controls. */
const INITIAL_DISTANCE_RATIO = 1.1

/** The scan's centre is on a surface, so the orbit turns about the middle of all known positions. */
function createOrbitTarget(
  { center, gravity }: SpatialMapFile,
  markers: readonly Marker[]
): OrbitTarget {
  const positions = [IDENTITY_POSE.position, center, ...markers.map(({ position }) => position)]
  const bounds = new Box3().setFromPoints(positions.map(toVector3))
  return { center: bounds.getCenter(new Vector3()), gravity }
}

export function OrbitMode({
  map,
  markers,
  size,
  hasControls,
  onMarkerPress,
  onSurfacePress,
  onViewChange
}: ModeProps): ReactNode {
  const { t } = useTranslation('viewer')
  const [target] = useState(() => createOrbitTarget(map, markers))
  const [orbit, setOrbit] = useState(() => {
    const coverOrbit = calculateOrbit(target, getCoverKeyframe(map).pose.position)
    return clampOrbit({ ...coverOrbit, distanceM: coverOrbit.distanceM * INITIAL_DISTANCE_RATIO })
  })
  const view = useMemo(() => createOrbitView(target, orbit, size), [target, orbit, size])
  useViewChange(view.pose, onViewChange)

  function rotateBy(changeX: number, changeY: number): void {
    setOrbit(({ azimuthDeg, elevationDeg, distanceM }) =>
      clampOrbit({
        azimuthDeg: azimuthDeg - changeX * ROTATION_DEG_PER_POINT,
        elevationDeg: elevationDeg + changeY * ROTATION_DEG_PER_POINT,
        distanceM
      })
    )
  }

  function zoomBy(factor: number): void {
    setOrbit((current) => clampOrbit({ ...current, distanceM: current.distanceM / factor }))
  }

  return (
    <>
      <GestureSurface
        size={size}
        onDrag={rotateBy}
        onPinch={zoomBy}
        onTap={(point) => onSurfacePress?.(castRayAtMap(createRay(view, point), map))}
      >
        <View
          accessible
          role="img"
          aria-label={t('modelLabel')}
          className="flex-1"
          style={overlayStyles.ignoreTouches}
        >
          <MapScene map={map} view={view} />
        </View>
      </GestureSurface>
      <MarkerOverlay
        markers={markers}
        size={size}
        projectPosition={(position) => projectPoint(view, position)}
        onMarkerPress={onMarkerPress}
      />
      {hasControls && <ZoomButtons onZoom={zoomBy} />}
    </>
  )
}
