import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@/components/core/EmptyState'
import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { Overview } from '@/components/metrics/overview/Overview'
import { BUSIEST_SITES_QUERY } from '@/lib/metrics/metricsQueries'
import { MAX_MAP_SITE_COUNT } from '@/lib/metrics/siteLists'
import { DESTINATIONS } from '@/lib/navigation/destinations'
import { useLiveQuery } from '@/lib/query/useLiveQuery'

export function AllSitesScreen(): ReactNode {
  const { t } = useTranslation('dashboard')
  const sites = useLiveQuery(BUSIEST_SITES_QUERY, { maxCount: MAX_MAP_SITE_COUNT + 1 })
  if (sites.data?.length) return <Overview sites={sites.data} />

  return (
    <Screen isDestination title={t('allSites')}>
      <LoadableView loadable={sites} skeletonLayout="dashboard">
        {() => (
          <EmptyState
            icon={DESTINATIONS.dashboard.icon}
            title={t('noSites.title')}
            message={t('noSites.message')}
            action={{
              label: t('noSites.action'),
              onPress: () => router.push(DESTINATIONS.equipment.path)
            }}
          />
        )}
      </LoadableView>
    </Screen>
  )
}
