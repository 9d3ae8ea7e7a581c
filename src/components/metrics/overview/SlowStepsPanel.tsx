import { router } from 'expo-router'
import { type ReactNode, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { ListRow } from '@/components/core/ListRow'
import { SegmentedControl } from '@/components/core/SegmentedControl'
import { Text } from '@/components/core/Text'
import {
  DIVIDER_CLASSES,
  Panel,
  PanelFootnote,
  PanelLoadState,
  PanelMessage
} from '@/components/metrics/Panel'
import { formatMetric } from '@/lib/metrics/formatMetric'
import { describeStepMetrics } from '@/lib/metrics/metricsQueries'
import { useLiveQuery } from '@/lib/query/useLiveQuery'
import {
  type RankedStep,
  rankSteps,
  STEP_RANKINGS,
  type StepRanking
} from '@domain/metrics/rankSteps'

const MAX_PROCEDURE_COUNT = 50
const ROW_COUNT = 3

export function SlowStepsPanel({ siteId }: { siteId: string | undefined }): ReactNode {
  const { t } = useTranslation('dashboard')
  const [ranking, setRanking] = useState<StepRanking>('duration')
  const documents = useLiveQuery(describeStepMetrics(siteId), { maxCount: MAX_PROCEDURE_COUNT })
  const steps = useMemo(
    () => documents.data && rankSteps(documents.data, ranking).slice(0, ROW_COUNT),
    [documents.data, ranking]
  )
  const isLimited = documents.data?.length === MAX_PROCEDURE_COUNT

  function describeValue({ totals }: RankedStep): string {
    switch (ranking) {
      case 'duration':
        return t('steps.duration', { duration: formatMetric('averageStepTime', totals) })
      case 'skips':
        return t('steps.skips', {
          skippedCount: totals.skippedStepCount,
          count: totals.finishedStepCount
        })
      case 'calls':
        return t('steps.calls', { count: totals.helpCallCount })
    }
  }

  return (
    <Panel title={t('steps.title')}>
      <SegmentedControl<StepRanking>
        label={t('steps.rankingLabel')}
        options={STEP_RANKINGS.map((value) => ({ value, label: t(`steps.rankings.${value}`) }))}
        value={ranking}
        className="mx-4 mb-3"
        onChange={setRanking}
      />
      <PanelLoadState loadable={documents} />
      {steps?.length === 0 && <PanelMessage text={t(`steps.empty.${ranking}`)} />}
      {steps?.map((step) => (
        <ListRow
          key={step.key}
          title={step.title}
          subtitle={
            <>
              <Text variant="captionStrong">{describeValue(step)}</Text>
              {`\n${t('steps.procedure', { title: step.procedureTitle, tagCode: step.tagCode })}`}
            </>
          }
          className={DIVIDER_CLASSES}
          onPress={() => router.push(`/procedures/${step.procedureId}`)}
        />
      ))}
      <PanelFootnote
        text={
          isLimited ? t('steps.limitedScope', { limit: MAX_PROCEDURE_COUNT }) : t('steps.scope')
        }
      />
    </Panel>
  )
}
