import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Screen } from '@/components/core/Screen'
import type { ScreenHeaderProps } from '@/components/core/ScreenHeader'
import { Text } from '@/components/core/Text'
import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { useLayout } from '@/lib/layout/useLayout'
import {
  createRealignMarkers,
  type ReferencePair,
  type ReferencePoint
} from '@/lib/spatial/realign/referencePoints'
import { selectKeyframe } from '@/lib/spatial/selectKeyframe'
import type { PublishedStep } from '@domain/procedures/types'
import { canUseReferencePoints, MIN_REFERENCE_SEPARATION_M } from '@domain/spatial/movedTag'
import type { Point3, Pose, SpatialMapFile } from '@domain/spatial/types'

interface ReferencePickerProps {
  header: ScreenHeaderProps
  map: SpatialMapFile
  steps: PublishedStep[]
  onContinue(referencePair: ReferencePair): void
}

export function ReferencePicker({
  header,
  map,
  steps,
  onContinue
}: ReferencePickerProps): ReactNode {
  const { t } = useTranslation('spatial')
  const { isTablet } = useLayout()
  const [points, setPoints] = useState<ReferencePoint[]>([])
  const [problem, setProblem] = useState<'notMapped' | 'tooClose' | null>(null)
  const [shownPose, setShownPose] = useState<Pose>()
  const [first, second] = points
  const stage = (['first', 'second'] as const)[points.length] ?? 'ready'

  /** Once both points are chosen, another choice replaces the second. */
  function addPoint(point: ReferencePoint): void {
    const isTooClose = first && !canUseReferencePoints(first.position, point.position, map.gravity)
    setProblem(isTooClose ? 'tooClose' : null)
    if (!isTooClose) setPoints(first ? [first, point] : [point])
  }

  function handleSurfacePress(position: Point3 | null): void {
    const keyframe = map.keyframes.find(({ pose }) => pose === shownPose)
    if (position && keyframe) addPoint({ stepId: null, position, keyframe })
    else setProblem('notMapped')
  }

  function handleMarkerPress(markerId: string): void {
    const step = steps.find(({ id }) => id === markerId)
    if (!step) return
    const keyframe = selectKeyframe(map, step.anchor, step.keyframe)
    addPoint({ stepId: step.id, position: step.anchor, keyframe })
  }

  function clearPoints(): void {
    setPoints([])
    setProblem(null)
  }

  const message = problem ? (
    <Text role="alert" variant="secondary" color="danger" className="font-sans-medium">
      {t(`realign.choose.${problem}`)}
    </Text>
  ) : (
    t(`realign.choose.${stage}Message`, { minSeparationCm: MIN_REFERENCE_SEPARATION_M * 100 })
  )
  const footer = (
    <View className={isTablet ? 'flex-row items-center gap-6 py-1' : 'min-h-[142px] gap-3'}>
      <PanelHeading title={t(`realign.choose.${stage}`)} message={message} />
      <View className={isTablet ? 'w-80 flex-row gap-2' : 'flex-row gap-2'}>
        {first && (
          <Button
            size="large"
            variant="secondary"
            className="px-6"
            label={t('realign.choose.clear')}
            onPress={clearPoints}
          />
        )}
        <Button
          size="large"
          className="flex-1"
          label={t('realign.choose.continue')}
          disabled={!second}
          onPress={() => first && second && onContinue([first, second])}
        />
      </View>
    </View>
  )

  return (
    <Screen {...header} isScrollable={false} offlineMessage={t('realign.offline')} footer={footer}>
      <EquipmentViewer
        map={map}
        modes={['photo']}
        markers={createRealignMarkers(points, steps)}
        onMarkerPress={handleMarkerPress}
        onSurfacePress={handleSurfacePress}
        onViewChange={setShownPose}
      />
    </Screen>
  )
}
