import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { OfflineBanner } from '@/components/core/OfflineBanner'
import { Sheet } from '@/components/core/Sheet'
import type { JobRecord } from '@domain/jobs/jobDocument'

import { MessageComposer } from './MessageComposer'
import { ThreadList } from './ThreadList'

/** The thread over Job run. A pushed route would end AR tracking on Android. */
export function ThreadSheet({
  record,
  onClose
}: {
  record: JobRecord
  onClose(): void
}): ReactNode {
  const { t } = useTranslation('messages')
  return (
    <Sheet
      title={t('title')}
      isScrollable={false}
      footer={<MessageComposer job={record.job} />}
      onClose={onClose}
    >
      <OfflineBanner message={t('offline')} className="px-4 pb-2" />
      <ThreadList record={record} />
    </Sheet>
  )
}
