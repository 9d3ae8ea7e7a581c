import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import type { JobRun } from '@/lib/jobs/run/useJobRun'

import { EVIDENCE_ICONS } from './evidenceIcons'
import { EvidenceList } from './EvidenceList'
import { ReadingRow } from './ReadingRow'
import { StepInstructions } from './StepInstructions'

interface StepContentProps {
  run: JobRun
  hasWarningBadge: boolean
  /** Follows Skip on the first line. */
  headerAction?: ReactNode
}

/** The shown step's instructions, reading and evidence: the same in the AR panel and in the list. */
export function StepContent({ run, hasWarningBadge, headerAction }: StepContentProps): ReactNode {
  const { t } = useTranslation('jobRun')
  const { step, openDialog } = run

  const skipButton = run.canSkip && (
    <Button
      variant="plain"
      label={t('skip.action')}
      className="px-3"
      onPress={() => openDialog('skip')}
    />
  )
  // While required evidence is missing, `StepBlockerNotice` has this button.
  const addEvidenceButton = run.canWork && run.blocker?.type !== 'evidence_required' && (
    <Button
      variant="secondary"
      label={t('evidence.add')}
      icon={EVIDENCE_ICONS.photo}
      isLoading={run.isCapturing}
      className="grow"
      onPress={() => openDialog('evidence')}
    />
  )

  return (
    <>
      <StepInstructions
        step={step}
        stepCount={run.work.job.stepCount}
        hasWarningBadge={hasWarningBadge}
        action={
          <View className="-mr-3 flex-row items-center">
            {skipButton}
            {headerAction}
          </View>
        }
      />
      <ReadingRow step={step} onChange={run.canWork ? () => openDialog('reading') : undefined} />
      <EvidenceList step={step} thumbnailClassName="h-12 w-12" action={addEvidenceButton} />
    </>
  )
}
