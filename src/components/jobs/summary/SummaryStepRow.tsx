import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon'
import type { ReactNode } from 'react'

import { Badge } from '@/components/core/Badge'
import { IconTile } from '@/components/core/IconTile'
import { ListRow } from '@/components/core/ListRow'
import { StepNumber } from '@/components/core/StepNumber'
import { EVIDENCE_ICONS } from '@/components/jobs/run/evidenceIcons'
import { Thumbnail } from '@/components/media/Thumbnail'
import { formatReading } from '@/lib/jobs/run/formatReading'
import type { RunStep } from '@/lib/jobs/run/runSteps'
import { isReadingOutOfLimits } from '@domain/jobs/selectors'
import type { Job } from '@domain/jobs/types'

import { describeStepResult } from './describeStepResult'

/** The step's reading, else its latest photo or video, else a sign that it has a note. */
function ResultPreview({
  step: { reading, readingValue, evidence }
}: {
  step: RunStep
}): ReactNode {
  if (reading && readingValue !== null) {
    const isOutOfLimits = isReadingOutOfLimits(reading, readingValue)
    return (
      <Badge
        label={formatReading(readingValue, reading.unit)}
        tone={isOutOfLimits ? 'caution' : 'success'}
        icon={isOutOfLimits ? Alert02Icon : undefined}
        className="max-w-[40%]"
      />
    )
  }
  const fileKey = evidence.flatMap((item) => item.fileKey ?? []).at(-1)
  if (fileKey) return <Thumbnail mediaKey={fileKey} className="h-11 w-11" />
  return evidence.length > 0 && <IconTile icon={EVIDENCE_ICONS.note} className="h-11 w-11" />
}

interface SummaryStepRowProps {
  job: Job
  step: RunStep
  onPress(): void
}

export function SummaryStepRow({ job, step, onPress }: SummaryStepRowProps): ReactNode {
  return (
    <ListRow
      title={step.title}
      subtitle={describeStepResult(job, step)}
      leading={<StepNumber order={step.order} variant={step.status} />}
      trailing={<ResultPreview step={step} />}
      className="px-3.5"
      onPress={onPress}
    />
  )
}
