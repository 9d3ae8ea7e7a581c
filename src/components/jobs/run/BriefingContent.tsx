import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Card } from '@/components/core/Card'
import { Text } from '@/components/core/Text'
import { PrerequisitesList } from '@/components/procedures/PrerequisitesList'
import type { JobWork } from '@/lib/jobs/offline/jobWork'

/** The manager's note and the procedure's prerequisites. */
export function BriefingContent({ work: { job, version } }: { work: JobWork }): ReactNode {
  const { t } = useTranslation('jobRun')
  return (
    <>
      {job.note ? (
        <Card className="gap-1">
          <Text variant="captionStrong" color="foreground-muted">
            {t('briefing.note')}
          </Text>
          <Text variant="secondary">{job.note}</Text>
        </Card>
      ) : null}
      <PrerequisitesList prerequisites={version.prerequisites} hasLabel={false} />
    </>
  )
}
