import CubeIcon from '@hugeicons/core-free-icons/CubeIcon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { Loadable } from '@/lib/query/loadable'
import { mergeClasses } from '@/lib/theme/mergeClasses'
import { ThemeScope } from '@/providers/ThemeScope'
import type { SpatialMapFile } from '@domain/spatial/types'

import { ViewerLoadState, ViewerMessage } from './viewer/ViewerMessage'

interface MapLoadableViewProps {
  loadable: Loadable<SpatialMapFile | null>
  /** Sizes the loading, offline, error and not-mapped states; pass the viewer's own classes. */
  className?: string
  children(map: SpatialMapFile): ReactNode
}

export function MapLoadableView({
  loadable,
  className = 'flex-1',
  children
}: MapLoadableViewProps): ReactNode {
  const { t } = useTranslation('viewer')
  if (loadable.data) return children(loadable.data)

  return (
    <ThemeScope scheme="dark" className={mergeClasses('overflow-hidden bg-surface', className)}>
      {loadable.status === 'ready' ? (
        <ViewerMessage icon={CubeIcon} message={t('notMapped')} />
      ) : (
        <ViewerLoadState loadable={loadable} offlineMessage={t('mapOffline')} />
      )}
    </ThemeScope>
  )
}
