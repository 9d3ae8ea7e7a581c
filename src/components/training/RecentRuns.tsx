import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { Badge } from '@/components/core/Badge'
import { Card } from '@/components/core/Card'
import { LabeledGroup } from '@/components/core/LabeledGroup'
import { ListGroup } from '@/components/core/ListGroup'
import { ListRow } from '@/components/core/ListRow'
import { LoadableView } from '@/components/core/LoadableView'
import { Text } from '@/components/core/Text'
import { formatDateTime, formatDuration } from '@/lib/time/formatTime'
import { useRecentRuns } from '@/lib/training/useTrainingRuns'
import type { TrainingRun } from '@domain/training/types'

function RunRow({ run }: { run: TrainingRun }): ReactNode {
  const { t } = useTranslation('training')
  const details = [
    formatDuration(run.durationSec),
    run.wrongTapCount > 0 && t('runs.wrongTaps', { count: run.wrongTapCount }),
    run.hintCount > 0 && t('runs.hints', { count: run.hintCount }),
    t('runs.version', { version: run.procedureVersion })
  ]
  const outcome = run.isFinished ? (
    <Text variant="title" accessibilityLabel={t('score', { score: run.score })}>
      {run.score}
    </Text>
  ) : (
    <Badge tone="caution" label={t('runs.unfinished')} />
  )
  return (
    <ListRow
      title={formatDateTime(run.completedAt)}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={outcome}
    />
  )
}

export function RecentRuns({
  userId,
  procedureId
}: Pick<TrainingRun, 'userId' | 'procedureId'>): ReactNode {
  const { t } = useTranslation('training', { keyPrefix: 'runs' })
  const runs = useRecentRuns(userId, procedureId)
  const isOffline = runs.status === 'offline'

  return (
    <LabeledGroup label={t('title')}>
      {isOffline || runs.data?.length === 0 ? (
        <Card>
          <Text variant="secondary" color="foreground-muted">
            {t(isOffline ? 'offline' : 'none')}
          </Text>
        </Card>
      ) : (
        <LoadableView loadable={runs} skeletonLayout="rows" skeletonRowCount={1}>
          {(loadedRuns) => (
            <ListGroup>
              {loadedRuns.map((run) => (
                <RunRow key={run.id} run={run} />
              ))}
            </ListGroup>
          )}
        </LoadableView>
      )}
    </LabeledGroup>
  )
}
