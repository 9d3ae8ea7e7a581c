import { type ReactNode, useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadableView } from '@/components/core/LoadableView'
import { Screen } from '@/components/core/Screen'
import { Overview } from '@/components/metrics/overview/Overview'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import type { SiteMetrics } from '@domain/metrics/types'

export function SiteScreen({ siteId }: { siteId: string }): ReactNode {
  const { t } = useTranslation()
  const site = useLiveDocument<SiteMetrics>('siteMetrics', siteId)
  const sites = useMemo(() => site.data && [site.data], [site.data])
  if (sites) return <Overview site={site.data} sites={sites} />

  return (
    <Screen title={t('destinations.dashboard')}>
      <LoadableView loadable={site} skeletonLayout="dashboard" />
    </Screen>
  )
}
