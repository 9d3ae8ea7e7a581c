import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import Target02Icon from '@hugeicons/core-free-icons/Target02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { Notice } from '@/components/core/Notice'
import { ArStatusPanel } from '@/components/spatial/ArStatusPanel'
import { ArStatusPill } from '@/components/spatial/ArStatusPill'
import { ArView } from '@/components/spatial/ArView'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { KeyframePhoto } from '@/components/spatial/KeyframePhoto'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { showToast } from '@/lib/feedback/toast'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { useBackButton } from '@/lib/navigation/useBackButton'
import { useCallable } from '@/lib/query/useCallable'
import {
  createRealignMarkers,
  createReferenceMarker,
  type ReferencePair
} from '@/lib/spatial/realign/referencePoints'
import { useTagMeasurement } from '@/lib/spatial/realign/useTagMeasurement'
import { useArSession } from '@/lib/spatial/useArSession'
import { useIsOnline } from '@/state/connectionStore'
import type { Equipment } from '@domain/equipment/types'
import type { PublishedStep } from '@domain/procedures/types'
import { saveTagPoseCallable, type SaveTagPoseRequest } from '@domain/spatial/callables'
import { transformPoint } from '@domain/spatial/pose'

const REFERENCE_PHOTO_ZOOM = 2

interface MeasurePanelProps {
  referencePair: ReferencePair
  index: 0 | 1
  onMeasure(): void
}

function MeasurePanel({ referencePair, index, onMeasure }: MeasurePanelProps): ReactNode {
  const { t } = useTranslation('spatial')
  const point = referencePair[index]
  const marker = createReferenceMarker(point, index)
  const { label } = marker
  const measureButton = (
    <Button
      size="large"
      variant="accent"
      icon={Target02Icon}
      label={t('realign.measure.action', { label })}
      onPress={onMeasure}
    />
  )

  return (
    <CameraPanel footer={measureButton}>
      <View className="flex-row items-center gap-3.5">
        <KeyframePhoto
          keyframe={point.keyframe}
          markers={[{ ...marker, variant: 'pending' }]}
          zoom={REFERENCE_PHOTO_ZOOM}
          className="h-[136px] w-[42%] rounded-control"
        />
        <PanelHeading
          title={t('realign.measure.title', { label })}
          message={t('realign.measure.message')}
        />
      </View>
    </CameraPanel>
  )
}

interface ReviewPanelProps {
  request: SaveTagPoseRequest
  onRetry(): void
}

function ReviewPanel({ request, onRetry }: ReviewPanelProps): ReactNode {
  const { t } = useTranslation(['spatial', 'common'])
  const isOnline = useIsOnline()
  const saveTagPose = useCallable(saveTagPoseCallable, {
    onSuccess() {
      showToast({ message: t('realign.saved') })
      navigateBack()
    }
  })
  const actions = (
    <View className="flex-row gap-2">
      <Button
        size="large"
        variant="secondary"
        label={t('realign.review.again')}
        onPress={onRetry}
      />
      <Button
        size="large"
        className="flex-1"
        label={t('common:save')}
        disabled={!isOnline}
        isLoading={saveTagPose.isPending}
        onPress={() => saveTagPose.mutate(request)}
      />
    </View>
  )

  return (
    <CameraPanel footer={actions}>
      <PanelHeading title={t('realign.review.title')} message={t('realign.review.message')} />
      {!isOnline && <Notice tone="caution" title={t('realign.offline')} />}
    </CameraPanel>
  )
}

interface RealignCameraProps {
  equipment: Equipment
  referencePair: ReferencePair
  steps: PublishedStep[]
  onBack(): void
}

export function RealignCamera({
  equipment,
  referencePair,
  steps,
  onBack
}: RealignCameraProps): ReactNode {
  const { t } = useTranslation('spatial')
  const session = useArSession(equipment, { isMovedTagAllowed: true })
  const { state, measurePoint, resetMeasurement } = useTagMeasurement(session, referencePair)
  useBackButton(onBack)

  const isReviewing = state.step === 'review'
  const markers = isReviewing
    ? createRealignMarkers(referencePair, steps).map((marker) => ({
        ...marker,
        position: transformPoint(marker.position, state.correction)
      }))
    : []
  const alignedLabel = t('realign.status', { tagCode: equipment.tagCode })
  const backButton = (
    <IconButton
      variant="overlay"
      icon={ArrowLeft01Icon}
      label={t('realign.backToSpots')}
      onPress={onBack}
    />
  )

  return (
    <CameraLayout
      camera={<ArView session={session} markers={markers} hasReticle={!isReviewing} />}
      leading={backButton}
      status={<ArStatusPill session={session} alignedLabel={alignedLabel} />}
    >
      <ArStatusPanel session={session} />
      {state.errorMessage && <Notice tone="danger" title={state.errorMessage} />}
      {session.isAligned && !isReviewing && (
        <MeasurePanel
          referencePair={referencePair}
          index={state.step === 'first' ? 0 : 1}
          onMeasure={measurePoint}
        />
      )}
      {isReviewing && (
        <ReviewPanel
          request={{ equipmentId: equipment.id, tagPose: state.tagPose }}
          onRetry={resetMeasurement}
        />
      )}
    </CameraLayout>
  )
}
