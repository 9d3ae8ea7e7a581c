import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Card } from '@/components/core/Card'
import { EmptyState } from '@/components/core/EmptyState'
import { Notice } from '@/components/core/Notice'
import { Text } from '@/components/core/Text'
import { UploadNotice } from '@/components/media/UploadNotice'
import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import { MapLoadableView } from '@/components/spatial/MapLoadableView'
import { useHasRole } from '@/lib/auth/useCurrentUser'
import { useLayout } from '@/lib/layout/useLayout'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { useEquipmentMap, useUnsentMap } from '@/lib/spatial/useSpatialMap'
import { useSyncState } from '@/lib/sync/useSyncEngine'
import { formatDate } from '@/lib/time/formatTime'
import type { ErrorCode } from '@domain/common/errors'
import type { Equipment } from '@domain/equipment/types'
import type { SpatialMap } from '@domain/spatial/types'

/** Failures that clear without the user, or that `UploadNotice` reports. */
const TRANSIENT_ERROR_CODES: ErrorCode[] = ['spatial.uploads_pending', 'common.unreachable']

function MapSendErrorNotice({ equipmentId }: { equipmentId: string }): ReactNode {
  const { t } = useTranslation(['equipment', 'sync'])
  const errorCode = useSyncState((state) => state.streamErrorCodes[equipmentId])
  if (!errorCode || TRANSIENT_ERROR_CODES.includes(errorCode)) return null

  return (
    <Notice
      tone="caution"
      title={t('map.sendFailed')}
      action={{ label: t('sync:view'), onPress: () => router.push('/settings/sync') }}
    />
  )
}

/** The saved map with its coverage and upload state, or the invitation to map the equipment. */
export function MapSection({ equipment }: { equipment: Equipment }): ReactNode {
  const { t } = useTranslation('equipment', { keyPrefix: 'map' })
  const { isTablet } = useLayout()
  const isExpert = useHasRole('expert')
  const mapFile = useEquipmentMap(equipment)
  const unsentMap = useUnsentMap(equipment.id)
  const savedMap = useLiveDocument<SpatialMap>('spatialMaps', equipment.spatialMapId, {
    isPersisted: true
  }).data

  if (mapFile.data === null) {
    return (
      <Card className="p-0">
        <EmptyState
          icon={CubeIcon}
          title={t('missingTitle')}
          message={t(isExpert ? 'missingExpertMessage' : 'missingMessage')}
        />
      </Card>
    )
  }

  const coverage = (unsentMap ?? savedMap)?.coverage
  const savedText = savedMap && t('savedOn', { date: formatDate(savedMap.createdAt) })
  const viewerClassName = isTablet ? 'h-80' : 'h-72'

  return (
    <>
      <Card className="overflow-hidden p-0">
        <MapLoadableView loadable={mapFile} className={viewerClassName}>
          {(map) => <EquipmentViewer map={map} className={viewerClassName} />}
        </MapLoadableView>
        <View className="min-h-12 flex-row flex-wrap items-center justify-between gap-2 px-4 py-3">
          <Text variant="caption" color="foreground-muted">
            {unsentMap ? t('unsent') : savedText}
          </Text>
          {coverage !== undefined && (
            <Badge tone="success" label={t('coverage', { coverage: Math.round(coverage) })} />
          )}
        </View>
      </Card>
      <UploadNotice ownerId={equipment.id} />
      <MapSendErrorNotice equipmentId={equipment.id} />
    </>
  )
}
