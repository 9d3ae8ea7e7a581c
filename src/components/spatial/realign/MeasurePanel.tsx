import Target02Icon from '@hugeicons/core-free-icons/Target02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { KeyframePhoto } from '@/components/spatial/KeyframePhoto'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { createReferenceMarker, type ReferencePair } from '@/lib/spatial/realign/referencePoints'

const REFERENCE_PHOTO_ZOOM = 2

interface MeasurePanelProps {
  referencePair: ReferencePair
  index: 0 | 1
  onMeasure(): void
}

export function MeasurePanel({ referencePair, index, onMeasure }: MeasurePanelProps): ReactNode {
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
