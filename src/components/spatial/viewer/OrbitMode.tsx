import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { GestureSurface } from '@/components/spatial/GestureSurface'
import { overlayStyles } from '@/components/spatial/overlayStyles'
import { useViewChange } from '@/lib/spatial/useViewChange'
import { getCoverKeyframe } from '@domain/spatial/mapFile'
import { calculateOrbit, clampOrbit, createOrbitView } from '@domain/spatial/orbit'
import { createRay, projectPoint } from '@domain/spatial/projection'
import { castRayAtMap } from '@domain/spatial/rayCast'

import { ZoomButtons } from './CornerButtons'
import { MapScene } from './MapScene'
import { MarkerOverlay } from './MarkerOverlay'
import type { ModeProps } from './modeProps'

const ROTATION_DEG_PER_POINT = 0.4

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
  const [orbit, setOrbit] = useState(() =>
    clampOrbit(calculateOrbit(map, getCoverKeyframe(map).pose.position))
  )
  const view = useMemo(() => createOrbitView(map, orbit, size), [map, orbit, size])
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
