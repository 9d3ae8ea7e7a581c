import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon'
import Target02Icon from '@hugeicons/core-free-icons/Target02Icon'
import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { ConfirmSheet } from '@/components/core/ConfirmSheet'
import { IconButton } from '@/components/core/IconButton'
import { ArStatusPanel } from '@/components/spatial/ArStatusPanel'
import { ArStatusPill } from '@/components/spatial/ArStatusPill'
import { ArView } from '@/components/spatial/ArView'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { CameraCloseButton, CameraPlaceholder } from '@/components/spatial/CameraPlaceholder'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { useEquipment } from '@/lib/equipment/useEquipment'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { type Mapping, useMapping } from '@/lib/spatial/mapping/useMapping'
import { type ArSession, useArSession } from '@/lib/spatial/useArSession'
import { useUnsentMap } from '@/lib/spatial/useSpatialMap'
import type { Equipment } from '@domain/equipment/types'
import { VIEW_CENTER } from '@domain/spatial/projection'

import { GuidancePill } from './GuidancePill'
import { LeaveScanGuard } from './LeaveScanGuard'
import { NoArPanel } from './NoArPanel'
import { ResumeScanPanel } from './ResumeScanPanel'
import { ScanModePanel } from './ScanModePanel'
import { ScanPanel } from './ScanPanel'

interface MappingPanelProps {
  session: ArSession
  mapping: Mapping
  onRestart(): void
}

function MappingPanel({ session, mapping, onRestart }: MappingPanelProps): ReactNode {
  const { t } = useTranslation('spatial')
  const { id, spatialMapId } = session.equipment
  const hasMap = useUnsentMap(id) !== null || spatialMapId !== null
  const { storedScan, scanMode, progress } = mapping
  const saveButton = progress && (
    <Button
      size="large"
      label={t('mapping.save')}
      disabled={!progress.canSave}
      isLoading={mapping.isSaving || mapping.isSaved}
      onPress={mapping.saveScan}
    />
  )
  const statusPanel = (
    <ArStatusPanel session={session}>{progress?.canSave && saveButton}</ArStatusPanel>
  )

  if (session.status.type === 'unsupported') return <NoArPanel equipmentId={id} hasMap={hasMap} />
  if (session.isUnavailable) return statusPanel
  if (storedScan === undefined) return null
  if (storedScan) {
    return (
      <ResumeScanPanel snapshot={storedScan} onResume={mapping.resumeScan} onRestart={onRestart} />
    )
  }
  if (!scanMode) return <ScanModePanel hasMap={hasMap} onStart={mapping.selectScanMode} />
  if (!session.isAligned) return statusPanel
  if (progress) return <ScanPanel scanMode={scanMode} progress={progress} saveButton={saveButton} />
  return (
    <CameraPanel>
      <PanelHeading title={t('mapping.center.title')} message={t(`mapping.center.${scanMode}`)} />
      <Button
        variant="secondary"
        size="large"
        icon={Target02Icon}
        label={t('mapping.center.useReticle')}
        onPress={() => mapping.startScan(VIEW_CENTER)}
      />
    </CameraPanel>
  )
}

function MappingCamera({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation('spatial')
  const session = useArSession(equipment)
  const mapping = useMapping(session)
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false)
  const { scanMode, progress, coverage, isSaved } = mapping

  useEffect(() => {
    if (isSaved) navigateBack()
  }, [isSaved])

  function requestRestart(): void {
    if (coverage === 0) mapping.discardScan()
    else setIsConfirmingRestart(true)
  }

  function confirmRestart(): void {
    setIsConfirmingRestart(false)
    mapping.discardScan()
  }

  const camera = (
    <>
      <ArView
        session={session}
        hasReticle={scanMode !== null && !progress}
        isPointCloudVisible={progress !== null}
        onTap={mapping.startScan}
      />
      {progress && session.isAligned && <GuidancePill guidance={progress.guidance} />}
    </>
  )
  const restartButton = scanMode && (
    <IconButton
      variant="overlay"
      icon={RefreshIcon}
      label={t('mapping.restart.confirm')}
      disabled={mapping.isSaving}
      onPress={requestRestart}
    />
  )
  const alignedLabel = progress ? t('mapping.status', { tagCode: equipment.tagCode }) : undefined

  return (
    <CameraLayout
      camera={camera}
      isCameraOff={session.isUnavailable}
      leading={<CameraCloseButton />}
      status={<ArStatusPill session={session} alignedLabel={alignedLabel} />}
      trailing={restartButton}
    >
      <MappingPanel session={session} mapping={mapping} onRestart={requestRestart} />
      <LeaveScanGuard mapping={mapping} />
      {isConfirmingRestart && (
        <ConfirmSheet
          title={t('mapping.restart.title')}
          message={t('mapping.discardMessage', { coverage })}
          confirm={{
            label: t('mapping.restart.confirm'),
            variant: 'danger',
            onPress: confirmRestart
          }}
          cancelLabel={t('mapping.keepScanning')}
          onClose={() => setIsConfirmingRestart(false)}
        />
      )}
    </CameraLayout>
  )
}

export function MappingScreen({ equipmentId }: { equipmentId: string }): ReactNode {
  const equipment = useEquipment(equipmentId)
  if (equipment.status !== 'ready') return <CameraPlaceholder loadable={equipment} />
  return <MappingCamera key={equipmentId} equipment={equipment.data} />
}
