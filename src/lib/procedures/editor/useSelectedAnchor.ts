import { getSelectedStep } from '@domain/procedures/editor/editorState'
import type { Step } from '@domain/procedures/types'

import { type EditorStore, useEditorState } from './editorStore'

interface SelectedAnchor extends Pick<Step, 'order' | 'anchor' | 'isAnchorConfirmed' | 'keyframe'> {
  /** Null while the draft has no steps. */
  stepId: string | null
}

/** The spatial fields of the selected step, which do not change while the author types. */
export function useSelectedAnchor(store: EditorStore): SelectedAnchor {
  return useEditorState(store, (state) => {
    const step = getSelectedStep(state)
    return {
      stepId: step?.id ?? null,
      order: state.selectedIndex + 1,
      anchor: step?.anchor ?? null,
      isAnchorConfirmed: step?.isAnchorConfirmed ?? true,
      keyframe: step?.keyframe ?? null
    }
  })
}
