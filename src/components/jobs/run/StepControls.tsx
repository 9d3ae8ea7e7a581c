import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon'
import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon'
import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@/components/core/Button'
import { IconButton } from '@/components/core/IconButton'
import { TapGuard } from '@/components/core/TapGuard'
import { showError } from '@/lib/feedback/toast'
import { openJobSummary } from '@/lib/jobs/run/runRoutes'
import type { JobRun } from '@/lib/jobs/run/useJobRun'
import { isStepPending } from '@domain/jobs/selectors'

import { ConfirmationBanner } from './ConfirmationBanner'

function MainAction({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { jobId, steps } = run.work.state
  if (run.confirmation) return <ConfirmationBanner {...run.confirmation} />

  if (!steps.some(isStepPending)) {
    return (
      <Button
        size="large"
        label={t('review')}
        className="flex-1 px-2"
        onPress={() => openJobSummary(jobId)}
      />
    )
  }
  return (
    <Button
      size="large"
      label={t('completeStep')}
      icon={run.blocker ? undefined : Tick02Icon}
      disabled={run.blocker !== null}
      className="flex-1 px-2"
      onPress={() => run.completeStep().catch(showError)}
    />
  )
}

export function StepControls({ run }: { run: JobRun }): ReactNode {
  const { t } = useTranslation('jobRun')
  const { order, goToStep } = run
  return (
    <TapGuard>
      <View className="flex-row gap-2">
        <IconButton
          variant="outline"
          icon={ArrowLeft01Icon}
          label={t('previousStep')}
          disabled={order === 1}
          className="h-auto min-h-14 w-14"
          onPress={() => goToStep(order - 1)}
        />
        <MainAction run={run} />
        <IconButton
          variant="outline"
          icon={ArrowRight01Icon}
          label={t('nextStep')}
          disabled={order === run.work.job.stepCount}
          className="h-auto min-h-14 w-14"
          onPress={() => goToStep(order + 1)}
        />
      </View>
    </TapGuard>
  )
}
