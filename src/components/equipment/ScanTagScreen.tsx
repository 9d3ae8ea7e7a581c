import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import CameraOff01Icon from '@hugeicons/core-free-icons/CameraOff01Icon'
import QrCodeIcon from '@hugeicons/core-free-icons/QrCodeIcon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon'
import { Redirect, router, useIsFocused } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { EmptyState } from '@/components/core/EmptyState'
import { IconTile } from '@/components/core/IconTile'
import { StatusPill } from '@/components/core/StatusPill'
import { CameraLayout } from '@/components/spatial/CameraLayout'
import { CameraPanel } from '@/components/spatial/CameraPanel'
import { CameraCloseButton } from '@/components/spatial/CameraPlaceholder'
import { PanelHeading } from '@/components/spatial/PanelHeading'
import { useTagScan } from '@/lib/equipment/useTagScan'
import { usePermission } from '@/lib/permissions/usePermission'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { useServices } from '@/services/services'
import type { TagScannerProps } from '@/services/tagScanner'
import { useIsOnline } from '@/state/connectionStore'

import { EquipmentPickerSheet } from './EquipmentPickerSheet'

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-sheet border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-sheet border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-sheet border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-sheet border-b-4 border-r-4'
]

const STATUS_STYLES = {
  searching: { icon: QrCodeIcon, tone: 'neutral' },
  loading: { icon: Tick02Icon, tone: 'success' },
  not_a_tag: { icon: Alert02Icon, tone: 'caution' },
  unknown_tag: { icon: Alert02Icon, tone: 'caution' },
  offline: { icon: WifiDisconnected01Icon, tone: 'caution' },
  error: { icon: Alert02Icon, tone: 'danger' }
} as const

function ScannerView({ onScan }: TagScannerProps): ReactNode {
  const { TagScanner } = useServices()

  return (
    <>
      <TagScanner onScan={onScan} />
      <View className="pointer-events-none absolute inset-0 items-center justify-center pb-24">
        <View className="aspect-square h-1/3 max-h-64">
          {CORNER_CLASSES.map((className) => (
            <View
              key={className}
              className={mergeClasses('absolute h-14 w-14 border-accent', className)}
            />
          ))}
        </View>
      </View>
    </>
  )
}

export function ScanTagScreen(): ReactNode {
  const { t } = useTranslation(['equipment', 'common'])
  const { permissions } = useServices()
  const permission = usePermission('camera')
  const isFocused = useIsFocused()
  const isOnline = useIsOnline()
  const { status, handleScan } = useTagScan()
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  if (status.type === 'found') return <Redirect href={`/equipment/${status.equipmentId}`} />

  const isDenied = permission === 'denied'
  const isScanning = permission === 'granted' && isFocused && !isPickerOpen
  const deniedState = (
    <EmptyState
      icon={CameraOff01Icon}
      tone="caution"
      title={t('scan.cameraDenied.title')}
      message={t('scan.cameraDenied.message')}
    />
  )
  const listButton = (
    <Button
      variant="secondary"
      label={t('scan.chooseFromList')}
      onPress={() => setIsPickerOpen(true)}
    />
  )

  return (
    <CameraLayout
      camera={isDenied ? deniedState : isScanning && <ScannerView onScan={handleScan} />}
      isCameraOff={isDenied}
      leading={<CameraCloseButton />}
      status={
        isOnline ? (
          <StatusPill label={t('scan.title')} />
        ) : (
          <StatusPill icon={WifiDisconnected01Icon} label={t('common:offline.title')} />
        )
      }
    >
      {isDenied ? (
        <>
          <Button
            size="large"
            label={t('common:openSettings')}
            onPress={() => void permissions.openSettings()}
          />
          {listButton}
        </>
      ) : (
        <CameraPanel footer={listButton}>
          <View role="status" aria-live="polite" className="flex-row gap-3">
            <IconTile {...STATUS_STYLES[status.type]} />
            <PanelHeading
              title={t(`scan.${status.type}.title`)}
              message={t(`scan.${status.type}.message`)}
            />
          </View>
          {status.type === 'error' && <Button label={t('common:retry')} onPress={status.retry} />}
        </CameraPanel>
      )}
      {isPickerOpen && (
        <EquipmentPickerSheet
          title={t('detail.title')}
          onSelect={({ id }) => router.replace(`/equipment/${id}`)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </CameraLayout>
  )
}
