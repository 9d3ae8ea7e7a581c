import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import type { SkeletonLayout } from '@/components/core/skeletonLayouts'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import type { Loadable } from '@/lib/query/loadable'

interface ContentFallbackScreenProps {
  content: Loadable<unknown>
  skeletonLayout: SkeletonLayout
}

/** The loading, offline, error and unavailable states of a procedure's training screens. */
export function ContentFallbackScreen({
  content,
  skeletonLayout
}: ContentFallbackScreenProps): ReactNode {
  const { t } = useTranslation('training')
  return (
    <Screen title={t('title')} offlineMessage={t('offlineMessage')}>
      <LoadableView loadable={content} skeletonLayout={skeletonLayout}>
        {() => (
          <EmptyState
            icon={DESTINATIONS.training.icon}
            tone="caution"
            title={t('unavailable.title')}
            message={t('unavailable.message')}
          />
        )}
      </LoadableView>
    </Screen>
  )
}
