import type { ReactNode } from 'react'

import { EquipmentViewer } from '@/components/spatial/EquipmentViewer'
import type { MappedTrainingContent } from '@/lib/training/useTrainingContent'
import { createEditorMarkers } from '@domain/procedures/editor/createEditorMarkers'
import type { PublishedStep } from '@domain/procedures/types'

interface StepViewerProps {
  content: MappedTrainingContent
  step: PublishedStep
  onStepPress(stepId: string): void
}

/** The saved map with every step's numbered marker, turned to `step`. */
export function StepViewer({
  content: { version, map },
  step,
  onStepPress
}: StepViewerProps): ReactNode {
  return (
    <EquipmentViewer
      map={map}
      modes={['photo', '3d']}
      markers={createEditorMarkers({ draft: version, selectedIndex: step.order - 1 })}
      focusedMarkerId={step.id}
      closeUp={step.keyframe}
      onMarkerPress={onStepPress}
    />
  )
}
