import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage } from '@/lib/i18n/getErrorMessage'
import { getErrorCode } from '@/lib/query/getErrorCode'
import type { Loadable } from '@/lib/query/loadable'

import { EmptyState } from './EmptyState'
import { NotFoundState } from './NotFoundState'
import { Skeleton } from './Skeleton'
import type { SkeletonLayout } from './skeletonLayouts'

interface LoadableViewProps<Data> {
  loadable: Loadable<Data>
  skeletonLayout?: SkeletonLayout
  skeletonRowCount?: number
  children?(data: Data): ReactNode
}

/** Renders the loading, offline, not-found and error states, and `children` once there is data. */
export function LoadableView<Data>({
  loadable,
  skeletonLayout,
  skeletonRowCount,
  children
}: LoadableViewProps<Data>): ReactNode {
  const { t } = useTranslation()
  switch (loadable.status) {
    case 'ready':
      return children?.(loadable.data)
    case 'loading':
      return <Skeleton layout={skeletonLayout} rowCount={skeletonRowCount} />
    case 'offline':
      return (
        <EmptyState
          icon={WifiDisconnected01Icon}
          tone="caution"
          title={t('offline.notLoadedTitle')}
          message={t('offline.notLoadedMessage')}
        />
      )
    case 'error':
      if (getErrorCode(loadable.error) === 'common.not_found') return <NotFoundState />
      return (
        <EmptyState
          icon={Alert02Icon}
          tone="danger"
          title={t('loadFailed')}
          message={getErrorMessage(loadable.error)}
          action={{ label: t('retry'), onPress: loadable.retry }}
        />
      )
  }
}
