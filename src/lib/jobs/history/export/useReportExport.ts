import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import { describeJobCalls } from '@/lib/calls/callQueries'
import { describeJobLog } from '@/lib/jobs/history/logQuery'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { useJobsEngine } from '@/lib/jobs/offline/useJobsEngine'
import { getSnapshotData } from '@/lib/query/listeners'
import { createOrganisationQuery } from '@/lib/query/organisationQuery'
import { useSyncEngine } from '@/lib/sync/useSyncEngine'
import { useServices } from '@/services/services'
import { getJobReference } from '@domain/jobs/export/jobReference'
import { createReportHtml, listReportMediaKeys } from '@domain/jobs/export/reportHtml'
import { REPORT_MARGIN_PT } from '@domain/jobs/export/reportStylesheet'

import { createJobReport } from './createJobReport'
import { fetchSnapshots } from './fetchSnapshots'
import { loadReportImages } from './loadReportImages'
import { type ExportControl, useExport } from './useExport'

/** Start it only while `work` has no pending events, which the server may still reject. */
export function useReportExport(work: JobWork): ExportControl {
  const { t } = useTranslation(['jobHistory', 'media'])
  const { firestore, documentExporter } = useServices()
  const { mediaCache } = useSyncEngine()
  const { clock } = useJobsEngine()
  const author = useCurrentUser()
  const { job, state } = work

  return useExport({
    async createDocument(reportProgress) {
      const logDescription = describeJobLog(job.id, state.log.entryCount)
      const logQuery = createOrganisationQuery(firestore, job.orgId, logDescription)
      const log = (await fetchSnapshots(logQuery)).map(getSnapshotData)
      const callsQuery = createOrganisationQuery(firestore, job.orgId, describeJobCalls(job.id))
      const calls = (await fetchSnapshots(callsQuery)).map(getSnapshotData)
      const report = createJobReport({ work, log, calls, author, nowMs: clock.getNowMs() })
      const mediaKeys = listReportMediaKeys(report)
      const dataUrisByMediaKey = await loadReportImages(mediaCache, mediaKeys, reportProgress)
      return createReportHtml(report, { dataUrisByMediaKey, missingLabel: t('media:pendingTitle') })
    },
    shareDocument(html) {
      const name = t('report.fileName', { reference: getJobReference(job) })
      return documentExporter.sharePdf({
        html,
        fileName: `${name}.pdf`,
        marginPt: REPORT_MARGIN_PT
      })
    }
  })
}
