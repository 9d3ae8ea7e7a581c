import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon'
import Target02Icon from '@hugeicons/core-free-icons/Target02Icon'
import { useKeepAwake } from 'expo-keep-awake'
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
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
import { ScanModePanel } from './ScanModePanel'
import { ScanPanel } from './ScanPanel'

interface DiscardRequest {
  reason: 'leave' | 'restart'
  onConfirm(): void
}

function MappingPanel({ session, mapping }: { session: ArSession; mapping: Mapping }): ReactNode {
  const { t } = useTranslation('spatial')
  const { id, spatialMapId } = session.equipment
  const hasMap = useUnsentMap(id) !== null || spatialMapId !== null
  const { scanMode, progress } = mapping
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

  if (session.isUnavailable) return statusPanel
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
  const navigation = useNavigation()
  const session = useArSession(equipment)
  const mapping = useMapping(session)
  const [discardRequest, setDiscardRequest] = useState<DiscardRequest | null>(null)
  const { scanMode, progress, isSaved } = mapping
  const coverage = progress?.coverage ?? 0

  useKeepAwake(undefined, { suppressDeactivateWarnings: true })
  usePreventRemove(coverage > 0 && !isSaved, ({ data }) =>
    setDiscardRequest({ reason: 'leave', onConfirm: () => navigation.dispatch(data.action) })
  )
  useEffect(() => {
    if (isSaved) navigateBack()
  }, [isSaved])

  function requestRestart(): void {
    if (coverage === 0) mapping.discardScan()
    else setDiscardRequest({ reason: 'restart', onConfirm: mapping.discardScan })
  }

  function confirmDiscard(): void {
    setDiscardRequest(null)
    discardRequest?.onConfirm()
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
      <MappingPanel session={session} mapping={mapping} />
      {discardRequest && (
        <ConfirmSheet
          title={t(`mapping.${discardRequest.reason}.title`)}
          message={t('mapping.discardMessage', { coverage })}
          confirm={{
            label: t(`mapping.${discardRequest.reason}.confirm`),
            variant: 'danger',
            onPress: confirmDiscard
          }}
          cancelLabel={t('mapping.keepScanning')}
          onClose={() => setDiscardRequest(null)}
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
