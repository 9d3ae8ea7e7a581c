import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Screen } from '@/components/core/Screen'
import { StepInstructions } from '@/components/jobs/run/StepInstructions'
import { PrerequisitesList } from '@/components/procedures/PrerequisitesList'
import { ContentFallbackScreen } from '@/components/training/ContentFallbackScreen'
import { StepViewer } from '@/components/training/StepViewer'
import { ViewerLayout } from '@/components/training/ViewerLayout'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { useMappedTrainingContent } from '@/lib/training/useTrainingContent'

interface ViewStepsScreenProps {
  procedureId: string
  initialStepId?: string
}

/** Shows each step on the saved map, for study. Nothing is scored or recorded. */
export function ViewStepsScreen({ procedureId, initialStepId }: ViewStepsScreenProps): ReactNode {
  const { t } = useTranslation(['training', 'common'])
  const content = useMappedTrainingContent(procedureId)
  const [selectedStepId, setSelectedStepId] = useState(initialStepId)
  const steps = content.data?.version.steps ?? []
  const step = steps.find(({ id }) => id === selectedStepId) ?? steps[0]
  if (!content.data || !step)
    return <ContentFallbackScreen content={content} skeletonLayout="viewer" />

  const { version } = content.data
  const selectedIndex = steps.indexOf(step)
  const previousStep = steps[selectedIndex - 1]
  const nextStep = steps[selectedIndex + 1]

  const footer = (
    <>
      <Button
        variant="secondary"
        size="large"
        label={t('steps.previous')}
        disabled={!previousStep}
        className="flex-1"
        onPress={() => setSelectedStepId(previousStep?.id)}
      />
      <Button
        size="large"
        label={t(nextStep ? 'steps.next' : 'common:done')}
        className="flex-1"
        onPress={() => (nextStep ? setSelectedStepId(nextStep.id) : navigateBack())}
      />
    </>
  )

  return (
    <Screen
      title={t('detail.viewSteps')}
      subtitle={version.title}
      offlineMessage={t('offlineMessage')}
      isScrollable={false}
    >
      <ViewerLayout
        viewer={<StepViewer content={content.data} step={step} onStepPress={setSelectedStepId} />}
        stepIndex={selectedIndex}
        stepCount={steps.length}
        footer={footer}
      >
        <StepInstructions step={step} stepCount={steps.length} />
        {!previousStep && <PrerequisitesList prerequisites={version.prerequisites} />}
      </ViewerLayout>
    </Screen>
  )
}
