import { getLocales } from 'expo-localization'
import { useTranslation } from 'react-i18next'

import { useCurrentUser } from '@/lib/auth/useCurrentUser'
import type { QueryDescription } from '@/lib/query/organisationQuery'
import { useServices } from '@/services/services'
import { useIsOnline } from '@/state/connectionStore'
import { DomainError } from '@domain/common/errors'
import { serializeCsv } from '@domain/jobs/export/serializeCsv'
import type { Job } from '@domain/jobs/types'

import { fetchHistoryRows } from './fetchHistoryRows'
import { createHeaderRow } from './historyColumns'
import { type ExportControl, useExport } from './useExport'

export const MAX_CSV_JOB_COUNT = 5000

/** Exports every job that matches `description`. `today` goes into the file name. */
export function useCsvExport(description: QueryDescription<Job>, today: string): ExportControl {
  const { t } = useTranslation('jobHistory')
  const { firestore, documentExporter } = useServices()
  const { orgId } = useCurrentUser()
  const isOnline = useIsOnline()

  return useExport({
    async createDocument(reportProgress) {
      if (!isOnline)
        throw new DomainError('common.unreachable', 'A CSV export requires a connection')
      const source = { firestore, orgId, description, maxJobCount: MAX_CSV_JOB_COUNT }
      const rows = await fetchHistoryRows(source, reportProgress)
      return serializeCsv([createHeaderRow(), ...rows], {
        decimalSeparator: getLocales()[0].decimalSeparator,
        truncationNotice: t('csv.truncated')
      })
    },
    shareDocument: (csv) =>
      documentExporter.shareCsv({ csv, fileName: `${t('csv.fileName', { date: today })}.csv` })
  })
}
