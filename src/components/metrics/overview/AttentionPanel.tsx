import CheckmarkCircle02Icon from '@hugeicons/core-free-icons/CheckmarkCircle02Icon'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@/components/core/Badge'
import {
  DIVIDER_CLASSES,
  Panel,
  PanelButton,
  PanelLoadState,
  PanelMessage
} from '@/components/metrics/Panel'
import { openLiveJob } from '@/lib/metrics/dashboardRoutes'
import { useAttention } from '@/lib/metrics/useAttention'
import { formatCount } from '@/lib/query/useCount'
import { mergeClasses } from '@/lib/theme/mergeClasses'

import { AttentionRow } from './AttentionRow'
import { AttentionSheet } from './AttentionSheet'

interface AttentionPanelProps {
  siteId: string | undefined
  nowMs: number
  /** Lists the entries in two columns. */
  hasColumns?: boolean
}

export function AttentionPanel({
  siteId,
  nowMs,
  hasColumns = false
}: AttentionPanelProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const { entries: loadable, flaggedCount, overdueCount } = useAttention(siteId, nowMs)
  const entries = loadable.data ?? []
  const isEmpty = loadable.data?.length === 0

  const badges = (
    <View className="shrink flex-row flex-wrap gap-1.5">
      {isEmpty && (
        <Badge tone="success" icon={CheckmarkCircle02Icon} label={t('attention.allClear')} />
      )}
      {flaggedCount > 0 && (
        <Badge tone="danger" label={t('sites.flagged', { total: formatCount(flaggedCount) })} />
      )}
      {overdueCount > 0 && (
        <Badge tone="caution" label={t('sites.overdue', { total: formatCount(overdueCount) })} />
      )}
    </View>
  )
  return (
    <Panel title={t('attention.title')} accessory={badges}>
      <PanelLoadState loadable={loadable} />
      {isEmpty && <PanelMessage text={t('attention.empty')} />}
      <View
        className={mergeClasses('flex-row flex-wrap content-stretch', entries.length > 2 && 'grow')}
      >
        {entries.map((entry) => (
          <AttentionRow
            key={`${entry.kind}/${entry.job.id}`}
            {...entry}
            nowMs={nowMs}
            className={mergeClasses(hasColumns ? 'w-1/2 grow' : 'w-full', DIVIDER_CLASSES)}
            onOpenJob={openLiveJob}
          />
        ))}
      </View>
      {loadable.data && flaggedCount + overdueCount > entries.length && (
        <PanelButton label={t('showAll')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <AttentionSheet
          siteId={siteId}
          initialKind={flaggedCount > 0 ? 'flagged' : 'overdue'}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  )
}
