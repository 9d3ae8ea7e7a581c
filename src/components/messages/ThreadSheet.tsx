import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { OfflineBanner } from '@/components/core/OfflineBanner'
import { Sheet } from '@/components/core/Sheet'
import type { JobRun } from '@/lib/jobs/run/useJobRun'

import { MessageComposer } from './MessageComposer'
import { ThreadList } from './ThreadList'

/** The thread over Job run. A pushed route would end AR tracking on Android. */
export function ThreadSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('messages')
  return (
    <Sheet
      title={t('title')}
      isScrollable={false}
      footer={<MessageComposer job={run.work.job} takePhoto={run.takePhoto} />}
      onClose={run.closeDialog}
    >
      <OfflineBanner message={t('offline')} className="px-4 pb-2" />
      <ThreadList record={run.work} />
    </Sheet>
  )
}
