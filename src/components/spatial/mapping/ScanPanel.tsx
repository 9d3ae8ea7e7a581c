import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Notice } from '@/components/core/Notice'
import { Thumbnail } from '@/components/media/Thumbnail'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import type { ScanProgress } from '@/lib/spatial/mapping/ScanRecorder'
import { MIN_SAVE_COVERAGE } from '@domain/spatial/coverage'
import { findMissingSide } from '@domain/spatial/scanGuidance'
import type { ScanMode } from '@domain/spatial/types'

import { CoverageRing } from './CoverageRing'

const STRIP_SLOT_COUNT = 5

/** Shows the latest keyframes. Empty slots keep the panel's height constant. */
function KeyframeStrip({ mediaKeys }: { mediaKeys: string[] }): ReactNode {
  const { t } = useTranslation('spatial')
  const latestKeys = mediaKeys.slice(-STRIP_SLOT_COUNT)
  return (
    <View
      accessible
      role="img"
      aria-label={t('mapping.photos', { count: mediaKeys.length })}
      className="flex-row gap-1.5"
    >
      {latestKeys.map((mediaKey) => (
        <Thumbnail key={mediaKey} mediaKey={mediaKey} className="h-[52px] w-auto flex-1" />
      ))}
      {Array.from({ length: STRIP_SLOT_COUNT - latestKeys.length }, (_, index) => (
        <View key={index} className="h-[52px] flex-1 rounded-control bg-surface-muted" />
      ))}
    </View>
  )
}

interface ScanPanelProps {
  scanMode: ScanMode
  progress: ScanProgress
  saveButton: ReactNode
}

export function ScanPanel({ scanMode, progress, saveButton }: ScanPanelProps): ReactNode {
  const { t } = useTranslation('spatial')
  const { canSave, coveredSectors, keyframes, keyframeError } = progress
  const missingSide = findMissingSide(scanMode, coveredSectors)

  function getHeading(): { title: string; message: string } {
    if (!canSave) {
      const message = t('mapping.needed', { minCoverage: MIN_SAVE_COVERAGE })
      return { title: t('mapping.keepScanning'), message }
    }
    return missingSide
      ? { title: t('mapping.enough'), message: t(`mapping.missing.${missingSide}`) }
      : { title: t('mapping.complete'), message: t('mapping.completeMessage') }
  }

  return (
    <CameraPanel footer={saveButton}>
      {keyframeError !== null && (
        <Notice
          tone="danger"
          title={t('mapping.photoFailed')}
          message={getErrorMessage(keyframeError)}
        />
      )}
      <View className="flex-row items-center gap-4">
        <CoverageRing scanMode={scanMode} progress={progress} />
        <PanelHeading {...getHeading()} />
      </View>
      <KeyframeStrip mediaKeys={keyframes.map(({ mediaKey }) => mediaKey)} />
    </CameraPanel>
  )
}
