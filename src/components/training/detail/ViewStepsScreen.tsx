import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@/components/core/Button'
import { Screen } from '@/components/core/Screen'
import { StepInstructions } from '@/components/jobs/run/StepInstructions'
import { PrerequisitesList } from '@/components/procedures/PrerequisitesList'
import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import { ContentFallbackScreen } from '@/components/training/ContentFallbackScreen'
import { ViewerLayout } from '@/components/training/ViewerLayout'
import { navigateBack } from '@/lib/navigation/navigateBack'
import { useMappedTrainingContent } from '@/lib/training/useTrainingContent'
import { createEditorMarkers } from '@domain/procedures/editor/createEditorMarkers'

/** Shows each step on the saved map, for study. Nothing is scored or recorded. */
export function ViewStepsScreen({ procedureId }: { procedureId: string }): ReactNode {
  const { t } = useTranslation(['training', 'common'])
  const content = useMappedTrainingContent(procedureId)
  const [selectedStepId, setSelectedStepId] = useState<string | null>(null)
  const steps = content.data?.version.steps ?? []
  const step = steps.find(({ id }) => id === selectedStepId) ?? steps[0]
  if (!content.data || !step) return <ContentFallbackScreen content={content} />

  const { version, map } = content.data
  const selectedIndex = steps.indexOf(step)
  const previousStep = steps[selectedIndex - 1]
  const nextStep = steps[selectedIndex + 1]

  const viewer = (
    <EquipmentViewer
      map={map}
      modes={['photo', '3d']}
      markers={createEditorMarkers({ draft: version, selectedIndex })}
      focusedMarkerId={step.id}
      closeUp={step.keyframe}
      onMarkerPress={setSelectedStepId}
    />
  )
  const footer = (
    <>
      <Button
        variant="secondary"
        size="large"
        label={t('steps.previous')}
        disabled={!previousStep}
        className="flex-1"
        onPress={() => setSelectedStepId(previousStep?.id ?? null)}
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
        viewer={viewer}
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
