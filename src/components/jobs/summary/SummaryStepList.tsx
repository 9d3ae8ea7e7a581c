import { type ReactNode, useState } from 'react'

import { ListGroup } from '@/components/core/ListGroup'
import type { JobWork } from '@/lib/jobs/offline/jobWork'
import { getRunStep } from '@/lib/jobs/run/runSteps'

import { StepResultSheet } from './StepResultSheet'
import { SummaryStepRow } from './SummaryStepRow'

export function SummaryStepList({ work }: { work: JobWork }): ReactNode {
  const [openOrder, setOpenOrder] = useState<number | null>(null)
  return (
    <>
      <ListGroup>
        {work.state.steps.map(({ order }) => (
          <SummaryStepRow
            key={order}
            job={work.job}
            step={getRunStep(work, order)}
            onPress={() => setOpenOrder(order)}
          />
        ))}
      </ListGroup>
      {openOrder !== null && (
        <StepResultSheet
          work={work}
          step={getRunStep(work, openOrder)}
          onClose={() => setOpenOrder(null)}
        />
      )}
    </>
  )
}
