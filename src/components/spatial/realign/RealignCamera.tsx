import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/core/IconButton'
import { Notice } from '@/components/core/Notice'
import { ArStatusPanel } from '@/components/spatial/ArStatusPanel'
import { ArStatusPill } from '@/components/spatial/ArStatusPill'
import { ArView } from '@/components/spatial/ArView'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import { useBackButton } from '@/lib/navigation/useBackButton'
import { createRealignMarkers, type ReferencePair } from '@/lib/spatial/realign/referencePoints'
import { useTagMeasurement } from '@/lib/spatial/realign/useTagMeasurement'
import { useArSession } from '@/lib/spatial/useArSession'
import type { Equipment } from '@domain/equipment/types'
import type { PublishedStep } from '@domain/procedures/types'
import { transformPoint } from '@domain/spatial/pose'

import { MeasurePanel } from './MeasurePanel'
import { ReviewPanel } from './ReviewPanel'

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
      isCameraOff={session.isUnavailable}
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
