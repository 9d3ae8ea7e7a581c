import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { GestureSurface } from '@/components/core/GestureSurface'
import { overlayStyles } from '@/components/core/overlayStyles'
import { Text } from '@/components/core/Text'
import { DEFAULT_FRAMING } from '@/lib/spatial/framing'
import { calculateViewBox, createPlanDrawing, findPlanSurface } from '@/lib/spatial/planLayout'
import { usePanZoom } from '@/lib/spatial/usePanZoom'
import { useViewChange } from '@/lib/spatial/useViewChange'
import { useTheme } from '@/lib/theme/useTheme'
import { createOrbitView, type Orbit } from '@domain/spatial/orbit'
import { createPlan, PLAN_CELL_SIZE_M, type PlanBounds, projectToPlan } from '@domain/spatial/plan'
import type { NormalizedPoint, Point3 } from '@domain/spatial/types'

import { ZoomButtons } from './CornerButtons'
import { MarkerOverlay } from './MarkerOverlay'
import type { ModeProps } from './modeProps'

const GRID_SPACING_M = 0.5
const DOT_SIZE_M = PLAN_CELL_SIZE_M * 0.6
/** Large enough for neighbouring dots to merge into the equipment's outline. */
const SILHOUETTE_DOT_SIZE_M = PLAN_CELL_SIZE_M * 2.5
/** A camera at exactly 90° would have no heading. */
const OVERHEAD_ORBIT: Orbit = { azimuthDeg: 0, elevationDeg: 89.9, distanceM: 3 }

function listGridOffsets(startM: number, lengthM: number): number[] {
  const firstIndex = Math.ceil(startM / GRID_SPACING_M)
  const lineCount = Math.ceil(lengthM / GRID_SPACING_M)
  return Array.from({ length: lineCount }, (_, index) => (firstIndex + index) * GRID_SPACING_M)
}

function createGridPath({ x, y, width, height }: PlanBounds): string {
  const columns = listGridOffsets(x, width).map((offsetM) => `M${offsetM} ${y}v${height}`)
  const rows = listGridOffsets(y, height).map((offsetM) => `M${x} ${offsetM}h${width}`)
  return [...columns, ...rows].join('')
}

export function PlanMode({
  map,
  markers,
  size,
  hasControls,
  onMarkerPress,
  onSurfacePress,
  onViewChange
}: ModeProps): ReactNode {
  const { t } = useTranslation('viewer')
  const { colors } = useTheme()
  const plan = useMemo(() => createPlan(map), [map])
  const { bounds, bandPaths, planePath, topHeightM } = useMemo(() => {
    const markerPoints = markers.map(({ position }) => projectToPlan(position, map.gravity))
    return createPlanDrawing(plan, markerPoints)
  }, [map, markers, plan])
  const { framing, panBy, zoomBy } = usePanZoom(size, size, DEFAULT_FRAMING)
  const viewBox = calculateViewBox(bounds, size, framing)
  const pointsPerM = size.width / viewBox.width
  const overheadView = useMemo(() => createOrbitView(map, OVERHEAD_ORBIT, size), [map, size])
  useViewChange(overheadView.pose, onViewChange)

  function projectPosition(position: Point3): NormalizedPoint {
    const { x, y } = projectToPlan(position, map.gravity)
    return { x: (x - viewBox.x) / viewBox.width, y: (y - viewBox.y) / viewBox.height }
  }

  return (
    <>
      <GestureSurface
        size={size}
        onDrag={framing.zoom > 1 ? panBy : undefined}
        onPinch={zoomBy}
        onTap={(point) => onSurfacePress?.(findPlanSurface(map, { viewBox, topHeightM }, point))}
      >
        <View accessible role="img" aria-label={t('planLabel')} style={overlayStyles.ignoreTouches}>
          <Svg {...size} viewBox={`${viewBox.x} ${viewBox.y} ${viewBox.width} ${viewBox.height}`}>
            <Path
              d={createGridPath(viewBox)}
              stroke={colors['surface-muted']}
              strokeWidth={1 / pointsPerM}
            />
            <Path
              d={planePath}
              fill="none"
              stroke={colors['foreground-muted']}
              strokeOpacity={0.5}
              strokeWidth={1 / pointsPerM}
            />
            <Path
              d={bandPaths.slice(1).join('')}
              stroke={colors.brand}
              strokeWidth={SILHOUETTE_DOT_SIZE_M}
              strokeLinecap="round"
            />
            {bandPaths.map((path, bandIndex) => (
              <Path
                key={bandIndex}
                d={path}
                stroke={colors.primary}
                strokeOpacity={(bandIndex + 1) / bandPaths.length}
                strokeWidth={DOT_SIZE_M}
                strokeLinecap="round"
              />
            ))}
          </Svg>
          <View className="absolute left-4 top-3">
            <Text variant="caption" color="foreground-muted">
              {t('scale', { lengthM: GRID_SPACING_M })}
            </Text>
            <View
              className="h-1.5 border-x border-b border-foreground-muted"
              style={{ width: GRID_SPACING_M * pointsPerM }}
            />
          </View>
        </View>
      </GestureSurface>
      <MarkerOverlay
        markers={markers}
        size={size}
        projectPosition={projectPosition}
        onMarkerPress={onMarkerPress}
      />
      {hasControls && <ZoomButtons onZoom={zoomBy} />}
    </>
  )
}
