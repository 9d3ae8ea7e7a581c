import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { type ScanSnapshot, summarizeSnapshot } from '@domain/spatial/scanSnapshot'

import { CoverageRing } from './CoverageRing'

interface ResumeScanPanelProps {
  snapshot: ScanSnapshot
  onResume(): void
  onRestart(): void
}

export function ResumeScanPanel({
  snapshot,
  onResume,
  onRestart
}: ResumeScanPanelProps): ReactNode {
  const { t } = useTranslation('spatial', { keyPrefix: 'mapping' })
  const progress = { ...summarizeSnapshot(snapshot), currentSectorIndex: null }
  const footer = (
    <>
      <Button size="large" label={t('resume.confirm')} onPress={onResume} />
      <Button variant="secondary" label={t('resume.restart')} onPress={onRestart} />
    </>
  )

  return (
    <CameraPanel footer={footer}>
      <View className="flex-row items-center gap-4">
        <CoverageRing scanMode={snapshot.scanMode} progress={progress} />
        <PanelHeading title={t('resume.title')} message={t('resume.message')} />
      </View>
    </CameraPanel>
  )
}
