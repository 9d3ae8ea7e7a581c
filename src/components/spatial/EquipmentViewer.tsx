import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { overlayStyles } from '@/components/core/overlayStyles'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { showToast } from '@/lib/feedback/toast'
import type { ViewerMarker } from '@/lib/spatial/layOutMarkers'
import { getCoverKeyframe } from '@domain/spatial/mapFile'
import type { Keyframe, Size, SpatialMapFile } from '@domain/spatial/types'

import type { ViewerHandlers } from './viewer/modeProps'
import { OrbitMode } from './viewer/OrbitMode'
import { PhotoMode } from './viewer/PhotoMode'
import { PlanMode } from './viewer/PlanMode'
import { SceneErrorBoundary } from './viewer/SceneErrorBoundary'
import { ViewerFrame } from './viewer/ViewerFrame'

export type ViewerMode = 'photo' | '2d' | '3d'

const ALL_MODES: ViewerMode[] = ['photo', '2d', '3d']
const MODE_OPTION_WIDTH = 72

interface EquipmentViewerProps extends ViewerHandlers {
  map: SpatialMapFile
  markers?: readonly ViewerMarker[]
  /** Photo mode turns to the best photo of this marker whenever the id changes. */
  focusedMarkerId?: string | null
  /** The focused step's own keyframe, which is preferred to the map's photos. */
  closeUp?: Keyframe | null
  modes?: readonly ViewerMode[]
  /** Defaults to the first of `modes`. */
  initialMode?: ViewerMode
  hasControls?: boolean
  /** Replaces the default `flex-1`. */
  className?: string
}

/** A saved map with markers, as photos, a plan or a 3D model. */
export function EquipmentViewer({
  map,
  markers = [],
  focusedMarkerId = null,
  closeUp = null,
  modes = ALL_MODES,
  initialMode = modes[0] ?? 'photo',
  hasControls = true,
  className,
  ...handlers
}: EquipmentViewerProps): ReactNode {
  const { t } = useTranslation('viewer')
  const [selectedMode, setSelectedMode] = useState(initialMode)
  const [hasSceneFailed, setHasSceneFailed] = useState(false)
  const resolveMode = (requestedMode: ViewerMode): ViewerMode =>
    requestedMode === '3d' && hasSceneFailed ? '2d' : requestedMode
  const mode = resolveMode(selectedMode)
  const availableModes = [...new Set(modes.map(resolveMode))]

  function handleSceneError(): void {
    setHasSceneFailed(true)
    showToast({ type: 'info', message: t('modelUnavailable') })
  }

  function renderMode(size: Size): ReactNode {
    const modeProps = { map, markers, size, hasControls, ...handlers }
    switch (mode) {
      case 'photo':
        return (
          <PhotoMode
            key={getCoverKeyframe(map).mediaKey}
            focusedMarkerId={focusedMarkerId}
            closeUp={closeUp}
            {...modeProps}
          />
        )
      case '2d':
        return <PlanMode {...modeProps} />
      case '3d':
        return (
          <SceneErrorBoundary onError={handleSceneError}>
            <OrbitMode {...modeProps} />
          </SceneErrorBoundary>
        )
    }
  }

  return (
    <ViewerFrame className={className}>
      {(size) => (
        <>
          {renderMode(size)}
          {hasControls && availableModes.length > 1 && (
            <View
              className="absolute inset-x-16 bottom-[11px] items-center"
              style={overlayStyles.touchChildrenOnly}
            >
              <View
                className="max-w-full"
                style={{ width: availableModes.length * MODE_OPTION_WIDTH }}
              >
                <SegmentedControl<ViewerMode>
                  label={t('modeLabel')}
                  options={availableModes.map((value) => ({ value, label: t(`modes.${value}`) }))}
                  value={mode}
                  onChange={setSelectedMode}
                />
              </View>
            </View>
          )}
        </>
      )}
    </ViewerFrame>
  )
}
