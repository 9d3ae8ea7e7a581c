import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { Notice } from '@/components/core/Notice'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { showToast } from '@/lib/feedback/toast'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { useCallable } from '@/lib/query/useCallable'
import { useIsOnline } from '@/state/connectionStore'
import { saveTagPoseCallable, type SaveTagPoseRequest } from '@domain/spatial/callables'

interface ReviewPanelProps {
  request: SaveTagPoseRequest
  onRetry(): void
}

export function ReviewPanel({ request, onRetry }: ReviewPanelProps): ReactNode {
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
