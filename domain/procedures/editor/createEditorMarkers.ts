import type { Step } from '@domain/procedures/types'
import type { Marker, MarkerVariant } from '@domain/spatial/types'

import type { EditorSnapshot } from './types'

function getMarkerVariant(step: Step, isSelected: boolean): MarkerVariant {
  if (isSelected) return 'current'
  return step.warning === 'danger' ? 'danger' : 'pending'
}

/** One marker for each step with an anchor. A marker's `id` is its step's. */
export function createEditorMarkers({ draft, selectedIndex }: EditorSnapshot): Marker[] {
  return draft.steps.flatMap((step, index) => {
    if (!step.anchor) return []
    const variant = getMarkerVariant(step, index === selectedIndex)
    return { id: step.id, position: step.anchor, label: String(step.order), variant }
  })
}
