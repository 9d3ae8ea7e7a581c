import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { LoadableView } from '@/components/core/LoadableView'
import { Notice } from '@/components/core/Notice'
import { describeEntry } from '@/lib/jobs/history/describeEntry'
import { useLogSections } from '@/lib/jobs/history/useLogSections'
import type { JobRecord } from '@domain/jobs/jobDocument'

import { EntryRow } from './EntryRow'
import { RecordSection } from './RecordSection'

/** Work that was not applied, problems, reopened steps and hand-offs. */
export function LogSections({ record }: { record: JobRecord }): ReactNode {
  const { t } = useTranslation('jobHistory')
  const loadable = useLogSections(record.job.id)

  if (loadable.status === 'offline') {
    return (
      <Notice
        tone="caution"
        icon={WifiDisconnected01Icon}
        title={t('record.logSectionsOffline.title')}
        message={t('record.logSectionsOffline.message')}
      />
    )
  }
  return (
    <LoadableView loadable={loadable} skeletonLayout="rows" skeletonRowCount={1}>
      {(sections) =>
        sections.map(({ name, entries }) => (
          <RecordSection key={name} title={t(`sections.${name}`)}>
            {/* The section's title already says what an entry's badge would. */}
            {entries.map((entry) => (
              <EntryRow key={entry.id} entry={{ ...describeEntry(entry, record), badge: null }} />
            ))}
          </RecordSection>
        ))
      }
    </LoadableView>
  )
}
