import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Text } from '@/components/core/Text'
import {
  DIVIDER_CLASSES,
  Panel,
  PanelButton,
  PanelLoadState,
  PanelMessage
} from '@/components/metrics/Panel'
import { describeHistory } from '@/lib/jobs/history/historyFilters'
import { openLiveJob } from '@/lib/metrics/dashboardRoutes'
import { useLiveDocument } from '@/lib/query/useLiveDocument'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import type { HelpCall } from '@domain/calls/types'
import type { Job } from '@domain/jobs/types'
import type { SiteMetrics } from '@domain/metrics/types'

import { ActiveJobRow } from './ActiveJobRow'
import { JobListSheet } from './JobListSheet'

const PREVIEW_ROW_COUNT = 5
const ROW_PROPS = { className: DIVIDER_CLASSES, onOpenJob: openLiveJob }

/** Loads a job that has a call but is not among the first rows. */
function CallJobRow({ jobId, openCalls }: { jobId: string; openCalls: HelpCall[] }): ReactNode {
  const job = useLiveDocument<Job>('jobs', jobId).data
  return job && <ActiveJobRow job={job} openCalls={openCalls} {...ROW_PROPS} />
}

interface ActiveJobsPanelProps {
  site: SiteMetrics
  /** The calls at `site`. */
  openCalls: HelpCall[]
}

export function ActiveJobsPanel({ site, openCalls }: ActiveJobsPanelProps): ReactNode {
  const { t } = useTranslation('dashboard')
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const query = describeHistory({ scope: 'active', siteId: site.id }, site.timeZone)
  const jobs = useLiveQuery(query, { maxCount: PREVIEW_ROW_COUNT })
  const { activeJobCount } = site
  const unlistedCallJobIds = [...new Set(openCalls.map(({ jobId }) => jobId))].filter((jobId) =>
    jobs.data?.every(({ id }) => id !== jobId)
  )

  const countText = activeJobCount > 0 && (
    <Text variant="caption" color="foreground-muted">
      {t('sites.activeJobs', { count: activeJobCount })}
    </Text>
  )
  return (
    <Panel title={t('jobs.title')} accessory={countText}>
      <PanelLoadState loadable={jobs} />
      {jobs.data?.length === 0 && <PanelMessage text={t('jobs.empty')} />}
      {unlistedCallJobIds.map((jobId) => (
        <CallJobRow key={jobId} jobId={jobId} openCalls={openCalls} />
      ))}
      {jobs.data?.map((job) => (
        <ActiveJobRow key={job.id} job={job} openCalls={openCalls} {...ROW_PROPS} />
      ))}
      {activeJobCount > PREVIEW_ROW_COUNT && (
        <PanelButton label={t('showAll')} onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <JobListSheet
          title={t('jobs.title')}
          query={query}
          renderRow={(rowProps) => <ActiveJobRow openCalls={openCalls} {...rowProps} />}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  )
}
