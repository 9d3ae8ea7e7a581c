import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/core/Avatar'
import { Badge } from '@/components/core/Badge'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { Sheet } from '@/components/core/Sheet'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { getParticipantName } from '@domain/jobs/jobDocument'
import { type HolderRange, listHolderRanges } from '@domain/jobs/selectors'

export function HoldersSheet({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { job, state } = run.work

  function describeActivity({ nextStep, awaitedStep }: HolderRange): string {
    if (!nextStep) return t('holders.finished')
    const { order, title } = awaitedStep ?? nextStep
    if (awaitedStep) return t('holders.waiting', { order, title })
    return t(nextStep.startedAt === null ? 'holders.next' : 'holders.working', { order, title })
  }

  return (
    <Sheet title={t('holders.title')} onClose={run.closeDialog}>
      <ListGroup>
        {listHolderRanges(state).map((range) => {
          const { fromOrder, toOrder, holderId } = range
          const name = getParticipantName(job, holderId) ?? ''
          const count = toOrder - fromOrder + 1
          return (
            <ListRow
              key={fromOrder}
              title={name}
              subtitle={describeActivity(range)}
              leading={<Avatar name={name} />}
              trailing={<Badge label={t('holders.range', { count, fromOrder, toOrder })} />}
            />
          )
        })}
      </ListGroup>
    </Sheet>
  )
}
