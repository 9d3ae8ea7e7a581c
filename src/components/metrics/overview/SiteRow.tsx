import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import { Icon } from '@/components/core/Icon'
import { ListRow } from '@/components/core/ListRow'
import type { SiteStatus } from '@/lib/metrics/siteStatus'

import { CallBadge } from './CallBadge'

interface SiteRowProps {
  status: SiteStatus
  className?: string
  onOpenSite(siteId: string): void
}

export function SiteRow({ status, className, onOpenSite }: SiteRowProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const { site, activeJobCount, overdueJobCount, openCalls } = status
  return (
    <ListRow
      title={site.name}
      subtitle={t('sites.activeJobs', { count: activeJobCount })}
      trailing={
        <View className="flex-row items-center gap-1.5">
          <View className="items-end gap-1">
            <CallBadge openCalls={openCalls} />
            {overdueJobCount > 0 && (
              <Badge tone="caution" label={t('sites.overdue', { count: overdueJobCount })} />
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
