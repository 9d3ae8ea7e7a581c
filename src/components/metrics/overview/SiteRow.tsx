import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Icon } from '@/components/core/Icon'
import { ListRow } from '@/components/core/ListRow'
import { useAttentionCount } from '@/lib/metrics/useAttentionCount'
import { formatCount } from '@/lib/query/useCount'
import type { HelpCall } from '@domain/calls/types'
import type { SiteMetrics } from '@domain/metrics/types'

import { CallBadge } from './CallBadge'

export interface SiteRowProps {
  site: SiteMetrics
  /** The calls at all sites. */
  openCalls: HelpCall[]
  className?: string
  onOpenSite(siteId: string): void
}

export function SiteRow({ site, openCalls, className, onOpenSite }: SiteRowProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const overdueJobCount = useAttentionCount('overdue', site.id)
  return (
    <ListRow
      title={site.name}
      subtitle={t('sites.activeJobs', { count: site.activeJobCount })}
      trailing={
        <View className="flex-row items-center gap-1.5">
          <View className="items-end gap-1">
            <CallBadge openCalls={openCalls.filter(({ siteId }) => siteId === site.id)} />
            {overdueJobCount > 0 && (
              <Badge
                tone="caution"
                label={t('sites.overdue', { total: formatCount(overdueJobCount) })}
              />
            )}
          </View>
          <Icon icon={ArrowRight01Icon} size={20} color="foreground-muted" />
        </View>
      }
      className={className}
      onPress={() => onOpenSite(site.id)}
    />
  )
}
